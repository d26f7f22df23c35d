from apps.audit.models import Decision
from apps.common.pagination import PAGE_SIZE
from apps.discovery.tests.factories import create_place
from apps.places.tests.factories import PlaceFactory, build_place_body
from apps.uploads.tests.factories import UploadFactory
from tests.search import search_ids


def list_place_names(client, **query):
    return [place["name"] for place in client.get("/api/v1/places", query).json()["results"]]


def test_places_are_in_turkish_order(guest_client):
    names = ["Cam", "Çay", "Dere", "Irmak", "İnci"]
    for name in reversed(names):
        PlaceFactory(name=name)

    assert list_place_names(guest_client) == names


def test_list_filters_by_kind(guest_client):
    PlaceFactory(name="Kentpark", kind="park")
    PlaceFactory(name="OMM", kind="museum")

    assert list_place_names(guest_client, kind="museum") == ["OMM"]


def test_next_page_is_unaffected_by_a_place_added_before_it(guest_client):
    for index in range(PAGE_SIZE + 1):
        PlaceFactory(name=f"Park {index:02}")
    cursor = guest_client.get("/api/v1/places").json()["next_cursor"]

    PlaceFactory(name="Adalar")

    assert list_place_names(guest_client, cursor=cursor) == [f"Park {PAGE_SIZE}"]


def test_list_refuses_a_cursor_that_it_did_not_issue(guest_client):
    assert guest_client.get("/api/v1/places", {"cursor": "30"}).json()["code"] == "invalid_cursor"


def test_list_shows_an_edit_at_once(editor_client):
    place_id = editor_client.post("/api/v1/admin/places", build_place_body()).json()["id"]
    list_place_names(editor_client)

    body = build_place_body(base_version=1, name="Kentpark")
    editor_client.put(f"/api/v1/admin/places/{place_id}", body)

    assert list_place_names(editor_client) == ["Kentpark"]


def test_edit_reorders_the_gallery_and_its_cover(editor, editor_client):
    photo_ids = [upload.id for upload in UploadFactory.create_batch(2, owner=editor)]
    place = editor_client.post("/api/v1/admin/places", build_place_body(photo_ids=photo_ids)).json()

    body = build_place_body(base_version=1, photo_ids=photo_ids[::-1])
    place = editor_client.put(f"/api/v1/admin/places/{place['id']}", body).json()

    assert [photo["id"] for photo in place["photos"]] == photo_ids[::-1]
    assert place["cover"]["id"] == photo_ids[1]


def test_rating_is_not_writable(editor_client):
    place = PlaceFactory(rating_average=3, rating_count=1)

    body = build_place_body(base_version=1, rating_average=5)
    editor_client.put(f"/api/v1/admin/places/{place.id}", body)

    assert editor_client.get(f"/api/v1/places/{place.id}").json()["rating_average"] == 3


def test_new_place_is_searchable(editor_client):
    place_id = editor_client.post("/api/v1/admin/places", build_place_body()).json()["id"]

    assert search_ids("sazova", "place") == [place_id]


def test_deleted_place_is_not_searchable(editor_client):
    place_id = editor_client.post("/api/v1/admin/places", build_place_body()).json()["id"]

    editor_client.delete(f"/api/v1/admin/places/{place_id}")

    assert search_ids("sazova", "place") == []


def test_repeated_list_costs_one_query(guest_client, django_assert_num_queries):
    for _ in range(5):
        create_place()
    list_place_names(guest_client)

    with django_assert_num_queries(1):
        list_place_names(guest_client)


def test_deletion_is_logged_with_the_name_of_the_place(editor, editor_client):
    place = PlaceFactory(name="Kentpark")

    editor_client.delete(f"/api/v1/admin/places/{place.id}")

    decision = Decision.objects.values_list("editor", "action", "subject_label").get()
    assert decision == (editor.id, "place_deleted", "Kentpark")


def test_address_search_finds_a_place_by_folded_word_prefixes(member_client):
    PlaceFactory(name="Haller Gençlik Merkezi", district="Hoşnudiye")
    PlaceFactory(name="Gençlik Parkı", district="Şeker")

    response = member_client.get("/api/v1/addresses", {"q": "hosnu genclik"})

    assert [match["name"] for match in response.json()["results"]] == ["Haller Gençlik Merkezi"]
