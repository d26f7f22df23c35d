"""Production settings. A missing or empty required variable stops the server from starting."""

import os

from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "PUBLIC_BASE_URL",
    "CITY_NAME",
    "CITY_LAT",
    "CITY_LNG",
    "SMTP_HOST",
    "FROM_EMAIL",
    "REDIS_URL",
)
MIN_SECRET_KEY_LENGTH = 50

if missing_names := [name for name in REQUIRED_VARIABLES if not os.environ.get(name)]:
    raise ImproperlyConfigured(f"Set these environment variables: {', '.join(missing_names)}.")

from config.base_settings import *  # noqa: E402

if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters.")
if not PUBLIC_BASE_URL.startswith("https://"):
    raise ImproperlyConfigured(f"PUBLIC_BASE_URL {PUBLIC_BASE_URL!r} must start with https://.")

DEBUG = False

EMAIL_HOST = env.str("SMTP_HOST")
EMAIL_PORT = env.int("SMTP_PORT", 587)
EMAIL_HOST_USER = env.str("SMTP_USER", "")
EMAIL_HOST_PASSWORD = env.str("SMTP_PASSWORD", "")
smtp_security = env.str("SMTP_SECURITY", "starttls")
if smtp_security not in ("starttls", "tls", "none"):
    raise ImproperlyConfigured(f"SMTP_SECURITY {smtp_security!r} must be starttls, tls or none.")
EMAIL_USE_TLS = smtp_security == "starttls"
EMAIL_USE_SSL = smtp_security == "tls"

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^api/v1/(health|readiness)$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SILENCED_SYSTEM_CHECKS = [
    "security.W003",  # No route is authenticated by a cookie, so there is no CSRF to prevent.
    "security.W021",  # HSTS preloading is for the owner of the domain to request.
]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "apps.operations.logs.JsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": env.str("LOG_LEVEL", "INFO")},
    "loggers": {
        "django": {"handlers": []},
        # These two log full paths; RequestLogMiddleware replaces them.
        "django.request": {"level": "CRITICAL"},
        "uvicorn.access": {"propagate": False},
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.error": {"level": "WARNING"},
        "celery": {"level": "WARNING"},
    },
}
