def test_staff_receives_token(operator, log_in):
    assert log_in().json()["access"].count(".") == 2


def test_wrong_password_is_401(operator, log_in):
    assert log_in(password="wrong").status_code == 401


def test_account_without_staff_status_is_401(django_user_model, log_in):
    django_user_model.objects.create_user("guest", password="password")

    assert log_in(username="guest").status_code == 401


def test_sixth_attempt_in_a_minute_is_throttled(operator, log_in):
    for _ in range(5):
        log_in(password="wrong")

    assert log_in().status_code == 429
