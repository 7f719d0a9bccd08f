import pytest


@pytest.fixture
def operator(django_user_model):
    return django_user_model.objects.create_user("operator", password="password", is_staff=True)


@pytest.fixture
def log_in(api_client):
    def post_credentials(username="operator", password="password"):
        credentials = {"username": username, "password": password}
        return api_client.post("/auth/token", credentials, format="json")

    return post_credentials
