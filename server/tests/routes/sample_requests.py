"""Valid requests to the sample city, which the route tests vary."""

import json
from datetime import timedelta

from django.utils import timezone

from apps.businesses.tests.factories import build_profile_body
from apps.campaigns.tests.factories import build_campaign_body
from apps.common.city_time import get_city_today
from apps.contests.models import ContestSeason
from apps.contests.tests.factories import build_entry_body, build_season_body
from apps.events.tests.factories import build_event_body
from apps.guides.tests.factories import build_guide_body
from apps.menus.tests.bodies import build_new_item_body
from apps.places.tests.factories import build_place_body
from tests.routes.access import API_PREFIX
from tests.routes.sample_city import MENU_CSV

CONSOLE = "businesses/{business_id}"


def get_path_values(route, values):
    """Editors manage the city's events only, not those of a business."""
    return {**values, "event_id": values["city_event_id"]} if "admin/events" in route else values


def send_request(client, route, values, body=None):
    """Call `route` with path parameters from `values`. A GET sends `body` as its query."""
    method, path = route.split()
    url = API_PREFIX + path.format(**get_path_values(route, values))
    if method == "GET":
        return client.get(url, body)
    return client.generic(method, url, json.dumps(body or {}), "application/json")


def build_sample_inputs(values):
    """Return a valid body or query by route, referring to the rows of `values`."""
    return _build_member_inputs(values) | _build_console_inputs(values)


def _build_member_inputs(values):
    today = get_city_today().isoformat()
    position = {"lat": 39.7767, "lng": 30.5206}
    period = {"start_date": today, "end_date": today}
    tap = {
        "venue_id": values["venue_id"],
        "metric": "profile_view",
        "occurred_at": timezone.now().isoformat(),
    }
    return {
        "POST auth/request-code": {"email": "new@example.com"},
        "PATCH me": {"display_name": "Deniz"},
        "POST me/businesses": build_profile_body(),
        "GET me/favourites": {"cursor": ""},
        "POST me/reviews/{target_type}/{target_id}": {"stars": 5, "text": "Güzel"},
        "GET review-targets/{target_type}/{target_id}/reviews": {"stars": 4, "cursor": ""},
        "POST contest/entries": build_entry_body(ContestSeason.objects.get(id=values["season_id"])),
        "GET addresses": {"q": "Porsuk"},
        "GET events": period,
        "GET event-days": period,
        "GET venues": {**position, "radius_km": 3, "cursor": ""},
        "GET map-pins": {**position, "radius_km": 3},
        "GET search": {**position, "q": "kahve", "tab": "venues", "cursor": ""},
        "POST search": {**position, "q": "kahve", "order": "distance"},
        "POST taps": {"taps": [tap]},
        "POST venues/{venue_id}/meal-suggestions": {"budget_kurus": 50000, "party_size": 2},
    }


def _build_console_inputs(values):
    season = ContestSeason.objects.get(id=values["season_id"])
    size = {"label": "", "price_kurus": 9000, "allergens": ["milk"], "serving_count": 1}
    item = build_new_item_body(values["section_id"], "Latte", {"id": "newsize000000000", **size})
    lines = [{"size_id": values["size_id"], "quantity": 2}]
    combo = {"name": "İki latte", "price_kurus": 15000, "serving_count": 2, "lines": lines}
    section = {"name": "Kahveler", "kind": "product", "course": "drink"}
    program = {"name": "Çay kartı", "reward": "Bir çay", "stamps_needed": 6}
    fields = ("section", "name", "price")
    columns = [{"index": index, "field": field} for index, field in enumerate(fields)]
    import_options = {"sheet_index": 0, "columns": columns, "sections": []}

    next_month = (get_city_today() + timedelta(days=30)).isoformat()
    holiday = {"date": next_month, "intervals": [{"open": "10:00", "close": "14:00"}]}
    hours = {"weekly": [{"day": 1, "open": "09:00", "close": "18:00"}], "overrides": [holiday]}

    bodies = {
        f"PUT {CONSOLE}/profile": build_profile_body(base_version=1, opening_hours=hours),
        f"PUT {CONSOLE}/team/{{membership_id}}": {"role": "staff"},
        f"POST {CONSOLE}/invitations": {"email": "new@example.com", "role": "staff"},
        f"POST {CONSOLE}/stories": {"caption": "", "photo_id": values["photo_id"]},
        f"PUT {CONSOLE}/stories/{{story_id}}": {"caption": "Salep geldi", "base_version": 1},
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
        f"POST {CONSOLE}/table-codes": {"table_labels": ["Masa 9"]},
        f"GET {CONSOLE}/table-cards": {"table_id": values["table_id"]},
        f"GET {CONSOLE}/stamps": {"staff_id": values["member_id"]},
        "GET admin/businesses": {"q": "kahve"},
        "POST admin/businesses/{business_id}/owners": {"email": "new@example.com"},
        "POST admin/businesses/{business_id}/payment": {"paid_until": next_month},
        "POST admin/businesses/{business_id}/suspend": {"reason": "Kapandı"},
        "POST admin/upgrades/{upgrade_id}/decline": {"reason": "Fatura bilgisi eksik"},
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
        ("admin/guides", "guide_id", build_guide_body(is_published=False), 1),
        ("admin/places", "place_id", build_place_body(), 1),
    ):
        bodies[f"POST {path}"] = body
        bodies[f"PUT {path}/{{{id_name}}}"] = {**body, "base_version": version}
    return bodies
