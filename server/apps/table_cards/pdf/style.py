"""Fonts and colours of the PDFs. ReportLab's built-in fonts lack Turkish letters and ₺."""

from functools import cache
from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-Bold"

TEXT_COLOR = HexColor("#111827")
SECONDARY_TEXT_COLOR = HexColor("#596170")
ACCENT_COLOR = HexColor("#2F5FCC")
WARNING_COLOR = HexColor("#A84020")
GOLD_COLOR = HexColor("#E3BC4A")
RULE_COLOR = HexColor("#D5D8DE")


@cache
def register_fonts() -> None:
    for font_name in (REGULAR_FONT, BOLD_FONT):
        pdfmetrics.registerFont(TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf"))
