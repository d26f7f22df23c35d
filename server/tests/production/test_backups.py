import json
import os
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.stack.databases import create_postgresql_database
from dev.stack.production_stack import ProductionStack
from tests.production.city import WEB_B, count_stamps, read_json, sign_in, upload_photo

DEMO_VARIABLES = {"DJANGO_SETTINGS_MODULE": "dev.settings", "REDIS_URL": "", "SMTP_PORT": "0"}


def dump_rows(stack):
    rows = [
        json.loads(line) for line in stack.run_command("dumpdata", "--format=jsonl").splitlines()
    ]
    return {(row["model"], row["pk"]): row["fields"] for row in rows}


def read_media(stack):
    return {path.name: path.read_bytes() for path in stack.data_directory.glob("media/images/*")}


@pytest.fixture
def new_stack(tmp_path, create_database):
    with (
        create_database() as database_url,
        ProductionStack(tmp_path / "new", database_url) as stack,
    ):
        yield stack


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


def test_restored_backup_has_the_same_rows_and_media(stack, cafe, new_stack, backup_directory):
    # Beat's clean-up jobs would change rows between the backup and the comparison.
    stack.kill_process("beat")
    stack.kill_process("worker")

    stack.run_command("backup", backup_directory)
    new_stack.run_command("restore", backup_directory)

    assert dump_rows(new_stack) == dump_rows(stack)
    assert read_media(new_stack) == read_media(stack)


def test_backup_during_uploads_has_the_files_of_every_row(
    stack, customer, new_stack, backup_directory
):
    with ThreadPoolExecutor(1) as pool:
        backup = pool.submit(stack.run_command, "backup", backup_directory)
        for _ in range(200):
            upload_photo(customer)
            if backup.done():
                break

    new_stack.run_command("restore", backup_directory)

    upload_ids = {pk for model, pk in dump_rows(new_stack) if model == "uploads.upload"}
    expected = {name: data for name, data in read_media(stack).items() if name[:16] in upload_ids}
    assert expected
    assert expected.items() <= read_media(new_stack).items()


def test_session_and_stamp_work_on_the_restored_server(
    stack, cafe, customer, new_stack, backup_directory
):
    read_json(cafe.owner.client.post(**cafe.build_stamp_request(customer)))
    stack.run_command("backup", backup_directory)
    new_stack.environment["SECRET_KEY"] = stack.environment["SECRET_KEY"]

    new_stack.run_command("restore", backup_directory)
    new_stack.start_web_server(WEB_B)

    customer.client = new_stack.create_client(WEB_B, customer.tokens["access_token"])
    assert count_stamps(customer) == 1


def test_restore_refuses_a_database_in_use(stack, backup_directory):
    stack.run_command("backup", backup_directory)

    with pytest.raises(RuntimeError, match="The database has tables"):
        stack.run_command("restore", backup_directory)


@pytest.mark.skipif("DATABASE_URL" not in os.environ, reason="The move needs a PostgreSQL server.")
def test_city_moves_from_sqlite_to_postgresql_whole(tmp_path):
    sqlite_stack = ProductionStack(tmp_path / "sqlite")
    sqlite_stack.run_command("migrate")
    sqlite_stack.run_command("seed_demo", **DEMO_VARIABLES)

    with (
        create_postgresql_database(os.environ["DATABASE_URL"]) as database_url,
        ProductionStack(tmp_path / "postgresql", database_url) as stack,
    ):
        stack.run_command("migrate")
        stack.run_command(
            "copy_database", SOURCE_DATABASE_URL=sqlite_stack.environment["DATABASE_URL"]
        )

        assert dump_rows(stack) == dump_rows(sqlite_stack)
        stack.start_background_services()
        stack.start_web_server(WEB_B)
        assert count_stamps(sign_in(stack, "member@damga.test")) > 0
