"""Development settings: SQLite, no Redis, and email written to the development mailbox."""

import os

DEVELOPMENT_ENVIRONMENT = {
    "SECRET_KEY": "development-only-secret-key-that-signs-nothing-real",
    "ALLOWED_HOSTS": "localhost,127.0.0.1",
    "PUBLIC_BASE_URL": f"http://localhost:{os.environ.get('API_PORT', '8000')}",
    "CITY_NAME": "Eskişehir",
    "CITY_LAT": "39.7767",
    "CITY_LNG": "30.5206",
    "TERMS_URL": "https://damga.test/terms",
    "PRIVACY_URL": "https://damga.test/privacy",
    "CONTACT_EMAIL": "merhaba@damga.test",
    "FROM_EMAIL": "Damga <merhaba@damga.test>",
    "PROXY_COUNT": "0",
}
for variable_name, default_value in DEVELOPMENT_ENVIRONMENT.items():
    os.environ.setdefault(variable_name, default_value)

from config.base_settings import *  # noqa: E402

ROOT_URLCONF = "dev.urls"
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]

# The browser preview runs on another loopback port than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key", "x-installation-id"]
CORS_EXPOSE_HEADERS = ["content-disposition", "date", "retry-after"]

EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
if smtp_port := env.int("SMTP_PORT", 0):
    EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    EMAIL_HOST = "127.0.0.1"
    EMAIL_PORT = smtp_port

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
CELERY_BROKER_URL = "memory://localhost/"
if not REDIS_URL:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}, "dev": {"level": "INFO"}},
}
