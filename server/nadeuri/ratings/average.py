from decimal import ROUND_HALF_UP, Decimal


def compute_average(star_sum: int, rating_count: int) -> float | None:
    """Return the mean rounded half up to one decimal, or None without ratings."""
    if rating_count == 0:
        return None
    return float((Decimal(star_sum) / rating_count).quantize(Decimal("0.1"), ROUND_HALF_UP))
