from collections.abc import Sequence
from typing import TypedDict, Unpack

from django.db import transaction

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.common.client_ids import claim_id
from apps.common.opening_hours import OpeningHours
from apps.common.text import get_sort_key
from apps.common.versions import advance_version
from apps.places.models import Place, PlacePhoto
from apps.search_index.documents import DocumentType, SearchDocument
from apps.search_index.services import index_documents, remove_documents
from apps.uploads.services import check_attachable_uploads

KIND_KEYWORDS = {"museum": "müze museum", "park": "park bahçe", "historic": "tarihi historic"}


class PlaceContent(TypedDict):
    name: str
    kind: str
    description: str
    visit_info: str
    district: str
    address: str
    lat: float
    lng: float
    opening_hours: OpeningHours


@transaction.atomic
def create_place(
    *,
    editor: User,
    photo_ids: Sequence[str] = (),
    place_id: str | None = None,
    **content: Unpack[PlaceContent],
) -> Place:
    place = Place.objects.create(id=claim_id(Place, place_id), **content)
    _save_place(place, editor, photo_ids, content)
    _record_decision(place, editor, "place_created")
    return place


@transaction.atomic
def update_place(
    *,
    editor: User,
    place: Place,
    base_version: int,
    photo_ids: Sequence[str],
    **content: Unpack[PlaceContent],
) -> Place:
    advance_version(place, base_version)
    _save_place(place, editor, photo_ids, content)
    _record_decision(place, editor, "place_updated")
    return place


@transaction.atomic
def delete_place(*, editor: User, place: Place) -> None:
    _record_decision(place, editor, "place_deleted")
    remove_documents(DocumentType.PLACE, [place.id])
    place.delete()


def build_search_document(place: Place) -> SearchDocument:
    return SearchDocument(
        type=DocumentType.PLACE,
        id=place.id,
        title=place.name,
        keywords=f"{KIND_KEYWORDS[place.kind]} {place.district}",
    )


def _save_place(
    place: Place, editor: User, photo_ids: Sequence[str], content: PlaceContent
) -> None:
    attached_ids = place.photos.values_list("upload_id", flat=True)
    check_attachable_uploads(user=editor, upload_ids=photo_ids, attached_ids=attached_ids)
    for field_name, value in content.items():
        setattr(place, field_name, value)
    place.sort_key = get_sort_key(place.name)
    place.cover_id = photo_ids[0] if photo_ids else None
    # The rating columns are excluded because reviews write them concurrently.
    place.save(update_fields=[*content, "sort_key", "cover"])
    place.photos.all().delete()
    PlacePhoto.objects.bulk_create(
        PlacePhoto(place=place, upload_id=photo_id, position=position)
        for position, photo_id in enumerate(dict.fromkeys(photo_ids))
    )
    index_documents([build_search_document(place)])


def _record_decision(place: Place, editor: User, action: str) -> None:
    record_decision(editor=editor, action=action, subject_id=place.id, subject_label=place.name)
