from concurrent.futures import ThreadPoolExecutor
from threading import Semaphore

import httpx

from tests.production.city import WEB_A, count_stamps, sign_in

CUSTOMER_COUNT = 40
CONNECTION_COUNT = 8
CONFIRMATIONS_BEFORE_KILL = 10


def test_each_stamp_exists_once_when_a_worker_is_killed_and_the_client_retries(stack, cafe):
    with ThreadPoolExecutor(CONNECTION_COUNT) as pool:
        customers = list(pool.map(lambda _: sign_in(stack), range(CUSTOMER_COUNT)))
    requests = [cafe.build_stamp_request(customer) for customer in customers]
    first_client = stack.create_client(WEB_A, cafe.owner.tokens["access_token"])
    confirmations = Semaphore(0)

    def send_stamp(request):
        try:
            response = first_client.post(**request)
        except httpx.TransportError:
            response = cafe.owner.client.post(**request)
        confirmations.release()
        return response.status_code

    with ThreadPoolExecutor(CONNECTION_COUNT) as pool:
        statuses = pool.map(send_stamp, requests)
        for _ in range(CONFIRMATIONS_BEFORE_KILL):
            confirmations.acquire(timeout=120)
        stack.kill_process(WEB_A)

    assert list(statuses) == [201] * CUSTOMER_COUNT
    assert [count_stamps(customer) for customer in customers] == [1] * CUSTOMER_COUNT
