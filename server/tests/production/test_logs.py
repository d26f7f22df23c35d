import json

from tests.production.city import WEB_B, wait_for_code


def read_log_lines(stack, process_name):
    return stack.processes[process_name].log_path.read_text().splitlines()


def test_request_is_logged_as_json_with_its_id(stack, customer):
    request_id = customer.client.get("/me").headers["X-Request-Id"]

    [line] = [line for line in read_log_lines(stack, WEB_B) if request_id in line]

    assert json.loads(line)["route"] == "api/v1/me"


def test_logs_hold_no_code_token_or_allergen(stack, customer):
    customer.client.get("/downloads/private-token")
    customer.client.post("/search", json={"q": "pasta", "excluded_allergens": ["molluscs"]})
    code = wait_for_code(stack, customer.email)
    secrets = [f" {code}", f'"{code}"', "private-token", "molluscs", *customer.tokens.values()]

    log_text = "".join(process.log_path.read_text() for process in stack.processes.values())

    assert [secret for secret in secrets if isinstance(secret, str) and secret in log_text] == []
