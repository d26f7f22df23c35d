from collections.abc import Iterable
from datetime import timedelta
from functools import partial
from typing import IO

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.client_ids import IdConflictError
from apps.common.codes import generate_id
from apps.common.errors import ApiError
from apps.uploads.encoding import SIZES, encode_image_sizes
from apps.uploads.models import Upload
from apps.uploads.selectors import get_file_name

# A queued write may reach the server long after its photo did.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=30)


def create_upload(*, owner: User, file: IO[bytes], upload_id: str | None = None) -> Upload:
    """Store `file`. Sending an `upload_id` again returns the first upload unchanged."""
    upload_id = upload_id or generate_id()
    if not Upload.objects.filter(id=upload_id).exists():
        for size_name, content in encode_image_sizes(file).items():
            default_storage.save(get_file_name(upload_id, size_name), ContentFile(content))
    upload, _ = Upload.objects.get_or_create(id=upload_id, defaults={"owner": owner})
    if upload.owner_id != owner.id:
        raise IdConflictError
    return upload


def check_attachable_uploads(
    *, user: User, upload_ids: Iterable[str | None], attached_ids: Iterable[str | None] = ()
) -> None:
    """Raise unless `user` uploaded each of `upload_ids` that is not among `attached_ids`."""
    new_ids = set(upload_ids) - set(attached_ids) - {None}
    if new_ids and Upload.objects.filter(id__in=new_ids, owner=user).count() != len(new_ids):
        raise ApiError(400, "upload_not_found", "An upload ID is unknown or another member's.")


def delete_unattached_uploads(uploads: QuerySet[Upload]) -> None:
    """Delete those of `uploads` that no row refers to, and their files after the commit."""
    if not uploads.exists():
        return
    for relation in Upload._meta.get_fields(include_hidden=True):
        if relation.auto_created and (relation.one_to_many or relation.one_to_one):
            field = relation.remote_field
            references = field.model._base_manager.filter(**{field.name: OuterRef("id")})  # type: ignore[union-attr]
            uploads = uploads.exclude(Exists(references))
    for upload_id in list(uploads.values_list("id", flat=True)):
        deleted_count, _ = uploads.filter(id=upload_id).delete()
        if deleted_count:
            transaction.on_commit(partial(_delete_files, upload_id))


def delete_abandoned_uploads() -> None:
    expiry_time = timezone.now() - UNATTACHED_UPLOAD_LIFETIME
    delete_unattached_uploads(Upload.objects.filter(created_at__lte=expiry_time))


def _delete_files(upload_id: str) -> None:
    for size_name in SIZES:
        default_storage.delete(get_file_name(upload_id, size_name))
