from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser

MAX_NESTING_DEPTH = 16


class OrjsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            body = orjson.loads(stream.read())
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The body is not valid JSON: {error}.") from error
        _check_depth(body, depth=0)
        return body


def _check_depth(value: Any, depth: int) -> None:
    if not isinstance(value, dict | list):
        return
    if depth == MAX_NESTING_DEPTH:
        raise ParseError(f"The body is nested deeper than {MAX_NESTING_DEPTH} levels.")
    for child in value.values() if isinstance(value, dict) else value:
        _check_depth(child, depth + 1)
