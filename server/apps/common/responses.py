"""Responses whose body type is checked by mypy and published in the OpenAPI file."""

from typing import Generic, TypeVar

from rest_framework.response import Response

Body = TypeVar("Body")


class Ok(Generic[Body], Response):
    status_code = 200

    def __init__(self, body: Body) -> None:
        super().__init__(body)


class Created(Generic[Body], Response):
    status_code = 201

    def __init__(self, body: Body) -> None:
        super().__init__(body)


class NoContent(Response):
    status_code = 204
