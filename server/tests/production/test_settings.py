import pytest

from dev.stack.production_stack import ProductionStack

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "PUBLIC_BASE_URL",
    "CITY_NAME",
    "SMTP_HOST",
    "REDIS_URL",
]


@pytest.fixture
def idle_stack(tmp_path):
    return ProductionStack(tmp_path)


@pytest.mark.parametrize("variable_name", REQUIRED_VARIABLES)
def test_server_refuses_to_start_without_a_required_variable(idle_stack, variable_name):
    with pytest.raises(RuntimeError, match=f"Set these environment variables: {variable_name}"):
        idle_stack.run_command("check", **{variable_name: ""})


def test_server_refuses_a_short_secret_key(idle_stack):
    with pytest.raises(RuntimeError, match="at least 50 characters"):
        idle_stack.run_command("check", SECRET_KEY="short")


def test_deployment_checks_pass(idle_stack):
    assert "no issues" in idle_stack.run_command("check", "--deploy", "--fail-level", "WARNING")


def test_server_imports_no_development_module(idle_stack):
    script = (
        "import sys, config.asgi, config.urls;"
        "print([name for name in sys.modules if name.split('.')[0] in ('dev', 'tests')])"
    )

    assert idle_stack.run_command("shell", "--verbosity", "0", "--command", script).strip() == "[]"


def test_media_url_gets_its_final_slash(idle_stack):
    script = "from django.conf import settings; print(settings.MEDIA_URL)"

    output = idle_stack.run_command(
        "shell", "--verbosity", "0", "--command", script, MEDIA_URL="https://damga.test/photos"
    )

    assert output.strip() == "https://damga.test/photos/"
