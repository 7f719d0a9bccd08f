from typing import Any

from celery.schedules import crontab

from config.settings.environment import env

# Without EMAIL_URL, the route that mails a code answers 503.
IS_MAIL_CONFIGURED = bool(env.str("EMAIL_URL", default=""))
_mail = env.email_url("EMAIL_URL") if IS_MAIL_CONFIGURED else {}
EMAIL_BACKEND = _mail.get("EMAIL_BACKEND", "django.core.mail.backends.smtp.EmailBackend")
EMAIL_HOST = _mail.get("EMAIL_HOST") or "localhost"
EMAIL_PORT = _mail.get("EMAIL_PORT") or 25
EMAIL_HOST_USER = _mail.get("EMAIL_HOST_USER") or ""
EMAIL_HOST_PASSWORD = _mail.get("EMAIL_HOST_PASSWORD") or ""
EMAIL_USE_TLS = _mail.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _mail.get("EMAIL_USE_SSL", False)
EMAIL_FILE_PATH = _mail.get("EMAIL_FILE_PATH")
EMAIL_TIMEOUT = 20
# Required together with EMAIL_URL.
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM") if IS_MAIL_CONFIGURED else "trigpoint@localhost"

DEVICES_THROTTLE_RATES = {
    "devices": "240/min",
    "device_registration": "20/hour",
    "device_failed_lookup": "30/hour",
    "device_mail_per_client": "20/hour",
    "device_mail_per_device": "5/day",
    "device_mail_per_address": "5/day",
}

DEVICES_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "erase-inactive-device-fixes": {
        "task": "devices.tasks.erase_inactive_device_fixes",
        "schedule": crontab(hour="3", minute="20"),
    }
}
