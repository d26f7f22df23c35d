"""Settings shared by production and development, read from the environment."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
import redis
from django.core.exceptions import ImproperlyConfigured

from config.installed_apps import DOMAIN_APPS

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", str(BASE_DIRECTORY / "var")))
DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
PUBLIC_BASE_URL: str = env.str("PUBLIC_BASE_URL").rstrip("/")

CITY_NAME: str = env.str("CITY_NAME")
CITY_LAT: float = env.float("CITY_LAT")
CITY_LNG: float = env.float("CITY_LNG")
TIME_ZONE: str = env.str("CITY_TIME_ZONE", "Europe/Istanbul")
TERMS_URL: str = env.str("TERMS_URL", "")
PRIVACY_URL: str = env.str("PRIVACY_URL", "")
CONTACT_EMAIL: str = env.str("CONTACT_EMAIL", "")
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", "")
ANDROID_CERTIFICATE_FINGERPRINTS: list[str] = env.list(
    "ANDROID_CERTIFICATE_FINGERPRINTS", default=[]
)

USE_TZ = True
USE_I18N = False
APPEND_SLASH = False
ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    *DOMAIN_APPS,
]

MIDDLEWARE = [
    "apps.operations.logs.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "DIRS": [BASE_DIRECTORY / "templates"],
        "APP_DIRS": True,
    }
]

DATABASES: dict[str, dict[str, Any]] = {
    "default": {
        **env.db_url("DATABASE_URL", f"sqlite:///{DATA_DIRECTORY / 'damga.sqlite3'}"),
        "CONN_MAX_AGE": 600,
    }
}
if DATABASES["default"]["ENGINE"] == "django.db.backends.sqlite3":
    # IMMEDIATE takes the write lock at BEGIN, so a check and its write cannot interleave.
    DATABASES["default"]["OPTIONS"] = {
        "transaction_mode": "IMMEDIATE",
        "timeout": 20,
        # Each thread has its own page cache, in KiB; the operating system caches the file for all.
        "init_command": "PRAGMA journal_mode=WAL; PRAGMA cache_size=-1024",
    }
else:
    # Without the check, each thread's first request after a PostgreSQL restart fails.
    DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
    DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)
if env.str("SOURCE_DATABASE_URL", ""):
    DATABASES["source"] = env.db_url("SOURCE_DATABASE_URL")

MEDIA_ROOT = DATA_DIRECTORY / "media"
MEDIA_URL: str = env.str("MEDIA_URL", f"{PUBLIC_BASE_URL}/media").rstrip("/") + "/"
STORAGES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"allow_overwrite": True},
    }
}
if s3_bucket_name := env.str("S3_BUCKET_NAME", ""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": s3_bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL"),
            "access_key": env.str("S3_ACCESS_KEY"),
            "secret_key": env.str("S3_SECRET_KEY"),
            # Python 3.11 does not know WebP's media type, and a stored image never changes.
            "object_parameters": {
                "ContentType": "image/webp",
                "CacheControl": "public, max-age=31536000, immutable",
            },
        },
    }
    if not env.str("MEDIA_URL", ""):
        raise ImproperlyConfigured("S3_BUCKET_NAME needs MEDIA_URL, the bucket's public address.")

DEFAULT_FROM_EMAIL = env.str("FROM_EMAIL")
EMAIL_TIMEOUT = 15

REDIS_URL: str = env.str("REDIS_URL", "")
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": 1,
                    # Reconnects once: an idle connection is dead after Redis has restarted.
                    "retry_on_error": [redis.ConnectionError],
                }
            ]
        },
    }
}
CELERY_BROKER_URL = REDIS_URL
CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
# A request never waits for the broker: beat picks up the rows whose task was not published.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "beat-schedule")

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["apps.common.parsers.OrjsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["apps.common.renderers.OrjsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "apps.common.renderers.SingleRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "apps.common.openapi.AnnotationSchema",
    "EXCEPTION_HANDLER": "apps.common.error_handler.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", 1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "UNAUTHENTICATED_USER": None,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Damga API",
    "VERSION": "1",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SERVE_URLCONF": "config.urls",
    "COMPONENT_SPLIT_REQUEST": True,
    "POSTPROCESSING_HOOKS": [],
}
