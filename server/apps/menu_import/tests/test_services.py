import pytest

from apps.businesses.indexing import update_search_index
from apps.businesses.models import BusinessCategory
from apps.businesses.tests.factories import BusinessFactory
from apps.common.bulk_writes import BATCH_SIZE
from apps.menu_import.previews import count_rows
from apps.menu_import.section_settings import SectionSettings, suggest_section_settings
from apps.menu_import.services import apply_import, read_menu_layout
from apps.menus.choices import Course, MenuKind
from apps.menus.models import Menu, MenuItem, MenuSection, MenuSize
from apps.search_index.models import IndexedDocument
from apps.spreadsheets.tables import InvalidRowsError

pytestmark = pytest.mark.django_db

HEADER = "section,name,size,price,allergens"


def import_lines(business, *lines, **options):
    layout = read_menu_layout("\n".join(lines).encode())
    return apply_import(business=business, layout=layout, **options)


@pytest.fixture
def business():
    business = BusinessFactory(category=BusinessCategory.CAFE)
    import_lines(business, HEADER, "Kahveler,Latte,Büyük,55,süt")
    return business


def test_reimport_updates_the_size_in_place(business):
    size_id = MenuSize.objects.get().id

    import_lines(business, HEADER, "KAHVELER,latte,BUYUK,60,süt")

    assert list(MenuSize.objects.values_list("id", "price_kurus")) == [(size_id, 6000)]


def test_reimport_advances_the_item_version(business):
    version = MenuItem.objects.get().version

    import_lines(business, HEADER, "Kahveler,Latte,Büyük,60,", "Kahveler,Latte,Küçük,40,")

    assert MenuItem.objects.get().version == version + 1


def test_import_larger_than_one_batch_indexes_every_item(business):
    lines = [f"Çaylar,Çay {number},,20," for number in range(BATCH_SIZE + 1)]

    import_lines(business, HEADER, *lines)

    documents = IndexedDocument.objects.filter(title_words__startswith="cay", is_removed=False)
    assert documents.count() == BATCH_SIZE + 1


def test_unchanged_import_keeps_the_menu_revision(business):
    revision = Menu.objects.get().revision

    import_lines(business, HEADER, "Kahveler,Latte,Büyük,55,süt")

    assert Menu.objects.get().revision == revision


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["section,name,size,price", "Kahveler,Latte,Büyük,60"], id="absent column"),
        pytest.param([HEADER, "Kahveler,Latte,Büyük,60,"], id="empty cell"),
    ],
)
def test_reimport_never_clears_allergens(business, lines):
    import_lines(business, *lines)

    assert MenuSize.objects.get().allergens == ["milk"]


def test_price_list_without_sections_or_sizes_updates_the_stored_item(business):
    import_lines(business, "Ürün;Fiyat", "Latte;70")

    assert MenuSize.objects.get().price_kurus == 7000


def test_row_without_a_size_is_refused_for_an_item_with_several(business):
    import_lines(business, HEADER, "Kahveler,Latte,Küçük,40,süt")

    with pytest.raises(InvalidRowsError, match="several sizes"):
        import_lines(business, "Ürün;Fiyat", "Latte;70")


def test_repeated_row_without_a_size_adds_no_size(business):
    import_lines(business, "Ürün;Fiyat", "Latte;70", "Latte;70")

    assert list(MenuSize.objects.values_list("label", "price_kurus")) == [("Büyük", 7000)]


def test_conflicting_rows_without_a_size_are_refused(business):
    with pytest.raises(InvalidRowsError, match="repeats line 2"):
        import_lines(business, "Ürün;Fiyat", "Latte;70", "Latte;80")


def test_row_without_a_size_after_the_stored_size_adds_a_size(business):
    import_lines(business, HEADER, "Kahveler,Latte,Büyük,55,", "Kahveler,Latte,,40,")

    assert set(MenuSize.objects.values_list("label", flat=True)) == {"Büyük", ""}


def test_new_items_follow_the_stored_ones(business):
    import_lines(business, HEADER, "Kahveler,Americano,,45,yok")

    names = MenuItem.objects.order_by("position").values_list("name", flat=True)
    assert list(names) == ["Latte", "Americano"]


