from collections import Counter
from concurrent.futures import ThreadPoolExecutor

from tests.production.city import WEB_A, WEB_B, generate_email, request_code, wait_for_code

REQUEST_COUNT = 30


def post_concurrently(stack, path, body):
    """Return the count of each error code, or of None for a success, over both workers."""
    clients = [stack.create_client(name) for name in (WEB_A, WEB_B)] * (REQUEST_COUNT // 2)
    with ThreadPoolExecutor(REQUEST_COUNT) as pool:
        responses = pool.map(lambda client: client.post(path, json=body), clients)
    return Counter(
        None if response.is_success else response.json()["code"] for response in responses
    )


def test_concurrent_verifications_of_one_code_start_one_session(stack):
    email = generate_email()
    request_code(stack, email)

    body = {"email": email, "code": wait_for_code(stack, email)}

    assert post_concurrently(stack, "/auth/verify-code", body)[None] == 1


def test_concurrent_wrong_codes_stay_within_five_attempts(stack):
    email = generate_email()
    request_code(stack, email)

    outcomes = post_concurrently(stack, "/auth/verify-code", {"email": email, "code": "wrong"})

    assert outcomes["too_many_attempts"] >= REQUEST_COUNT - 4


def test_concurrent_code_requests_stay_within_the_hourly_limit(stack):
    outcomes = post_concurrently(stack, "/auth/request-code", {"email": generate_email()})

    assert outcomes == {None: 5, "too_many_codes": REQUEST_COUNT - 5}
