from datetime import timedelta

from django.utils import timezone

from apps.common.downloads import create_download_link


def render_greeting(name):
    return f"Merhaba {name}".encode()


def test_link_serves_the_rendered_file(guest_client):
    link = create_download_link(render_greeting, file_name="greeting.csv", name="Deniz")

    assert guest_client.get(link["url"]).content == b"Merhaba Deniz"


def test_link_expires_after_ten_minutes(guest_client, time_machine):
    link = create_download_link(render_greeting, file_name="greeting.csv", name="Deniz")
    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=2))

    assert guest_client.get(link["url"]).status_code == 410


def test_altered_link_is_refused(guest_client):
    link = create_download_link(render_greeting, file_name="greeting.csv", name="Deniz")

    assert guest_client.get(link["url"] + "x").status_code == 410
