from django.apps import AppConfig
from django.urls import register_converter
from django.urls.converters import StringConverter

from apps.common.codes import ID_PATTERN


class IdConverter(StringConverter):
    regex = ID_PATTERN


class CommonConfig(AppConfig):
    name = "apps.common"

    def ready(self) -> None:
        register_converter(IdConverter, "id")
