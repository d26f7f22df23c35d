from datetime import timedelta

import pytest
from django.utils import timezone

from apps.search_index.documents import DocumentType, ProductVariant, SearchDocument
from apps.search_index.selectors import MAX_COUNT, SearchRequest, search_documents
from apps.search_index.services import (
    index_documents,
    remove_documents,
    remove_expired_documents,
)

pytestmark = pytest.mark.django_db


def build_venue(title, **fields):
    return SearchDocument(type=DocumentType.VENUE, id=title, title=title, **fields)


def build_product(product_id, *variants, business_id="Lale"):
    return SearchDocument(
        type=DocumentType.PRODUCT,
        id=product_id,
        title="Mercimek Çorbası",
        business_id=business_id,
        variants=[ProductVariant(*variant) for variant in variants],
    )


def search_page(query, document_type=DocumentType.VENUE, **options):
    return search_documents(query, [SearchRequest(types=[document_type], **options)]).pages[0]


def search_ids(query, document_type=DocumentType.VENUE, **options):
    return [entry.target_id for entry in search_page(query, document_type, **options).entries]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("izmir", "İzmir"),
        ("isik", "Işık"),
        ("ciborek", "ÇİBÖREK"),
        ("sis kagit", "Kağıt Şiş"),
        ("kö ka", "Köprübaşı Kahve"),
    ],
)
def test_matches_folded_prefixes_in_any_order(query, title):
    index_documents([build_venue(title), build_venue("Lale")])

    assert search_ids(query) == [title]


@pytest.mark.parametrize("query", ["", "  ", "%", "lale kahve"])
def test_returns_nothing_unless_every_word_matches(query):
    index_documents([build_venue("Lale"), build_venue("Kahve")])

    assert search_ids(query) == []


@pytest.mark.parametrize("query", ["cibrek", "ciborrek", "cibroek", "ciborak", "siborek"])
def test_retries_with_one_typo(query):
    index_documents([build_venue("Çibörek")])

    assert search_ids(query) == ["Çibörek"]


def test_does_not_allow_two_typos():
    index_documents([build_venue("Çibörek Salonu")])

    assert search_ids("cibrek salunu") == []


def test_exact_match_of_another_type_prevents_typo_correction():
    index_documents([build_venue("Lale"), build_venue("Corda"), build_product("soup", (100, []))])

    assert search_ids("corba") == []


def test_orders_titles_in_turkish():
    titles = ["Cam Evi", "Çay Evi", "Dere Evi", "Irmak Evi", "İnci Evi"]
    index_documents([build_venue(title) for title in reversed(titles)])

    assert search_ids("evi") == titles


def test_title_match_ranks_before_keyword_match():
    index_documents([build_venue("Ada", keywords="kahve"), build_venue("Zeytin Kahve")])

    assert search_ids("kahve") == ["Zeytin Kahve", "Ada"]


def test_reindexing_replaces_the_previous_words():
    index_documents([build_venue("Lale")])
    search_ids("lale")

    index_documents([SearchDocument(type=DocumentType.VENUE, id="Lale", title="Papatya")])

    assert (search_ids("lale"), search_ids("papatya")) == ([], ["Lale"])


def test_removing_a_venue_hides_its_products():
    index_documents([build_venue("Lale"), build_product("soup", (100, []))])
    assert search_ids("corba", DocumentType.PRODUCT) == ["soup"]

    remove_documents(DocumentType.VENUE, ["Lale"])

    assert search_ids("corba", DocumentType.PRODUCT) == []


def test_document_matches_only_inside_its_visibility_period(time_machine):
    now = timezone.now()
    period = {"visible_from": now + timedelta(days=1), "visible_until": now + timedelta(days=2)}
    index_documents([build_venue("Lale", **period)])

    match_counts = []
    for hour_count in (0, 36, 48):
        time_machine.move_to(now + timedelta(hours=hour_count, seconds=1))
        match_counts.append(search_page("lale").count)

    assert match_counts == [0, 1, 0]


