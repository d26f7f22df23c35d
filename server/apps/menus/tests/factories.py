import factory

from apps.businesses.tests.factories import BusinessFactory
from apps.common.codes import generate_code
from apps.menus.choices import Course
from apps.menus.models import TABLE_CODE_LENGTH, MenuItem, MenuSection, MenuSize, TableCode
from apps.menus.services.changes import mark_menu_changed
from apps.menus.services.combos import ComboInput, create_combo


class MenuSectionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MenuSection

    business = factory.SubFactory(BusinessFactory)
    name = factory.Sequence(lambda number: f"Section {number}")
    course = Course.MAIN


class MenuItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MenuItem

    business = factory.SubFactory(BusinessFactory)
    section = factory.SubFactory(MenuSectionFactory, business=factory.SelfAttribute("..business"))
    name = factory.Sequence(lambda number: f"Item {number}")


class MenuSizeFactory(factory.django.DjangoModelFactory):
    """Also marks the menu as changed, which puts the item in the search index."""

    class Meta:
        model = MenuSize
        skip_postgeneration_save = True

    item = factory.SubFactory(MenuItemFactory)
    label = factory.Sequence(lambda number: f"Size {number}")
    price_kurus = 4000
    allergens = factory.LazyFunction(list)

    @factory.post_generation
    def mark_changed(self, create, extracted, **kwargs):
        mark_menu_changed(business_id=self.item.business_id, item_ids=[self.item_id])


class TableCodeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = TableCode

    business = factory.SubFactory(BusinessFactory)
    code = factory.LazyFunction(lambda: generate_code(TABLE_CODE_LENGTH))
    table_label = factory.Sequence(lambda number: str(number + 1))


def create_combo_of(*sizes, name="Lunch set", price_kurus=7000, serving_count=1):
    values = ComboInput(
        name=name,
        price_kurus=price_kurus,
        serving_count=serving_count,
        quantities_by_size_id={size.id: 1 for size in sizes},
    )
    return create_combo(business=sizes[0].item.business, values=values)
