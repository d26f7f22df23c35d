import pytest

from apps.meal_helper.meals import MealRequest
from apps.meal_helper.selectors import build_meal_suggestions
from apps.meal_helper.tests.menu_builders import build_combo, build_item, build_menu, build_size


def get_orders(result):
    return [
        {line["name"]: line["quantity"] for line in suggestion["lines"]}
        for suggestion in result["suggestions"]
    ]


def test_budget_is_for_the_whole_party():
    toast = build_size(25000)
    menu = build_menu(
        main=[build_item("Toast", toast)], combos=[build_combo("Lunch set", 20000, toast)]
    )

    result = build_meal_suggestions(menu, MealRequest(budget_kurus=50000, party_size=3))

    assert result["outcome"] == "budget_too_low"
    assert result["lowest_budget_kurus"] == 60000


def test_best_match_is_a_main_with_a_drink_and_a_dessert():
    menu = build_menu(
        main=[build_item("Toast", build_size(9000))],
        drink=[build_item("Tea", build_size(2000))],
        dessert=[build_item("Cake", build_size(8000, serving_count=2))],
    )

    result = build_meal_suggestions(menu, MealRequest(budget_kurus=40000, party_size=2))

    assert get_orders(result)[0] == {"Toast": 2, "Tea": 2, "Cake": 1}


def test_every_suggestion_has_food_where_food_fits():
    menu = build_menu(
        snack=[build_item("Simit", build_size(5000))],
        drink=[build_item(name, build_size(1000)) for name in ("Tea", "Ayran", "Water")],
    )

    result = build_meal_suggestions(menu, MealRequest(budget_kurus=5000, party_size=1))

    assert get_orders(result) == [{"Simit": 1}]


def test_drinks_only_result_names_the_budget_for_food():
    menu = build_menu(
        snack=[build_item("Simit", build_size(5000))], drink=[build_item("Tea", build_size(1000))]
    )

    result = build_meal_suggestions(menu, MealRequest(budget_kurus=3000, party_size=2))

    assert result["outcome"] == "drinks_only"
    assert result["lowest_food_budget_kurus"] == 10000


def test_a_tray_and_a_single_portion_serve_five():
    menu = build_menu(
        main=[
            build_item("Tray", build_size(30000, serving_count=4)),
            build_item("Plate", build_size(10000)),
        ]
    )

    result = build_meal_suggestions(menu, MealRequest(budget_kurus=40000, party_size=5))

    assert get_orders(result) == [{"Tray": 1, "Plate": 1}]


def test_undeclared_allergens_fail_an_exclusion():
    menu = build_menu(main=[build_item("Toast", build_size(9000, allergens=None))])
    request = MealRequest(50000, 1, excluded_allergens=frozenset({"fish"}))

    assert build_meal_suggestions(menu, request)["outcome"] == "everything_excluded"


def test_vegan_items_satisfy_a_vegetarian_diet():
    menu = build_menu(
        main=[
            build_item("Köfte", build_size(9000)),
            build_item("Falafel", build_size(9000), tags=["vegan"]),
        ]
    )

    result = build_meal_suggestions(menu, MealRequest(50000, 1, diets=frozenset({"vegetarian"})))

    assert get_orders(result) == [{"Falafel": 1}]


def test_pork_free_diet_omits_pork():
    menu = build_menu(main=[build_item("Bacon roll", build_size(9000), contains_pork=True)])

    result = build_meal_suggestions(menu, MealRequest(50000, 1, diets=frozenset({"pork_free"})))

    assert result["suggestions"] == []


def test_interest_selects_the_matching_drink():
    menu = build_menu(
        main=[build_item("Toast", build_size(9000))],
        drink=[build_item("Tea", build_size(3000)), build_item("Türk kahvesi", build_size(3000))],
    )

    result = build_meal_suggestions(menu, MealRequest(50000, 1, interests=frozenset({"coffee"})))

    assert get_orders(result)[0] == {"Toast": 1, "Türk kahvesi": 1}


def test_matching_interest_is_a_reason():
    menu = build_menu(drink=[build_item("Türk kahvesi", build_size(3000))])

    result = build_meal_suggestions(menu, MealRequest(50000, 1, interests=frozenset({"coffee"})))

    assert {"code": "matches_interest", "interest": "coffee"} in result["suggestions"][0]["reasons"]


def test_sweet_craving_leads_with_a_dessert():
    menu = build_menu(
        main=[build_item("Toast", build_size(9000))], dessert=[build_item("Cake", build_size(8000))]
    )

    result = build_meal_suggestions(menu, MealRequest(50000, 1, craving="sweet"))

    assert get_orders(result)[0] == {"Cake": 1}


def test_house_combo_reports_its_savings_for_the_party():
    simit, tea = build_size(5000), build_size(3000)
    menu = build_menu(
        main=[build_item("Toast", build_size(9000))],
        snack=[build_item("Simit", simit)],
        drink=[build_item("Tea", tea)],
        combos=[build_combo("Simit set", 6000, simit, tea)],
    )

    suggestions = build_meal_suggestions(menu, MealRequest(50000, 2))["suggestions"]

    assert [entry["kind"] for entry in suggestions] == ["best_match", "low_price", "house_combo"]
    assert {"code": "combo_savings", "amount_kurus": 4000} in suggestions[2]["reasons"]


def test_sections_without_a_course_are_not_suggested():
    menu = build_menu(other=[build_item("Ketchup", build_size(500))])

    assert build_meal_suggestions(menu, MealRequest(50000, 1))["outcome"] == "menu_empty"


@pytest.mark.parametrize("name", ["Ekstra reçel", "İlave peynir", "Ekmek"])
def test_add_on_is_not_a_meal(name):
    menu = build_menu(
        main=[build_item("Menemen", build_size(18000)), build_item(name, build_size(1500))]
    )

    assert get_orders(build_meal_suggestions(menu, MealRequest(50000, 1))) == [{"Menemen": 1}]


def test_low_price_suggestion_follows_the_craving():
    menu = build_menu(
        snack=[build_item("Simit", build_size(3000))],
        dessert=[build_item("Künefe", build_size(22000)), build_item("Sütlaç", build_size(13000))],
    )

    result = build_meal_suggestions(menu, MealRequest(50000, 1, craving="sweet"))

    assert get_orders(result)[1] == {"Sütlaç": 1}


@pytest.mark.parametrize(("main", "expected_drink"), [("Adana", "Ayran"), ("Menemen", "Çay")])
def test_drink_suits_the_main(main, expected_drink):
    menu = build_menu(
        main=[build_item(main, build_size(30000))],
        drink=[build_item(name, build_size(4000)) for name in ("Çay", "Ayran")],
    )

    result = build_meal_suggestions(menu, MealRequest(50000, 1))

    assert get_orders(result)[0] == {main: 1, expected_drink: 1}


def test_low_price_suggestion_is_another_dish_than_the_best_match():
    menu = build_menu(
        main=[build_item("Köfte", build_size(38000))],
        snack=[build_item("Çörek", build_size(4000))],
        drink=[build_item("Ayran", build_size(2000))],
    )

    assert get_orders(build_meal_suggestions(menu, MealRequest(50000, 1)))[1] == {"Çörek": 1}
