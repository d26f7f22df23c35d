"""Derives each operation's response schema from the return annotation of its handler."""

from enum import Enum
from inspect import cleandoc
from types import NoneType, UnionType
from typing import Any, Literal, Union, get_args, get_origin, get_type_hints, is_typeddict

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent, build_basic_type
from drf_spectacular.utils import OpenApiParameter

from apps.common.pagination import Page
from apps.common.responses import Created, NoContent, Ok
from apps.common.schemas import ErrorBody

Schema = dict[str, Any]


class AnnotationSchema(AutoSchema):
    def get_operation_id(self) -> str:
        path_words = self.path.removeprefix("/api/v1/").translate(str.maketrans("/-.", "___", "{}"))
        return f"{self.method.lower()}_{path_words}"

    def get_description(self) -> str:  # type: ignore[override]
        # `__doc__` is not inherited, so the base views' docstrings stay out of the file.
        return cleandoc(self._get_handler().__doc__ or type(self.view).__doc__ or "")

    def get_response_serializers(self) -> Any:
        annotation = self._get_return_annotation()
        error_schema = self._build_schema(ErrorBody)
        if annotation is NoContent:
            return {"204": None, "4XX": error_schema}
        response_class = get_origin(annotation)
        if response_class not in (Ok, Created):
            raise TypeError(f"{self.method} {self.path} must return Ok, Created or NoContent.")
        body_schema = self._build_schema(get_args(annotation)[0])
        return {str(response_class.status_code): body_schema, "4XX": error_schema}

    def get_override_parameters(self) -> list[Any]:
        body_types = get_args(self._get_return_annotation())
        is_paginated = any(get_origin(body_type) is Page for body_type in body_types)
        return [OpenApiParameter("cursor", str)] if is_paginated else []

    def _is_list_view(self, serializer: Any = None) -> bool:
        # The annotation states the whole body, so drf-spectacular must not wrap it in an array.
        return False

    def _get_handler(self) -> Any:
        return getattr(self.view, self.method.lower())

    def _get_return_annotation(self) -> Any:
        return get_type_hints(self._get_handler()).get("return")

    def _build_schema(self, hint: Any) -> Schema:
        origin, arguments = get_origin(hint), get_args(hint)
        if is_typeddict(hint) or (isinstance(hint, type) and issubclass(hint, Enum)):
            return self._register_component(hint)
        if origin is Page:
            fields = {"results": list[arguments[0]], "next_cursor": str | None}  # type: ignore[valid-type]
            return self._build_object_schema(fields, required_names=frozenset(fields))
        if origin in (Union, UnionType):
            return {"anyOf": [self._build_schema(argument) for argument in arguments]}
        if origin is Literal:
            values = [value.value if isinstance(value, Enum) else value for value in arguments]
            return {**self._build_schema(type(values[0])), "enum": values}
        if origin is list:
            return {"type": "array", "items": self._build_schema(arguments[0])}
        if origin is dict:
            return {"type": "object", "additionalProperties": self._build_schema(arguments[1])}
        if hint is NoneType:
            return {"type": "null"}
        if hint is Any:
            return {}
        return dict(build_basic_type(hint) or {})

    def _register_component(self, hint: Any) -> Schema:
        component = ResolvedComponent(hint.__name__, ResolvedComponent.SCHEMA, object=hint)  # type: ignore[no-untyped-call]
        if component not in self.registry:
            self.registry.register(component)
            if is_typeddict(hint):
                component.schema = self._build_object_schema(
                    get_type_hints(hint), required_names=hint.__required_keys__
                )
            else:
                component.schema = self._build_schema(Literal[tuple(hint)])
        return dict(component.ref)

    def _build_object_schema(
        self, fields: dict[str, Any], *, required_names: frozenset[str]
    ) -> Schema:
        return {
            "type": "object",
            "properties": {name: self._build_schema(hint) for name, hint in fields.items()},
            "required": [name for name in fields if name in required_names],
            "additionalProperties": False,
        }
