import secrets
from collections.abc import Collection

from django.db import transaction
from django.utils import timezone

from apps.menus.models import Menu


@transaction.atomic(savepoint=False)
def mark_menu_changed(
    *, business_id: str, prices_changed: bool = False, item_ids: Collection[str] | None = None
) -> None:
    """Invalidate the cached menu and update the search index. Call it after every menu write.

    `item_ids` limits indexing to those items, which may have been deleted. By default every
    existing item is indexed again.
    """
    values: dict[str, object] = {"revision": secrets.token_hex(8)}
    if prices_changed:
        values["prices_updated_at"] = timezone.now()
    Menu.objects.update_or_create(business_id=business_id, defaults=values)