def test_one_invalid_row_cancels_the_valid_ones(business):
    with pytest.raises(InvalidRowsError):
        import_lines(business, HEADER, "Kahveler,Latte,Büyük,60,süt", "Kahveler,Mocha,,?,süt")

    assert MenuSize.objects.get().price_kurus == 5500


def test_identical_rows_count_once(business):
    plan = import_lines(business, HEADER, "Çaylar,Çay,,20,yok", "Çaylar,Çay,,20,yok")

    assert count_rows(plan)["new"] == 1


def test_does_not_touch_another_business(business):
    import_lines(BusinessFactory(), HEADER, "Kahveler,Latte,Büyük,99,süt")

    assert MenuSize.objects.get(item__business=business).price_kurus == 5500


def test_confirmed_course_replaces_the_stored_one(business):
    settings = SectionSettings(MenuKind.PRODUCT, Course.DESSERT, is_alcoholic=False)

    import_lines(
        business,
        HEADER,
        "Kahveler,Latte,Büyük,55,",
        settings_by_section_name={"Kahveler": settings},
    )

    assert MenuSection.objects.get().course == Course.DESSERT


def test_confirmed_kind_reaches_the_search_results(business, guest_client):
    update_search_index(business)
    query = {"q": "latte", "tab": "products"}
    guest_client.get("/api/v1/search", query)
    settings = SectionSettings(MenuKind.CATALOG, Course.OTHER, is_alcoholic=False)

    import_lines(
        business, "Ürün;Fiyat", "Latte;55", settings_by_section_name={"Kahveler": settings}
    )

    [page] = guest_client.get("/api/v1/search", query).json()["pages"]
    assert page["results"][0]["summary"]["kind"] == "catalog"


def test_alcoholic_section_flags_items_unless_their_row_says_no(business):
    import_lines(business, "Bölüm,Ürün,Fiyat,Alkol", "Biralar,Fıçı,150,", "Biralar,Malt,90,hayır")

    flagged_items = MenuItem.objects.filter(contains_alcohol=True)
    assert [item.name for item in flagged_items] == ["Fıçı"]


@pytest.mark.parametrize(
    ("name", "expected_course", "expected_is_alcoholic"),
    [
        ("Sıcak İçecekler", Course.DRINK, False),
        ("KAHVALTI", Course.MAIN, False),
        ("Tatlılarımız", Course.DESSERT, False),
        ("Şaraplar", Course.DRINK, True),
        ("Alkolsüz Kokteyller", Course.DRINK, False),
        ("İÇKİLER", Course.DRINK, True),
        ("Çin Mutfağı", Course.OTHER, False),
        ("Rakı Mezeleri", Course.SNACK, False),
        ("Kokteyller", Course.DRINK, True),
        ("Cin & Rom", Course.DRINK, True),
        ("Kahvaltı & Çay Saati", Course.MAIN, False),
        ("Kahvaltı İçecekleri", Course.DRINK, False),
        ("Fırın Yemekleri", Course.MAIN, False),
        ("Pasta & Pizza", Course.MAIN, False),
        ("Şefin Önerisi", Course.OTHER, False),
    ],
)
def test_suggests_section_settings(name, expected_course, expected_is_alcoholic):
    expected_settings = SectionSettings(MenuKind.PRODUCT, expected_course, expected_is_alcoholic)

    assert suggest_section_settings(name, BusinessCategory.RESTAURANT) == expected_settings


def test_new_drink_with_an_alcoholic_name_is_flagged(business):
    import_lines(business, HEADER, "İçecekler,Yeni Rakı,,320,", "İçecekler,Alkolsüz bira,,90,")

    assert [item.name for item in MenuItem.objects.filter(contains_alcohol=True)] == ["Yeni Rakı"]


def test_reimport_keeps_an_alcohol_flag_that_the_owner_cleared(business):
    import_lines(business, HEADER, "İçecekler,Root beer,,90,")
    MenuItem.objects.update(contains_alcohol=False)

    import_lines(business, HEADER, "İçecekler,Root beer,,95,")

    assert not MenuItem.objects.get(name="Root beer").contains_alcohol


@pytest.mark.parametrize("name_and_size", ["Izgara,4 Kişilik", "Izgara (4 kişilik),"])
def test_new_size_takes_its_serving_count_from_its_name(business, name_and_size):
    import_lines(business, HEADER, f"Kebaplar,{name_and_size},1900,")

    assert MenuSize.objects.get(price_kurus=190000).serving_count == 4
