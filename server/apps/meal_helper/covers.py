"""A cover is an order that gives every person in the party one serving, with no redundant unit."""

import heapq
from collections import defaultdict
from collections.abc import Iterable
from math import ceil

from apps.meal_helper.meals import Meal, MealOption


def get_cover_quantity(option: MealOption, party_size: int) -> int:
    return ceil(party_size / option.serving_count)


def find_cheapest_covers(options: Iterable[MealOption], party_size: int, count: int) -> list[Meal]:
    """Return the `count` cheapest covers, cheapest first. A cover may mix options.

    This is an unbounded knapsack over the number of people served. Options are added in descending
    serving count, so each cover is built once and none of its units is redundant.
    """
    options_by_serving_count: dict[int, list[MealOption]] = defaultdict(list)
    for option in options:
        options_by_serving_count[min(option.serving_count, party_size)].append(option)

    meals_by_served_count: list[list[Meal]] = [[Meal()], *([] for _ in range(party_size))]
    for serving_count, group in sorted(options_by_serving_count.items(), reverse=True):
        for option in heapq.nsmallest(count, group, key=lambda option: option.price_kurus):
            for served_count in range(party_size):
                next_count = min(served_count + serving_count, party_size)
                extended = [
                    meal.add_option(option, 1) for meal in meals_by_served_count[served_count]
                ]
                meals_by_served_count[next_count] = heapq.nsmallest(
                    count,
                    meals_by_served_count[next_count] + extended,
                    key=lambda meal: meal.total_kurus,
                )
    return meals_by_served_count[party_size]


def find_lowest_total(options: Iterable[MealOption], party_size: int) -> int | None:
    covers = find_cheapest_covers(options, party_size, count=1)
    return covers[0].total_kurus if covers else None
