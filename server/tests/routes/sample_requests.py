"""Valid requests to the sample city, which the route tests vary."""

import json

from apps.businesses.tests.factories import build_profile_body
from apps.campaigns.tests.factories import build_campaign_body
from apps.contests.models import ContestSeason
from apps.contests.tests.factories import build_entry_body, build_season_body
from apps.events.tests.factories import build_event_body
from apps.guides.tests.factories import build_guide_body
from apps.places.tests.factories import build_place_body
from tests.routes.access import API_PREFIX
from tests.routes.sample_city import MENU_CSV

CONSOLE = "businesses/{business_id}"


def send_request(client, route, values, body=None):
    """Call `route` with path parameters from `values`. A GET sends `body` as its query."""
    method, path = route.split()
    url = API_PREFIX + path.format(**values)
    if method == "GET":
        return client.get(url, body)
    return client.generic(method, url, json.dumps(body or {}), "application/json")


def build_sample_bodies(values):
    """Return a valid body by route, referring to the rows of `values`."""
    season = ContestSeason.objects.get(id=values["season_id"])
    size = {"label": "", "price_kurus": 9000, "allergens": ["milk"], "serving_count": 1}
    item = {
        "section_id": values["section_id"],
        "name": "Latte",
        "description": "",
        "ingredients": "",
        "photo_id": None,
        "calories": None,
        "duration_minutes": None,
        "tags": [],
        "contains_alcohol": False,
        "contains_pork": False,
        "is_active": True,
        "sizes": [{"id": "newsize000000000", **size}],
    }
    lines = [{"size_id": values["size_id"], "quantity": 2}]
    combo = {"name": "İki latte", "price_kurus": 15000, "serving_count": 2, "lines": lines}
    section = {"name": "Kahveler", "kind": "product", "course": "drink"}
    program = {"name": "Çay kartı", "reward": "Bir çay", "stamps_needed": 6}
    fields = ("section", "name", "price")
    columns = [{"index": index, "field": field} for index, field in enumerate(fields)]
    import_options = {"sheet_index": 0, "columns": columns, "sections": []}

    bodies = {
        f"PUT {CONSOLE}/profile": build_profile_body(base_version=1),
        f"PUT {CONSOLE}/team/{{membership_id}}": {"role": "staff"},
        f"POST {CONSOLE}/invitations": {"email": "new@example.com", "role": "staff"},
        f"POST {CONSOLE}/stories": {"caption": "", "photo_id": values["photo_id"]},
        f"PUT {CONSOLE}/stories/{{story_id}}": {"caption": "Salep geldi"},
        f"PUT {CONSOLE}/reviews/{{review_id}}/reply": {"text": "Teşekkürler"},
        f"PUT {CONSOLE}/stamp-programs/{{program_id}}/status": {"status": "paused"},
        f"PUT {CONSOLE}/menu/section-order": {"ids": [values["section_id"]]},
        f"PUT {CONSOLE}/menu/sections/{{section_id}}/item-order": {"ids": [values["item_id"]]},
        f"PUT {CONSOLE}/menu/sizes/{{size_id}}/sold-out": {"sold_out": True},
        f"POST {CONSOLE}/menu/repricing-preview": {
            "percent": 15,
            "step_kurus": 500,
            "section_ids": [values["section_id"]],
            "include_combos": True,
        },
        f"POST {CONSOLE}/menu-imports": {"text": MENU_CSV},
        f"GET {CONSOLE}/menu-imports/{{import_id}}": {"sheet_index": 0},
        f"POST {CONSOLE}/menu-imports/{{import_id}}/preview": import_options,
        f"POST {CONSOLE}/menu-imports/{{import_id}}/apply": import_options,
        f"PUT {CONSOLE}/table-codes/{{table_id}}": {
            "base_version": 1,
            "table_label": "Masa 9",
            "is_archived": False,
        },
        f"POST {CONSOLE}/vouchers/check": {"code": values["voucher_code"]},
        f"POST {CONSOLE}/vouchers/collect": {"code": values["voucher_code"]},
        "POST stamps": {
            name: values[name] for name in ("business_id", "program_id", "member_code")
        },
        "POST contest/entries": build_entry_body(season),
        "POST me/businesses": build_profile_body(),
    }
    season_body = build_season_body(
        season, starts_at=season.starts_at.isoformat(), ends_at=season.ends_at.isoformat()
    )
    for path, id_name, body, version in (
        (f"{CONSOLE}/campaigns", "campaign_id", build_campaign_body(), 1),
        (f"{CONSOLE}/events", "event_id", build_event_body(), 1),
        (f"{CONSOLE}/stamp-programs", "program_id", program, 1),
        (f"{CONSOLE}/menu/sections", "section_id", section, 1),
        (f"{CONSOLE}/menu/items", "item_id", item, 1),
        # The sample repricing has advanced the combo's version.
        (f"{CONSOLE}/menu/combos", "combo_id", combo, 2),
        ("admin/businesses", "business_id", build_profile_body(), 1),
        ("admin/contest-seasons", "season_id", season_body, 1),
        ("admin/events", "event_id", build_event_body(), 1),
        ("admin/guides", "guide_id", build_guide_body(), 1),
        ("admin/places", "place_id", build_place_body(), 1),
    ):
        bodies[f"POST {path}"] = body
        bodies[f"PUT {path}/{{{id_name}}}"] = {**body, "base_version": version}
    return bodies
