"""Backup and restore of the database and the media files."""

import os
import shutil
import sqlite3
import subprocess
from contextlib import closing
from pathlib import Path

from django.core.files import File
from django.core.files.storage import default_storage
from django.core.management.base import CommandError
from django.db import connection
from psycopg.conninfo import make_conninfo

DATABASE_FILE_NAMES = {"sqlite": "database.sqlite3", "postgresql": "database.pgdump"}
IMAGE_DIRECTORY_NAME = "images"


def create_backup(output_directory: Path) -> None:
    """Write a consistent backup while the server runs. `output_directory` must not exist."""
    if output_directory.exists():
        raise CommandError(f"{output_directory} already exists.")
    # The rename at the end keeps an interrupted backup from looking complete.
    partial_directory = output_directory.with_name(f"{output_directory.name}.partial")
    if partial_directory.exists():
        raise CommandError(f"{partial_directory} is a running or killed backup. Wait or remove it.")
    partial_directory.mkdir(mode=0o700, parents=True)
    try:
        _write_backup(partial_directory)
    except BaseException:
        shutil.rmtree(partial_directory)
        raise
    partial_directory.rename(output_directory)


def restore_backup(backup_directory: Path) -> None:
    """Restore into a database that has no tables."""
    database_path = backup_directory / DATABASE_FILE_NAMES[connection.vendor]
    if not database_path.is_file():
        raise CommandError(f"{database_path} does not exist. Is the backup of {connection.vendor}?")
    if connection.introspection.table_names():
        raise CommandError("The database has tables. Restore into a new, empty database.")
    for image_path in (backup_directory / IMAGE_DIRECTORY_NAME).iterdir():
        with image_path.open("rb") as file:
            default_storage.save(f"{IMAGE_DIRECTORY_NAME}/{image_path.name}", File(file))
    _load_database(database_path)


def _write_backup(directory: Path) -> None:
    image_directory = directory / IMAGE_DIRECTORY_NAME
    image_directory.mkdir()
    # The first pass saves images deleted after the snapshot, the second those added before it.
    _download_new_images(image_directory)
    _dump_database(directory / DATABASE_FILE_NAMES[connection.vendor])
    _download_new_images(image_directory)


def _download_new_images(image_directory: Path) -> None:
    try:
        _, file_names = default_storage.listdir(IMAGE_DIRECTORY_NAME)
    except FileNotFoundError:
        return
    for file_name in file_names:
        storage_name, copy_path = f"{IMAGE_DIRECTORY_NAME}/{file_name}", image_directory / file_name
        try:
            # A size difference means that the first pass met a file that was being written.
            if copy_path.exists() and copy_path.stat().st_size == default_storage.size(
                storage_name
            ):
                continue
            with default_storage.open(storage_name) as source, copy_path.open("wb") as copy:
                shutil.copyfileobj(source, copy)
        except FileNotFoundError:
            continue


def _dump_database(output_path: Path) -> None:
    if connection.vendor == "postgresql":
        _run_postgresql_tool("pg_dump", "--format=custom", f"--file={output_path}")
        return
    connection.ensure_connection()
    with closing(sqlite3.connect(output_path)) as copy:
        connection.connection.backup(copy)


def _load_database(input_path: Path) -> None:
    if connection.vendor == "postgresql":
        _run_postgresql_tool("pg_restore", "--no-owner", "--single-transaction", str(input_path))
        return
    with closing(sqlite3.connect(input_path)) as backup:
        backup.backup(connection.connection)


def _run_postgresql_tool(tool_name: str, *arguments: str) -> None:
    if shutil.which(tool_name) is None:
        raise CommandError(f"{tool_name} is not on PATH. Install the PostgreSQL client tools.")
    database = connection.settings_dict
    variables = {f"PG{name}": database[name] for name in ("HOST", "PORT", "USER", "PASSWORD")}
    # OPTIONS holds the query of DATABASE_URL, such as sslmode.
    connection_string = make_conninfo(dbname=database["NAME"], **database["OPTIONS"])
    result = subprocess.run(
        [tool_name, f"--dbname={connection_string}", *arguments],
        env={**os.environ, **{name: str(value) for name, value in variables.items() if value}},
        capture_output=True,
        text=True,
    )
    if result.returncode:
        raise CommandError(f"{tool_name} failed: {result.stderr.strip()}")
