"""Input past a limit is refused by a worker whose memory cannot grow by more than 150 MB."""

import io
import json
import resource
import socket
import struct
import zlib
from pathlib import Path

import pytest
from PIL import Image

from dev.stack.processes import LOOPBACK_HOST
from tests.production.city import WEB_A, upload_photo

MEMORY_HEADROOM_BYTES = 150 * 1024 * 1024


@pytest.fixture
def capped_client(stack, customer):
    customer.client = stack.create_client(WEB_A, customer.tokens["access_token"])
    upload_photo(customer)
    process_id = stack.processes[WEB_A].process_id
    data_page_count = int(Path(f"/proc/{process_id}/statm").read_text().split()[5])
    max_bytes = data_page_count * resource.getpagesize() + MEMORY_HEADROOM_BYTES
    resource.prlimit(process_id, resource.RLIMIT_DATA, (max_bytes, resource.RLIM_INFINITY))
    yield customer.client
    resource.prlimit(process_id, resource.RLIMIT_DATA, (resource.RLIM_INFINITY,) * 2)


def build_png_header(width, height):
    """Return a small PNG that declares `width` by `height` pixels."""
    output = io.BytesIO()
    Image.new("RGB", (1, 1)).save(output, "PNG")
    content = output.getvalue()
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize("path", ["/api/v1/auth/request-code", "/api/v1/uploads"])
def test_gigabyte_body_is_refused_before_it_is_sent(stack, capped_client, path):
    with socket.create_connection((LOOPBACK_HOST, stack.web_ports[WEB_A]), 120) as connection:
        connection.sendall(
            f"POST {path} HTTP/1.1\r\nHost: damga.test\r\nX-Forwarded-Proto: https\r\n"
            f"Content-Length: {2**30}\r\n\r\n".encode()
        )

        assert connection.recv(12) == b"HTTP/1.1 413"


@pytest.mark.parametrize("edge_length", [9_000, 60_000])
def test_image_with_too_many_pixels_is_refused(capped_client, edge_length):
    files = {"file": build_png_header(edge_length, edge_length)}

    assert capped_client.post("/uploads", files=files).json()["code"] == "image_too_many_pixels"


def test_overlong_list_is_refused(capped_client):
    response = capped_client.patch("/me", json={"interests": ["coffee"] * 20_000})

    assert response.json()["fields"][0]["code"] == "max_length"


def test_overlong_list_of_invalid_items_gets_one_error(capped_client):
    response = capped_client.patch("/me", json={"interests": [0] * 80_000})

    assert len(response.json()["fields"]) == 1


def test_deeply_nested_json_is_refused(capped_client):
    response = capped_client.patch(
        "/me", content="[" * 100_000 + "]" * 100_000, headers={"Content-Type": "application/json"}
    )

    assert json.loads(response.text)["code"] == "parse_error"
