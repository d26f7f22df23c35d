import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg


@contextmanager
def create_postgresql_database(server_url: str, template_name: str = "template1") -> Iterator[str]:
    """Yield the URL of a temporary database on the server that `server_url` connects to."""
    database_name = f"damga_stack_{secrets.token_hex(6)}"
    address = urlsplit(server_url)
    with psycopg.connect(server_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} TEMPLATE {template_name}")
        try:
            yield f"{address.scheme}://{address.netloc}/{database_name}"
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
