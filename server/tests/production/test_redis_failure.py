from dev.stack.processes import wait_until
from tests.production.city import (
    WEB_A,
    authenticate_socket,
    count_stamps,
    open_socket,
    read_json,
    receive_message,
)


def test_menu_works_without_redis(stack, cafe, customer):
    stack.kill_process("redis")

    assert customer.client.get(f"/venues/{cafe.id}/menu").status_code == 200


def test_session_refreshes_without_redis(stack, customer):
    stack.kill_process("redis")

    body = {"refresh_token": customer.tokens["refresh_token"]}

    assert customer.client.post("/auth/refresh", json=body).status_code == 200


def test_stamp_reaches_a_polling_passport_without_redis(stack, cafe, customer):
    stack.kill_process("redis")

    read_json(cafe.owner.client.post(**cafe.build_stamp_request(customer)))

    assert count_stamps(customer) == 1


def test_readiness_reports_that_redis_is_down(stack, customer):
    stack.kill_process("redis")

    readiness = read_json(customer.client.get("/readiness"))

    assert (readiness["status"], readiness["is_redis_available"]) == ("degraded", False)


def test_notification_goes_out_once_redis_is_back(stack, cafe, customer):
    read_json(customer.client.patch("/me", json={"notify_email": True}))
    read_json(customer.client.put(f"/me/follows/{cafe.id}"))
    stack.kill_process("redis")
    cafe.publish_campaign()

    stack.start_redis()

    wait_until(lambda: len(stack.smtp_server.list_messages(customer.email)) == 2)
    assert read_json(customer.client.get("/me/notifications/unread-count"))["unread_count"] == 1


def test_sockets_deliver_again_once_redis_is_back(stack, cafe, customer):
    with open_socket(stack, WEB_A) as socket:
        authenticate_socket(socket, customer)
    stack.kill_process("redis")
    stack.start_redis()

    with open_socket(stack, WEB_A) as socket:
        authenticate_socket(socket, customer)
        read_json(cafe.owner.client.post(**cafe.build_stamp_request(customer)))

        assert receive_message(socket)["type"] == "passport_changed"
