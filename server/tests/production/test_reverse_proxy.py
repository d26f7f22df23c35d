"""Runs deploy/nginx.conf, with its ports and paths replaced, in front of the stack."""

import ssl
import subprocess

import httpx
import pytest
from websockets.sync.client import connect

from dev.stack.processes import LOOPBACK_HOST, find_free_port, wait_for_port
from dev.stack.production_stack import PUBLIC_BASE_URL, SERVER_DIRECTORY
from tests.production.city import WEB_B, authenticate_socket, upload_photo

MAIN_CONFIG = """
daemon off; master_process off; pid {directory}/nginx.pid; events {{}}
http {{
    access_log off;
    client_body_temp_path {directory}; proxy_temp_path {directory}; fastcgi_temp_path {directory};
    uwsgi_temp_path {directory}; scgi_temp_path {directory};
    {site}
}}
"""
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=damga.test "
    f"-addext subjectAltName=IP:{LOOPBACK_HOST} -keyout key.pem -out certificate.pem"
)


@pytest.fixture(scope="module")
def proxy(shared_stack, tmp_path_factory):
    """Return the proxy's `host:port` and a TLS context that trusts it."""
    directory, port = tmp_path_factory.mktemp("nginx"), find_free_port()
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    site = (SERVER_DIRECTORY / "deploy" / "nginx.conf").read_text()
    for example, actual in {
        "127.0.0.1:8000": f"{LOOPBACK_HOST}:{shared_stack.web_ports[WEB_B]}",
        "listen 80": f"listen {LOOPBACK_HOST}:{find_free_port()}",
        "listen 443": f"listen {LOOPBACK_HOST}:{port}",
        "/etc/damga/tls": str(directory),
        "/var/lib/damga": str(shared_stack.data_directory),
    }.items():
        site = site.replace(example, actual)
    config_path = directory / "nginx.conf"
    config_path.write_text(MAIN_CONFIG.format(directory=directory, site=site))
    command = ["nginx", "-e", "stderr", "-c", config_path]
    wait_for_port(port, shared_stack.start_process("nginx", command))
    return f"{LOOPBACK_HOST}:{port}", ssl.create_default_context(
        cafile=directory / "certificate.pem"
    )


@pytest.fixture
def proxy_client(stack, proxy):
    address, tls_context = proxy
    return httpx.Client(
        base_url=f"https://{address}", verify=tls_context, trust_env=False, timeout=120
    )


def test_api_answers_over_tls_with_hsts(proxy_client):
    response = proxy_client.get("/api/v1/city")

    assert (response.status_code, "Strict-Transport-Security" in response.headers) == (200, True)


def test_uploaded_photo_is_served(proxy_client, customer):
    photo_path = upload_photo(customer)["small_url"].removeprefix(PUBLIC_BASE_URL)

    assert proxy_client.get(photo_path).headers["Content-Type"] == "image/webp"


def test_socket_delivers_through_the_proxy(proxy, cafe, customer):
    address, tls_context = proxy
    with connect(f"wss://{address}/ws", ssl=tls_context, proxy=None) as socket:
        authenticate_socket(socket, customer)

        cafe.owner.client.post(**cafe.build_stamp_request(customer))

        assert "passport_changed" in socket.recv(120)


def test_readiness_is_not_public(proxy_client):
    assert proxy_client.get("/api/v1/readiness").status_code == 404
