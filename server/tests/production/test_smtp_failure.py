from dev.stack.processes import wait_until
from tests.production.city import generate_email, read_json, request_code

EXPIRE_EMAILS_SCRIPT = (
    "from django.utils import timezone;"
    "OutgoingEmail.objects.exclude(expires_at=None).update(expires_at=timezone.now())"
)


def count_queued_emails(account):
    return read_json(account.client.get("/readiness"))["queued_email_count"]


def request_code_without_smtp(stack, account):
    wait_until(lambda: count_queued_emails(account) == 0)
    stack.smtp_server.stop()
    log_path = stack.processes["worker"].log_path
    failure_count = log_path.read_text().count("SMTP failed")
    email = generate_email()
    request_code(stack, email)
    wait_until(lambda: log_path.read_text().count("SMTP failed") > failure_count)
    return email


def test_readiness_reports_the_backlog(stack, customer):
    request_code_without_smtp(stack, customer)

    assert count_queued_emails(customer) == 1


def test_email_arrives_once_when_smtp_is_back(stack, customer):
    email = request_code_without_smtp(stack, customer)

    stack.smtp_server.start()
    wait_until(lambda: count_queued_emails(customer) == 0)

    assert len(stack.smtp_server.list_messages(email)) == 1


def test_expired_sign_in_code_is_not_sent(stack, customer):
    email = request_code_without_smtp(stack, customer)
    stack.run_command("shell", "--command", EXPIRE_EMAILS_SCRIPT)

    stack.smtp_server.start()
    wait_until(lambda: count_queued_emails(customer) == 0)

    assert stack.smtp_server.list_messages(email) == []
