"""Checks the helper on random menus against an oracle that shares no code with it."""

from dataclasses import dataclass, replace
from itertools import combinations_with_replacement

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from apps.meal_helper.meals import MealRequest
from apps.meal_helper.selectors import build_meal_suggestions
from apps.meal_helper.tests.menu_builders import build_combo, build_item, build_menu, build_size

seeded = settings(
    derandomize=True,
    max_examples=300,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)

allergen_sets = st.frozensets(st.sampled_from(["gluten", "milk", "tree_nuts"]), max_size=2)
prices = st.integers(1, 40).map(lambda price: price * 500)
serving_counts = st.sampled_from([1, 1, 1, 2, 3, 6])
rare_flags = st.sampled_from([False, False, False, False, True])
sizes = st.builds(
    build_size,
    prices,
    allergens=st.one_of(allergen_sets, allergen_sets, st.none()),
    serving_count=serving_counts,
    sold_out=rare_flags,
)
items = st.builds(
    lambda item_sizes, contains_alcohol: build_item(
        "Item", *item_sizes, contains_alcohol=contains_alcohol
    ),
    st.lists(sizes, min_size=1, max_size=2),
    rare_flags,
)
requests = st.builds(
    MealRequest,
    budget_kurus=st.integers(1, 120).map(lambda budget: budget * 500),
    party_size=st.integers(1, 4),
    excluded_allergens=allergen_sets,
    craving=st.sampled_from(["anything", "filling", "light", "sweet"]),
)


@st.composite
def generate_menu(draw, max_items):
    courses = ("main", "snack", "drink", "dessert")
    menu = build_menu(**{course: draw(st.lists(items, max_size=max_items)) for course in courses})
    menu_sizes = [size for _, _, size in list_sizes(menu)]
    for _ in range(draw(st.integers(0, 2)) if menu_sizes else 0):
        parts = draw(st.lists(st.sampled_from(menu_sizes), min_size=1, max_size=3))
        combo = build_combo("Combo", draw(prices), *parts, serving_count=draw(serving_counts))
        menu["combos"].append(combo)
    return menu


@dataclass(frozen=True)
class Offer:
    id: str
    price_kurus: int
    serving_count: int
    is_food: bool


def list_sizes(menu):
    return [
        (section, item, size)
        for section in menu["sections"]
        for item in section["items"]
        for size in item["sizes"]
    ]


def list_safe_offers(menu, request):
    excluded = request.excluded_allergens
    offers = {
        size["id"]: Offer(
            size["id"], size["price_kurus"], size["serving_count"], section["course"] != "drink"
        )
        for section, item, size in list_sizes(menu)
        if not size["sold_out"]
        and not item["contains_alcohol"]
        and not (excluded and (size["allergens"] is None or excluded & set(size["allergens"])))
    }
    for combo in menu["combos"]:
        parts = [offers.get(line["size_id"]) for line in combo["lines"]]
        if all(parts):
            is_food = any(part.is_food for part in parts)
            offers[combo["id"]] = Offer(
                combo["id"], combo["price_kurus"], combo["serving_count"], is_food
            )
    return offers


def list_order_totals(offers, party_size, *, is_food):
    """Brute force: the total of every order that serves the party and has no redundant unit."""
    candidates = [offer for offer in offers.values() if offer.is_food == is_food]
    totals = []
    for unit_count in range(1, party_size + 1):
        for order in combinations_with_replacement(candidates, unit_count):
            servings = [offer.serving_count for offer in order]
            if sum(servings) >= party_size > sum(servings) - min(servings):
                totals.append(sum(offer.price_kurus for offer in order))
    return totals


@seeded
@given(generate_menu(max_items=5), requests)
def test_no_suggestion_exceeds_the_budget(menu, request_values):
    offers = list_safe_offers(menu, request_values)

    for suggestion in build_meal_suggestions(menu, request_values)["suggestions"]:
        total = sum(
            offers[line["id"]].price_kurus * line["quantity"] for line in suggestion["lines"]
        )
        assert suggestion["total_kurus"] == total <= request_values.budget_kurus


@seeded
@given(generate_menu(max_items=5), requests)
def test_no_suggestion_has_an_excluded_undeclared_sold_out_or_alcoholic_size(menu, request_values):
    suggestions = build_meal_suggestions(menu, request_values)["suggestions"]

    suggested_ids = {line["id"] for suggestion in suggestions for line in suggestion["lines"]}
    assert suggested_ids <= list_safe_offers(menu, request_values).keys()


@seeded
@given(generate_menu(max_items=2), requests)
def test_lowest_budget_and_nothing_fits_agree_with_brute_force(menu, request_values):
    offers = list_safe_offers(menu, request_values)
    totals = [
        *list_order_totals(offers, request_values.party_size, is_food=True),
        *list_order_totals(offers, request_values.party_size, is_food=False),
    ]

    result = build_meal_suggestions(menu, request_values)

    assert result["lowest_budget_kurus"] == min(totals, default=None)
    assert bool(result["suggestions"]) == any(
        total <= request_values.budget_kurus for total in totals
    )


def count_fitting_food_orders(offers, request_values):
    food_totals = list_order_totals(offers, request_values.party_size, is_food=True)
    return sum(total <= request_values.budget_kurus for total in food_totals)


def list_suggested_orders(menu, request_values, offers):
    """Return each suggestion as a set of (offer, quantity) pairs."""
    return [
        frozenset((offers[line["id"]], line["quantity"]) for line in suggestion["lines"])
        for suggestion in build_meal_suggestions(menu, request_values)["suggestions"]
    ]


@seeded
@given(generate_menu(max_items=2), requests)
def test_three_distinct_meals_are_suggested_unless_fewer_fit(menu, request_values):
    offers = list_safe_offers(menu, request_values)
    fitting_count = count_fitting_food_orders(offers, request_values)

    orders = list_suggested_orders(menu, request_values, offers)

    assert min(fitting_count, 3) <= len(set(orders)) == len(orders) <= 3


@seeded
@given(generate_menu(max_items=2), requests)
def test_food_serves_the_whole_party_where_food_fits(menu, request_values):
    offers = list_safe_offers(menu, request_values)
    does_food_fit = count_fitting_food_orders(offers, request_values) > 0

    orders = list_suggested_orders(menu, request_values, offers)

    for order in orders if does_food_fit else []:
        servings = sum(offer.serving_count * count for offer, count in order if offer.is_food)
        assert servings >= request_values.party_size


@seeded
@given(generate_menu(max_items=5), requests)
def test_the_named_lowest_budget_yields_a_suggestion(menu, request_values):
    lowest_budget = build_meal_suggestions(menu, request_values)["lowest_budget_kurus"]

    retry = build_meal_suggestions(menu, replace(request_values, budget_kurus=lowest_budget or 1))

    assert bool(retry["suggestions"]) == (lowest_budget is not None)
