"""Drives a production stack through its HTTP API and SMTP, as people would."""

import io
import json
import re
import secrets
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, timedelta

import httpx
import pyotp
from PIL import Image
from websockets.sync.client import connect

from dev.stack.processes import DEFAULT_TIMEOUT_SECONDS, LOOPBACK_HOST, wait_until

WEB_A, WEB_B = "web-a", "web-b"


@dataclass
class Account:
    email: str
    tokens: dict
    client: httpx.Client


def read_json(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def generate_email():
    return f"{secrets.token_hex(6)}@example.com"


def request_code(stack, email):
    with stack.create_client(WEB_B) as client:
        read_json(client.post("/auth/request-code", json={"email": email}))


def wait_for_code(stack, email):
    messages = wait_until(lambda: stack.smtp_server.list_messages(email))
    return re.search(r"\d{6}", messages[-1]["Subject"]).group()


def sign_in(stack, email=None):
    """Return a new account whose client talks to WEB_B."""
    email = email or generate_email()
    request_code(stack, email)
    body = {"email": email, "code": wait_for_code(stack, email)}
    with stack.create_client(WEB_B) as client:
        tokens = read_json(client.post("/auth/verify-code", json=body))["tokens"]
    return Account(email, tokens, stack.create_client(WEB_B, tokens["access_token"]))


def upload_photo(account):
    content = io.BytesIO()
    Image.effect_noise((1200, 900), 40).save(content, "JPEG")
    return read_json(account.client.post("/uploads", files={"file": content.getvalue()}))


@contextmanager
def open_socket(stack, web_server_name):
    with connect(
        f"ws://{LOOPBACK_HOST}:{stack.web_ports[web_server_name]}/ws", proxy=None
    ) as socket:
        yield socket


def authenticate_socket(socket, account):
    socket.send(json.dumps({"type": "authenticate", "token": account.tokens["access_token"]}))
    assert receive_message(socket) == {"type": "ready"}


def receive_message(socket):
    return json.loads(socket.recv(DEFAULT_TIMEOUT_SECONDS))


class Cafe:
    """An approved business with a stamp program."""

    def __init__(self, stack, editor):
        self.owner = sign_in(stack)
        profile = {
            "name": "Köprübaşı Kahve",
            "category": "cafe",
            "description": "",
            "district": "Adalar",
            "address": "Porsuk Bulvarı 14",
            "lat": 39.7762,
            "lng": 30.5182,
            "phone": "",
            "messaging_number": "",
            "opening_hours": {"weekly": [], "overrides": []},
            "photo_ids": [upload_photo(self.owner)["id"]],
        }
        self.id = read_json(self.owner.client.post("/me/businesses", json=profile))["id"]
        read_json(editor.client.post(f"/admin/businesses/{self.id}/approve"))
        program = {"name": "Kahve kartı", "reward": "Bir kahve", "stamps_needed": 5}
        self.program_id = secrets.token_hex(8)
        self._post("stamp-programs", {**program, "id": self.program_id})

    def build_stamp_request(self, member):
        """Return the arguments of `client.post` for one scan, with its idempotency key."""
        credential = read_json(member.client.get("/passport/credential"))
        member_code = credential["member_number"] + pyotp.TOTP(credential["secret"]).now()
        return {
            "url": "/stamps",
            "json": {
                "business_id": self.id,
                "program_id": self.program_id,
                "member_code": member_code,
            },
            "headers": {"Idempotency-Key": secrets.token_hex(8)},
        }

    def publish_campaign(self):
        last_day = date.today() + timedelta(days=7)  # noqa: DTZ011
        campaign = {"title": "Salep günü", "body": "", "photo_id": None, "starts_at": None}
        self._post("campaigns", {**campaign, "last_day": last_day.isoformat()})

    def _post(self, path, body):
        return read_json(self.owner.client.post(f"/businesses/{self.id}/{path}", json=body))


def count_stamps(member):
    return sum(card["stamp_count"] for card in read_json(member.client.get("/passport"))["cards"])
