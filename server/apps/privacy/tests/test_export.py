from apps.accounts.tests.factories import UserFactory
from apps.businesses.tests.factories import BusinessFactory
from apps.reviews.services.authoring import save_review


def download_export(client):
    return client.get(client.get("/api/v1/me/export").json()["url"])


def test_export_holds_the_account(member, member_client):
    assert download_export(member_client).json()["account"]["email"] == member.email


def test_export_holds_only_the_members_own_reviews(member, member_client):
    business = BusinessFactory()
    save_review(user=member, target=business, stars=5, text="Harika", photo_ids=[])
    save_review(user=UserFactory(), target=business, stars=2, text="Soğuktu", photo_ids=[])

    reviews = download_export(member_client).json()["reviews"]

    assert [review["text"] for review in reviews] == ["Harika"]


def test_export_leaves_out_the_passport_secret(member_client):
    secret = member_client.get("/api/v1/passport/credential").json()["secret"]

    assert secret not in download_export(member_client).text
