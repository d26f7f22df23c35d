import json

import pytest
from websockets.exceptions import ConnectionClosed

from tests.production.city import (
    WEB_A,
    WEB_B,
    authenticate_socket,
    open_socket,
    read_json,
    receive_message,
    sign_in,
)


def wait_for_close_code(socket):
    with pytest.raises(ConnectionClosed) as error:
        receive_message(socket)
    return error.value.rcvd.code


def test_stamp_through_one_worker_reaches_a_socket_on_another(stack, cafe, customer):
    with open_socket(stack, WEB_A) as socket:
        authenticate_socket(socket, customer)

        read_json(cafe.owner.client.post(**cafe.build_stamp_request(customer)))

        assert receive_message(socket)["type"] == "passport_changed"


def test_socket_carries_only_its_members_messages(stack, cafe, customer):
    other_customer = sign_in(stack)
    read_json(customer.client.put(f"/me/follows/{cafe.id}"))
    with open_socket(stack, WEB_B) as socket:
        authenticate_socket(socket, customer)

        read_json(cafe.owner.client.post(**cafe.build_stamp_request(other_customer)))
        cafe.publish_campaign()

        assert receive_message(socket)["type"] == "notification"


def test_sign_out_closes_the_socket_on_another_worker(stack, customer):
    with open_socket(stack, WEB_A) as socket:
        authenticate_socket(socket, customer)

        body = {"refresh_token": customer.tokens["refresh_token"]}
        customer.client.post("/auth/sign-out", json=body)

        assert wait_for_close_code(socket) == 4401


@pytest.mark.parametrize(
    "frame", [json.dumps({"type": "authenticate", "token": "invalid"}), "{", "[]", b"\x00"]
)
def test_socket_without_a_valid_session_is_closed(stack, frame):
    with open_socket(stack, WEB_A) as socket:
        socket.send(frame)

        assert wait_for_close_code(socket) == 4401


def test_ping_is_answered(stack, customer):
    with open_socket(stack, WEB_A) as socket:
        authenticate_socket(socket, customer)

        socket.send(json.dumps({"type": "ping"}))

        assert receive_message(socket) == {"type": "pong"}


def test_oversized_socket_message_is_refused(stack):
    with open_socket(stack, WEB_A) as socket:
        socket.send("a" * 5000)

        assert wait_for_close_code(socket) == 1009


def test_socket_closes_when_redis_is_down_so_that_the_app_polls(stack, customer):
    with open_socket(stack, WEB_A) as socket:
        authenticate_socket(socket, customer)

        stack.kill_process("redis")

        assert wait_for_close_code(socket) == 1013
