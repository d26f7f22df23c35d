import pytest

from apps.businesses.models import BusinessStatus
from apps.businesses.tests.factories import BusinessFactory


@pytest.mark.django_db
def test_shared_venue_link_has_a_preview_title(client):
    html = client.get(f"/venues/{BusinessFactory().id}").text

    assert '<meta property="og:title" content="Köprübaşı Kahve">' in html


@pytest.mark.django_db
@pytest.mark.parametrize("suffix", ["", "/menu"])
def test_unlisted_venue_is_not_named(client, suffix):
    business = BusinessFactory(status=BusinessStatus.PENDING)

    response = client.get(f"/venues/{business.id}{suffix}")

    assert response.status_code == 404
    assert business.name not in response.text


@pytest.mark.parametrize("path", ["", "passport", "console/0123456789abcdef/plan"])
def test_app_only_path_offers_to_open_the_app(client, path):
    assert f'href="damga://{path}"' in client.get(f"/{path}").text


def test_apple_association_names_the_team(client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    [details] = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details["appIDs"] == ["ABCDE12345.app.damga"]
    assert {"/": "/t/*"} in details["components"]


def test_android_association_lists_the_fingerprints(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:BB"]


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_is_absent_until_configured(client, file_name):
    assert client.get(f"/.well-known/{file_name}").status_code == 404
