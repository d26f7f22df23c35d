from apps.businesses.tests.conftest import business, console_url, owner, owner_client

__all__ = ["business", "console_url", "owner", "owner_client"]
