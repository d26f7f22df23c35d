from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.businesses.api import BusinessView
from apps.common.models import VersionedModel
from apps.common.requests import validate_body
from apps.common.responses import Created, NoContent, Ok
from apps.menus import serializers
from apps.menus.schemas import EditorMenu, PublicMenu, SavedMenuEntry
from apps.menus.selectors.editor_menu import build_editor_menu, get_item
from apps.menus.selectors.public_menu import build_menu_preview
from apps.menus.services import combos, items, sections
from apps.menus.services.settings import set_meal_helper
from apps.uploads.services import check_attachable_uploads


class EditorMenuView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[EditorMenu]:
        return Ok(build_editor_menu(self.business))


class MenuPreviewView(BusinessView):
    """The diner's menu, also while the business is not listed."""

    def get(self, request: Request, business_id: str) -> Ok[PublicMenu]:
        return Ok(build_menu_preview(self.business))


class MealHelperSwitchView(BusinessView):
    @extend_schema(request=serializers.MealHelperSwitchSerializer)
    def put(self, request: Request, business_id: str) -> NoContent:
        body = validate_body(request, serializers.MealHelperSwitchSerializer)
        set_meal_helper(business=self.business, **body)
        return NoContent()


class SectionListView(BusinessView):
    @extend_schema(request=serializers.CreateMenuSectionSerializer)
    def post(self, request: Request, business_id: str) -> Created[SavedMenuEntry]:
        body = validate_body(request, serializers.CreateMenuSectionSerializer)
        section_id = body.pop("id", None)
        section = sections.create_section(business=self.business, section_id=section_id, **body)
        return Created(_build_saved_entry(section))


class SectionView(BusinessView):
    @extend_schema(request=serializers.UpdateMenuSectionSerializer)
    def put(self, request: Request, business_id: str, section_id: str) -> Ok[SavedMenuEntry]:
        body = validate_body(request, serializers.UpdateMenuSectionSerializer)
        section = sections.update_section(business=self.business, section_id=section_id, **body)
        return Ok(_build_saved_entry(section))

    def delete(self, request: Request, business_id: str, section_id: str) -> NoContent:
        sections.delete_section(business=self.business, section_id=section_id)
        return NoContent()


class SectionOrderView(BusinessView):
    @extend_schema(request=serializers.MenuOrderSerializer)
    def put(self, request: Request, business_id: str) -> NoContent:
        body = validate_body(request, serializers.MenuOrderSerializer)
        sections.reorder_sections(business=self.business, **body)
        return NoContent()


class ItemListView(BusinessView):
    @extend_schema(request=serializers.CreateMenuItemSerializer)
    def post(self, request: Request, business_id: str) -> Created[SavedMenuEntry]:
        body = validate_body(request, serializers.CreateMenuItemSerializer)
        check_attachable_uploads(user=self.user, upload_ids=[body["photo_id"]])
        item_id = body.pop("id", None)
        item = items.create_item(
            business=self.business, item_id=item_id, values=_build_item_input(body)
        )
        return Created(_build_saved_entry(item))


class ItemView(BusinessView):
    @extend_schema(request=serializers.UpdateMenuItemSerializer)
    def put(self, request: Request, business_id: str, item_id: str) -> Ok[SavedMenuEntry]:
        body = validate_body(request, serializers.UpdateMenuItemSerializer)
        base_version = body.pop("base_version")
        attached_ids = [get_item(self.business, item_id).photo_id]
        check_attachable_uploads(
            user=self.user, upload_ids=[body["photo_id"]], attached_ids=attached_ids
        )
        item = items.update_item(
            business=self.business,
            item_id=item_id,
            base_version=base_version,
            values=_build_item_input(body),
        )
        return Ok(_build_saved_entry(item))

    def delete(self, request: Request, business_id: str, item_id: str) -> NoContent:
        items.delete_item(business=self.business, item_id=item_id)
        return NoContent()


class ItemOrderView(BusinessView):
    @extend_schema(request=serializers.MenuOrderSerializer)
    def put(self, request: Request, business_id: str, section_id: str) -> NoContent:
        body = validate_body(request, serializers.MenuOrderSerializer)
        items.reorder_items(business=self.business, section_id=section_id, **body)
        return NoContent()


class SoldOutView(BusinessView):
    @extend_schema(request=serializers.SoldOutSerializer)
    def put(self, request: Request, business_id: str, size_id: str) -> NoContent:
        body = validate_body(request, serializers.SoldOutSerializer)
        items.set_size_sold_out(business=self.business, size_id=size_id, **body)
        return NoContent()


class ComboListView(BusinessView):
    @extend_schema(request=serializers.CreateComboSerializer)
    def post(self, request: Request, business_id: str) -> Created[SavedMenuEntry]:
        body = validate_body(request, serializers.CreateComboSerializer)
        combo = combos.create_combo(
            business=self.business, combo_id=body.get("id"), values=_build_combo_input(body)
        )
        return Created(_build_saved_entry(combo))


class ComboView(BusinessView):
    @extend_schema(request=serializers.UpdateComboSerializer)
    def put(self, request: Request, business_id: str, combo_id: str) -> Ok[SavedMenuEntry]:
        body = validate_body(request, serializers.UpdateComboSerializer)
        combo = combos.update_combo(
            business=self.business,
            combo_id=combo_id,
            base_version=body["base_version"],
            values=_build_combo_input(body),
        )
        return Ok(_build_saved_entry(combo))

    def delete(self, request: Request, business_id: str, combo_id: str) -> NoContent:
        combos.delete_combo(business=self.business, combo_id=combo_id)
        return NoContent()


def _build_saved_entry(row: VersionedModel) -> SavedMenuEntry:
    return {"id": row.id, "version": row.version}


def _build_item_input(body: dict[str, Any]) -> items.ItemInput:
    fields = {name: value for name, value in body.items() if name != "sizes"}
    return items.ItemInput(**fields, sizes=[items.SizeInput(**size) for size in body["sizes"]])


def _build_combo_input(body: dict[str, Any]) -> combos.ComboInput:
    return combos.ComboInput(
        name=body["name"],
        price_kurus=body["price_kurus"],
        serving_count=body["serving_count"],
        quantities_by_size_id={line["size_id"]: line["quantity"] for line in body["lines"]},
    )
