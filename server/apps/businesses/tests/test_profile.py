import pytest

from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory, build_profile_body
from apps.uploads.tests.factories import UploadFactory


@pytest.fixture
def save_profile(owner_client, console_url):
    def save(client=owner_client, base_version=1, **changes):
        body = build_profile_body(base_version=base_version, **changes)
        return client.put(f"{console_url}/profile", body)

    return save


@pytest.mark.parametrize(
    "typed_number",
    ["0532 123 45 67", "+90 0532 123 45 67", "(532) 123-45-67", "905321234567", "0090 532 1234567"],
)
def test_phone_number_is_stored_in_e164(save_profile, typed_number):
    assert save_profile(phone=typed_number).json()["phone"] == "+905321234567"


@pytest.mark.parametrize("typed_number", ["0532 123", "telefon yok"])
def test_invalid_phone_number_is_a_field_error(save_profile, typed_number):
    [error] = save_profile(messaging_number=typed_number).json()["fields"]

    assert (error["field"], error["code"]) == ("messaging_number", "invalid_phone")


def test_gallery_keeps_its_order(save_profile, owner):
    photo_ids = [upload.id for upload in UploadFactory.create_batch(3, owner=owner)]

    profile = save_profile(photo_ids=photo_ids).json()

    assert [photo["id"] for photo in profile["photos"]] == photo_ids


def test_first_photo_is_the_cover(save_profile, owner):
    photo_ids = [upload.id for upload in UploadFactory.create_batch(2, owner=owner)]

    assert save_profile(photo_ids=photo_ids).json()["cover"]["id"] == photo_ids[0]


def test_another_members_upload_is_refused(save_profile):
    assert save_profile(photo_ids=[UploadFactory().id]).json()["code"] == "upload_not_found"


def test_staff_can_keep_a_photo_that_the_owner_attached(
    save_profile, create_client, business, owner
):
    photo_ids = [UploadFactory(owner=owner).id]
    save_profile(photo_ids=photo_ids)
    staff_client = create_client(MembershipFactory(business=business, role=Role.STAFF).user)

    assert save_profile(staff_client, base_version=2, photo_ids=photo_ids).status_code == 200


def test_stale_edit_overwrites_nothing(save_profile, business):
    save_profile(name="Yeni Ad")

    response = save_profile(name="Eski Ad")

    business.refresh_from_db()
    assert response.json()["code"] == "version_conflict"
    assert business.name == "Yeni Ad"


def test_holiday_override_is_saved(save_profile):
    hours = {"weekly": [], "overrides": [{"date": "2027-05-19", "intervals": []}]}

    assert save_profile(opening_hours=hours).json()["opening_hours"] == hours


def test_cashier_cannot_edit_the_profile(save_profile, create_client, business):
    cashier = MembershipFactory(business=business, role=Role.CASHIER).user

    assert save_profile(create_client(cashier)).status_code == 403


def test_another_businesss_owner_cannot_edit_the_profile(save_profile, create_client):
    response = save_profile(create_client(MembershipFactory().user))

    assert response.json()["code"] == "not_team_member"


def test_address_search_matches_folded_word_prefixes(save_profile, member_client):
    save_profile(address="Şeyh Şemsettin Sokak 4")

    response = member_client.get("/api/v1/addresses", {"q": "semset odunpazari"})

    assert [match["address"] for match in response.json()["results"]] == ["Şeyh Şemsettin Sokak 4"]


def test_address_search_omits_unlisted_businesses(member_client):
    member_client.post("/api/v1/me/businesses", build_profile_body(address="Gizli Sokak 1"))

    assert member_client.get("/api/v1/addresses", {"q": "gizli"}).json()["results"] == []
