from datetime import timedelta

AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(minutes=30), "CHECK_REVOKE_TOKEN": True}

OPERATIONS_THROTTLE_RATES = {"health": "600/min", "login": "5/min", "operations": "60/min"}
