from apps.businesses.models import BusinessStatus, Role
from apps.businesses.tests.factories import BusinessFactory, MembershipFactory, build_profile_body

LIST_URL = "/api/v1/admin/businesses"


def list_names(editor_client, **query):
    return [business["name"] for business in editor_client.get(LIST_URL, query).json()["results"]]


def test_added_venue_is_listed_without_an_owner(editor_client):
    business = editor_client.post(LIST_URL, build_profile_body()).json()

    assert (business["status"], business["owners"]) == ("approved", [])


def test_assigned_address_is_invited_as_an_owner(editor_client, business):
    response = editor_client.post(f"{LIST_URL}/{business.id}/owners", {"email": "a@example.com"})

    assert [row["email"] for row in response.json()["owner_invitations"]] == ["a@example.com"]


def test_team_does_not_see_an_assigned_address(editor_client, owner_client, business, console_url):
    editor_client.post(f"{LIST_URL}/{business.id}/owners", {"email": "a@example.com"})

    assert owner_client.get(f"{console_url}/team").json()["invitations"] == []


def test_editor_revokes_a_mistyped_owner_invitation(editor_client, business):
    business_url = f"{LIST_URL}/{business.id}"
    response = editor_client.post(f"{business_url}/owners", {"email": "a@example.com"})
    [invitation] = response.json()["owner_invitations"]

    editor_client.delete(f"{business_url}/invitations/{invitation['id']}")

    assert not business.invitations.exists()


def test_assigning_a_team_member_promotes_them(editor_client, business):
    staff = MembershipFactory(business=business, role=Role.STAFF).user

    response = editor_client.post(f"{LIST_URL}/{business.id}/owners", {"email": staff.email})

    assert [owner["email"] for owner in response.json()["owners"]] == [staff.email]


def test_editors_edit_is_announced_to_the_owner(editor_client, business, owner):
    editor_client.put(f"{LIST_URL}/{business.id}", build_profile_body(base_version=1))

    assert owner.notifications.get().message.kind == "business_edited"


def test_pending_list_is_oldest_first(editor_client):
    for name in ("Zeytin", "Ada"):
        BusinessFactory(name=name, status=BusinessStatus.PENDING)

    assert list_names(editor_client) == ["Zeytin", "Ada"]


def test_approved_list_is_in_turkish_order(editor_client):
    for name in ("Dere", "Çay", "Cam"):
        BusinessFactory(name=name)

    assert list_names(editor_client, status="approved") == ["Cam", "Çay", "Dere"]


def test_list_filters_by_folded_name(editor_client):
    for name in ("Işık Fırını", "Lale"):
        editor_client.post(LIST_URL, build_profile_body(name=name))

    assert list_names(editor_client, status="approved", q="isik") == ["Işık Fırını"]


def test_list_query_count_is_constant(editor_client, django_assert_num_queries):
    BusinessFactory.create_batch(3, status=BusinessStatus.PENDING)

    with django_assert_num_queries(1):
        editor_client.get(LIST_URL)
