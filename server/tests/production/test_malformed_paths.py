"""Paths that a damaged QR code or a mistyped link can produce."""

import socket

import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from dev.stack.processes import DEFAULT_TIMEOUT_SECONDS, LOOPBACK_HOST
from tests.production.city import WEB_B

MALFORMED_PATHS = {
    "long_code": "/t/" + "A" * 30_000,
    "long_app_path": "/passport/" + "a/" * 15_000 + "!",
    "long_typed_code": "/t?code=" + "%C4%B0" * 5_000,
    "too_many_parameters": "/t/ZZZZ9999?" + "a=1&" * 2_000,
    "null_byte": "/t/DEM0%00CAFE",
    "null_byte_in_the_api": "/api/v1/table-codes/DEM0%00CAFE/menu",
    "null_byte_in_a_token": "/unsubscribe/a%00:b",
    "invalid_utf8": "/t/%FF%FE",
    "unescaped_letters": "/t/ÇAY?code=ş",
    "line_break": "/t/ZZZZ9999%0D%0A",
    "parent_directory": "/t/../../manage.py",
    "double_slash": "//t//ZZZZ9999",
}


def fetch_status(stack, path):
    """Use a raw socket, because an HTTP client would normalise `path`."""
    address = (LOOPBACK_HOST, stack.web_ports[WEB_B])
    with socket.create_connection(address, DEFAULT_TIMEOUT_SECONDS) as connection:
        connection.sendall(
            f"GET {path} HTTP/1.1\r\nHost: damga.test\r\nX-Forwarded-Proto: https\r\n\r\n".encode()
        )
        return int(connection.recv(12).split()[1])


@pytest.mark.parametrize("path", MALFORMED_PATHS.values(), ids=MALFORMED_PATHS)
def test_malformed_path_is_refused(stack, path):
    assert fetch_status(stack, path) in (400, 404)


def test_socket_on_an_unknown_path_is_refused(stack):
    with pytest.raises(InvalidStatus, match="403"):
        connect(f"ws://{LOOPBACK_HOST}:{stack.web_ports[WEB_B]}/other", proxy=None)
