from typing import Any


class ApiError(Exception):
    """A refusal. The app translates `code` with `params`; `message` is for developers."""

    def __init__(self, status: int, code: str, message: str, **params: Any) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.params = params
