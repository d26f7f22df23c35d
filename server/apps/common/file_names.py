from django.utils.text import slugify

from apps.common.text import fold_text


def build_file_name(title: str, extension: str) -> str:
    """Return an ASCII file name: "Köprübaşı menü" and "pdf" give "koprubasi-menu.pdf"."""
    return f"{slugify(fold_text(title))}.{extension}"
