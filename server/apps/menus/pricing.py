from decimal import ROUND_HALF_UP, Decimal

from apps.menus.models import MAX_PRICE_KURUS


def calculate_new_price(price_kurus: int, percent: Decimal, step_kurus: int) -> int:
    """Change `price_kurus` by `percent` and round it to the nearest multiple of `step_kurus`.

    The price stays unchanged if rounding would make it free or move it against `percent`.
    """
    exact_price = price_kurus * (100 + percent) / 100
    new_price = int((exact_price / step_kurus).to_integral_value(ROUND_HALF_UP)) * step_kurus
    if new_price == 0 or (new_price - price_kurus) * percent < 0:
        return price_kurus
    return min(new_price, MAX_PRICE_KURUS)
