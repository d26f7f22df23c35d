from apps.guides.services import create_guide
from apps.places.services import create_place
from dev.seed.accounts import EDITOR_EMAIL, get_demo_user
from dev.seed.catalog import build_opening_hours, get_demo_id, load_records, upload_demo_image


def seed_places() -> None:
    editor = get_demo_user(EDITOR_EMAIL)
    for key, record in load_records("places").items():
        create_place(
            editor=editor,
            place_id=get_demo_id(key),
            photo_ids=[upload_demo_image(image_name, editor) for image_name in record["photos"]],
            name=record["name"],
            kind=record["kind"],
            description=record["description"],
            visit_info=record["visit_info"],
            district=record["district"],
            address="",
            lat=record["lat"],
            lng=record["lng"],
            opening_hours=build_opening_hours(record["hours"]),
        )


def seed_guides() -> None:
    editor = get_demo_user(EDITOR_EMAIL)
    # Lists show the newest guide first.
    for key, record in reversed(load_records("guides").items()):
        create_guide(
            editor=editor,
            guide_id=get_demo_id(key),
            kind=record["kind"],
            title=record["title"],
            subtitle=record["subtitle"],
            body=record["body"],
            cover_id=upload_demo_image(record["cover"], editor),
            is_published=True,
            items=[
                {"target_type": target_type, "target_id": get_demo_id(target_key), "note": note}
                for target_type, target_key, note in record["items"]
            ],
        )
