"""Table cards: four A6 cards on each A4 page, in Turkish and English."""

import io

from reportlab.graphics.barcode.qr import QrCode
from reportlab.lib.colors import black, white
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

from apps.businesses.models import Business
from apps.table_cards.pdf import style
from apps.table_cards.pdf.glyphs import remove_unprintable_characters
from apps.table_cards.schemas import TableCodeDetail
from apps.table_cards.selectors import list_printable_tables

PAGE_WIDTH, PAGE_HEIGHT = A4
CARD_WIDTH, CARD_HEIGHT = PAGE_WIDTH / 2, PAGE_HEIGHT / 2
# The lower left corner of each card, in reading order.
CARD_ORIGINS = [(0, CARD_HEIGHT), (CARD_WIDTH, CARD_HEIGHT), (0, 0), (CARD_WIDTH, 0)]
# Wider than the unprintable margin of an office printer.
CARD_MARGIN = 7 * mm
TEXT_WIDTH = CARD_WIDTH - 26 * mm
QR_SIZE = 64 * mm
QR_MARGIN_MODULE_COUNT = 4
VENUE_NAME_FONT_SIZE = 19


def render_table_cards(*, business_id: str, table_id: str | None) -> bytes:
    style.register_fonts()
    venue_name = remove_unprintable_characters(Business.objects.get(id=business_id).name)
    tables = list_printable_tables(business_id, table_id)
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=A4, initialFontName=style.REGULAR_FONT, lang="tr")
    canvas.setTitle(venue_name)
    for start in range(0, len(tables), len(CARD_ORIGINS)):
        _draw_cut_lines(canvas)
        for origin, table in zip(CARD_ORIGINS, tables[start:], strict=False):
            canvas.saveState()
            canvas.translate(*origin)
            _draw_card(canvas, venue_name, table)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def _draw_cut_lines(canvas: Canvas) -> None:
    canvas.saveState()
    canvas.setStrokeColor(style.RULE_COLOR)
    canvas.setLineWidth(0.5)
    canvas.setDash([3, 3])
    canvas.line(CARD_WIDTH, 0, CARD_WIDTH, PAGE_HEIGHT)
    canvas.line(0, CARD_HEIGHT, PAGE_WIDTH, CARD_HEIGHT)
    canvas.restoreState()


def _draw_card(canvas: Canvas, venue_name: str, table: TableCodeDetail) -> None:
    canvas.setStrokeColor(style.GOLD_COLOR)
    canvas.setLineWidth(1.5)
    frame_size = (CARD_WIDTH - 2 * CARD_MARGIN, CARD_HEIGHT - 2 * CARD_MARGIN)
    canvas.roundRect(CARD_MARGIN, CARD_MARGIN, *frame_size, radius=6 * mm)

    _draw_venue_name(canvas, venue_name)
    _draw_table_label(canvas, remove_unprintable_characters(table["table_label"]))

    canvas.setFillColor(black)
    qr_code = QrCode(
        table["url"], width=QR_SIZE, height=QR_SIZE, qrLevel="Q", qrBorder=QR_MARGIN_MODULE_COUNT
    )
    qr_code.drawOn(canvas, (CARD_WIDTH - QR_SIZE) / 2, 43 * mm)

    canvas.setFillColor(style.TEXT_COLOR)
    canvas.setFont(style.BOLD_FONT, 16)
    typed_code = f"{table['code'][:4]} {table['code'][4:]}"
    canvas.drawCentredString(CARD_WIDTH / 2, 38 * mm, typed_code, charSpace=1.5)
    canvas.setFont(style.BOLD_FONT, 11.5)
    canvas.drawCentredString(CARD_WIDTH / 2, 27 * mm, "Menü için kameranla okut")
    canvas.setFillColor(style.SECONDARY_TEXT_COLOR)
    canvas.setFont(style.REGULAR_FONT, 9.5)
    canvas.drawCentredString(CARD_WIDTH / 2, 22 * mm, "Scan with your camera for the menu")
    canvas.setFillColor(style.ACCENT_COLOR)
    canvas.setFont(style.BOLD_FONT, 8)
    canvas.drawCentredString(CARD_WIDTH / 2, 12.5 * mm, "DAMGA", charSpace=2)


def _draw_venue_name(canvas: Canvas, venue_name: str) -> None:
    """Draw the name on one or two centred lines, shrinking it until it fits."""
    font_size = VENUE_NAME_FONT_SIZE
    while len(lines := simpleSplit(venue_name, style.BOLD_FONT, font_size, TEXT_WIDTH)) > 2:
        font_size -= 1
    line_height = font_size * 1.15
    first_baseline = 125 * mm + (len(lines) - 1) * line_height / 2
    canvas.setFillColor(style.TEXT_COLOR)
    for index, line in enumerate(lines):
        canvas.setFont(style.BOLD_FONT, _fit_font_size(line, font_size, TEXT_WIDTH))
        canvas.drawCentredString(CARD_WIDTH / 2, first_baseline - index * line_height, line)


def _draw_table_label(canvas: Canvas, table_label: str) -> None:
    padding, height, bottom = 5 * mm, 9 * mm, 108 * mm
    font_size = _fit_font_size(table_label, 13, TEXT_WIDTH - 2 * padding)
    width = stringWidth(table_label, style.BOLD_FONT, font_size) + 2 * padding
    canvas.setFillColor(style.TEXT_COLOR)
    canvas.roundRect((CARD_WIDTH - width) / 2, bottom, width, height, height / 2, stroke=0, fill=1)
    canvas.setFillColor(white)
    canvas.setFont(style.BOLD_FONT, font_size)
    canvas.drawCentredString(CARD_WIDTH / 2, bottom + height / 2 - font_size * 0.36, table_label)


def _fit_font_size(text: str, font_size: float, max_width: float) -> float:
    text_width = stringWidth(text, style.BOLD_FONT, font_size)
    return font_size * max_width / max(text_width, max_width)
