from apps.common.text import fold_text


def fold_name(name: str) -> str:
    """Return the key by which a row matches a stored record: any case, spacing or diacritics."""
    return " ".join(fold_text(name).split())