def test_removing_expired_documents_keeps_current_ones():
    index_documents([build_venue("Eski Ev", visible_until=timezone.now()), build_venue("Yeni Ev")])

    remove_expired_documents()

    assert search_ids("ev") == ["Yeni Ev"]


def test_price_order_uses_the_cheapest_size_without_excluded_allergens():
    index_documents(
        [
            build_venue("Lale"),
            build_product("two-sizes", (100, ["gluten"]), (300, [])),
            build_product("one-size", (200, ["milk"])),
            build_product("undeclared", (50, None)),
        ]
    )

    page = search_page(
        "corba", DocumentType.PRODUCT, order="price", excluded_allergens=frozenset(["gluten"])
    )

    assert [(entry.target_id, entry.price_kurus) for entry in page.entries] == [
        ("one-size", 200),
        ("two-sizes", 300),
    ]


def test_distance_order_puts_the_nearest_venue_first():
    index_documents(
        [
            build_venue("Far", lat=39.9, lng=30.5),
            build_venue("Near", lat=39.78, lng=30.52),
            build_product("far", (100, []), business_id="Far"),
            build_product("near", (200, []), business_id="Near"),
        ]
    )

    ids = search_ids("corba", DocumentType.PRODUCT, order="distance", origin=(39.77, 30.52))

    assert ids == ["near", "far"]


@pytest.fixture
def soup_ids():
    """More products than MAX_COUNT, one per venue, from south to north."""
    ids = [f"soup-{number}" for number in range(MAX_COUNT + 30)]
    for number, soup_id in enumerate(ids):
        venue = build_venue(f"Kafe {number}", lat=39 + number / 1000, lng=30.5)
        index_documents([venue, build_product(soup_id, (1000 - number, []), business_id=venue.id)])
    return ids


def search_from_south(**options):
    return search_ids("corba", DocumentType.PRODUCT, order="distance", origin=(38, 30.5), **options)


@pytest.mark.parametrize("offset", [0, 20, 120])
def test_distance_order_of_a_common_product_continues_across_pages(soup_ids, offset):
    assert search_from_south(offset=offset) == soup_ids[offset : offset + 20]


def test_distance_order_of_a_common_product_follows_a_moved_venue(soup_ids):
    search_from_south()

    index_documents([build_venue("Kafe 50", lat=38.5, lng=30.5)])

    assert search_from_south(limit=2) == [soup_ids[50], soup_ids[0]]


def test_distance_order_of_a_common_product_omits_other_businesses(soup_ids):
    business_ids = frozenset(f"Kafe {number}" for number in range(1, len(soup_ids)))

    assert search_from_south(business_ids=business_ids, limit=1) == [soup_ids[1]]


@pytest.mark.parametrize("order", ["relevance", "price", "distance"])
@pytest.mark.parametrize(("business_ids", "expected_ids"), [([], []), (["Gül"], ["second"])])
def test_business_ids_limit_the_products(order, business_ids, expected_ids):
    index_documents(
        [
            build_venue("Lale"),
            build_venue("Gül"),
            build_product("first", (100, []), business_id="Lale"),
            build_product("second", (200, []), business_id="Gül"),
        ]
    )
    options = {"order": order, "origin": (39.77, 30.52), "business_ids": frozenset(business_ids)}

    assert search_ids("corba", DocumentType.PRODUCT, **options) == expected_ids


def test_count_is_capped_and_paging_continues_past_the_cap():
    index_documents([build_venue(f"Kafe {number:03}") for number in range(130)])

    page = search_page("kafe", offset=120)

    assert (page.count, len(page.entries), page.has_more) == (100, 10, False)


def test_unchanged_index_costs_one_query(django_assert_num_queries):
    index_documents([build_venue("Lale")])
    search_ids("lale")

    with django_assert_num_queries(1):
        search_ids("lale")
