"""Who may call each API route. A new route needs a line in `access.toml`."""

import tomllib
from pathlib import Path

API_PREFIX = "/api/v1/"
ROLES = ("guest", "member", "cashier", "staff", "owner", "other_owner", "editor")

ROLES_BY_ACCESS_LEVEL = {
    "public": ROLES,
    "member": ("member", "cashier", "staff", "owner", "other_owner", "editor"),
    "cashier": ("cashier", "staff", "owner"),
    "staff": ("staff", "owner"),
    "owner": ("owner",),
    "editor": ("editor",),
}

ROUTES_BY_ACCESS_LEVEL = tomllib.loads(Path(__file__).with_name("access.toml").read_text())

PERMITTED_ROLES_BY_ROUTE = {
    route: ROLES_BY_ACCESS_LEVEL[access_level]
    for access_level, routes in ROUTES_BY_ACCESS_LEVEL.items()
    for route in routes
}
