import io
from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import ExifTags, Image

from apps.businesses.tests.factories import BusinessFactory
from apps.common.errors import ApiError
from apps.uploads.models import Upload
from apps.uploads.selectors import get_file_name
from apps.uploads.services import check_attachable_uploads, delete_abandoned_uploads
from apps.uploads.tests.factories import UploadFactory

UPLOAD_ID = "photo00000000001"


def encode_image(size=(60, 40), image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_file(client, content):
    body = {"id": UPLOAD_ID, "file": SimpleUploadedFile("photo.txt", content)}
    return client.post("/api/v1/uploads", body, format="multipart")


def open_stored_image(size_name="large"):
    return Image.open(default_storage.open(get_file_name(UPLOAD_ID, size_name)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_format_is_accepted_by_content(member_client, image_format):
    assert upload_file(member_client, encode_image(image_format=image_format)).status_code == 201


@pytest.mark.parametrize(
    "content", [b"plain text", encode_image(image_format="GIF"), encode_image((900, 900))[:2000]]
)
def test_unreadable_file_is_refused(member_client, content):
    assert upload_file(member_client, content).json()["code"] == "image_unreadable"


def test_rotated_photo_is_stored_upright(member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload_file(member_client, encode_image((60, 40), exif=exif))

    assert open_stored_image().size == (40, 60)


def test_mirrored_photo_is_stored_upright(member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 4
    photo, output = Image.linear_gradient("L"), io.BytesIO()
    photo.save(output, "JPEG", exif=exif)

    upload_file(member_client, output.getvalue())

    stored_photo = open_stored_image().convert("L")
    assert stored_photo.getpixel((0, 0)) > stored_photo.getpixel((0, photo.height - 1))


def test_location_is_removed(member_client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    upload_file(member_client, encode_image(exif=exif))

    assert dict(open_stored_image().getexif()) == {}


def test_photo_is_stored_in_three_sizes(member_client):
    upload_file(member_client, encode_image((4000, 2000)))

    widths = [open_stored_image(name).width for name in ("small", "medium", "large")]

    assert widths == [320, 900, 1600]


def test_image_over_64_megapixels_is_refused(member_client):
    response = upload_file(member_client, encode_image((8001, 8000), "PNG", mode="1"))

    assert response.json()["code"] == "image_too_many_pixels"


def test_file_over_20_megabytes_is_refused(member_client):
    assert upload_file(member_client, bytes(20 * 1024 * 1024 + 1)).status_code == 413


def test_repeated_upload_is_stored_once(member_client):
    upload_file(member_client, encode_image())

    response = upload_file(member_client, encode_image())

    assert (response.status_code, Upload.objects.count()) == (201, 1)


def test_id_of_another_members_upload_is_refused(member_client):
    UploadFactory(id=UPLOAD_ID)

    assert upload_file(member_client, encode_image()).json()["code"] == "id_conflict"


def test_another_members_upload_cannot_be_attached(member):
    with pytest.raises(ApiError, match="another member's"):
        check_attachable_uploads(user=member, upload_ids=[UploadFactory().id])


def test_abandoned_upload_loses_its_files(member_client, time_machine, run_commit_hooks):
    upload_file(member_client, encode_image())
    time_machine.move_to(timezone.now() + timedelta(days=31))

    delete_abandoned_uploads()
    run_commit_hooks()

    assert not default_storage.exists(get_file_name(UPLOAD_ID, "small"))


def test_attached_upload_is_kept(db, time_machine):
    business = BusinessFactory(cover=UploadFactory())
    time_machine.move_to(timezone.now() + timedelta(days=31))

    delete_abandoned_uploads()

    assert Upload.objects.filter(id=business.cover_id).exists()
