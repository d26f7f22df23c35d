from django.shortcuts import get_object_or_404

from apps.businesses.models import Business
from apps.menus.models import Combo, Menu, MenuItem, MenuSection, MenuSize, Repricing
from apps.menus.schemas import EditorMenu, RepricingSummary
from apps.menus.selectors.content import build_full_menu_content


def build_editor_menu(business: Business) -> EditorMenu:
    menu = Menu.objects.filter(business=business).first()
    repricing = find_undoable_repricing(business.id)
    return {
        **build_full_menu_content(business.id),
        "meal_helper_on": business.meal_helper_on,
        "prices_updated_at": menu.prices_updated_at if menu else None,
        "undoable_repricing": build_repricing_summary(repricing) if repricing else None,
    }


def get_menu_revision(business_id: str) -> str:
    revisions = Menu.objects.filter(business_id=business_id).values_list("revision", flat=True)
    return revisions.first() or ""


def find_undoable_repricing(business_id: str) -> Repricing | None:
    """Only the latest repricing can be undone."""
    repricing = Repricing.objects.filter(business_id=business_id).order_by("-created_at").first()
    return repricing if repricing and repricing.undone_at is None else None


def build_repricing_summary(repricing: Repricing) -> RepricingSummary:
    return {
        "id": repricing.id,
        "percent": repricing.percent,
        "change_count": len(repricing.changes),
        "created_at": repricing.created_at,
    }


def get_section(business: Business, section_id: str) -> MenuSection:
    return get_object_or_404(MenuSection, business=business, id=section_id)


def get_item(business: Business, item_id: str) -> MenuItem:
    return get_object_or_404(MenuItem, business=business, id=item_id)


def get_size(business: Business, size_id: str) -> MenuSize:
    return get_object_or_404(MenuSize, item__business=business, id=size_id)


def get_combo(business: Business, combo_id: str) -> Combo:
    return get_object_or_404(Combo, business=business, id=combo_id)
