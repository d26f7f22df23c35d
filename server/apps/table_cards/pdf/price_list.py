"""The printed price list with allergens, which a venue must be able to hand to a diner."""

import io
from functools import partial
from typing import Any
from xml.sax.saxutils import escape

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    CondPageBreak,
    Flowable,
    HRFlowable,
    Paragraph,
    SimpleDocTemplate,
    Table,
)

from apps.businesses.models import Business
from apps.common.localization import LocalizedText
from apps.menus import labels
from apps.menus.display import (
    DisplayedItem,
    DisplayedSection,
    build_displayed_sections,
    has_allergen_labels,
)
from apps.menus.models import Menu
from apps.menus.selectors.content import build_menu_content
from apps.table_cards.pdf import style
from apps.table_cards.pdf.glyphs import remove_unprintable_characters

PRICE_LIST_TITLE = LocalizedText("Fiyat listesi", "Price list")
ALLERGEN_COLUMN_TITLE = LocalizedText("Alerjenler", "Allergens")
PAGE_MARGIN = 16 * mm
FRAME_PADDING = 6
# Spanned rows cannot break across pages, so only an item that surely fits on one has them.
MAX_SPANNED_ROW_COUNT = 5
COLUMN_WIDTHS = ["44%", "15%", "27%", "14%"]
# A section starts on a new page rather than leave its title alone at the bottom.
MIN_SECTION_HEIGHT = 35 * mm

BODY_STYLE = ParagraphStyle(
    "body", fontName=style.REGULAR_FONT, fontSize=9.5, leading=13, textColor=style.TEXT_COLOR
)
NOTE_STYLE = BODY_STYLE.clone("note", fontSize=8.5, textColor=style.SECONDARY_TEXT_COLOR)
WARNING_STYLE = NOTE_STYLE.clone("warning", fontName=style.BOLD_FONT, textColor=style.WARNING_COLOR)
NAME_STYLE = BODY_STYLE.clone("name", fontName=style.BOLD_FONT, fontSize=10.5)
PRICE_STYLE = NAME_STYLE.clone("price", alignment=TA_RIGHT)
SECTION_STYLE = NAME_STYLE.clone("section", fontSize=14, leading=18)
TITLE_STYLE = NAME_STYLE.clone("title", fontSize=24, leading=30, spaceAfter=2)


def render_price_list(*, business_id: str, language: str) -> bytes:
    style.register_fonts()
    business = Business.objects.get(id=business_id)
    subtitle_parts = [PRICE_LIST_TITLE.get_text(language)]
    menu = Menu.objects.filter(business=business).first()
    if menu and menu.prices_updated_at:
        subtitle_parts.append(labels.format_prices_updated(menu.prices_updated_at, language))

    flowables: list[Flowable] = [
        _build_paragraph(business.name, TITLE_STYLE),
        _build_paragraph(" · ".join(subtitle_parts), BODY_STYLE),
        _build_paragraph(business.address, NOTE_STYLE),
    ]
    sections = build_displayed_sections(build_menu_content(business_id), language)
    for section in sections:
        flowables += _build_section(section, language)

    output = io.BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=business.name,
        lang=language,
        initialFontName=style.REGULAR_FONT,
        leftMargin=PAGE_MARGIN,
        rightMargin=PAGE_MARGIN,
        topMargin=PAGE_MARGIN,
        bottomMargin=PAGE_MARGIN + 4 * mm,
    )
    notice = labels.ALLERGEN_NOTICE.get_text(language) if has_allergen_labels(sections) else ""
    draw_footer = partial(_draw_footer, notice)
    document.build(flowables, onFirstPage=draw_footer, onLaterPages=draw_footer)
    return output.getvalue()


def list_price_list_texts(business: Business, language: str) -> list[str]:
    """Return the texts of the price list that the business wrote."""
    texts = [business.name, business.address]
    for section in build_displayed_sections(build_menu_content(business.id), language):
        texts.append(section.name)
        for item in section.items:
            texts += [item.name, *item.paragraphs, *(size.label for size in item.sizes)]
    return texts


def _build_paragraph(text: str, paragraph_style: ParagraphStyle) -> Paragraph:
    # Paragraph parses its text as markup.
    return Paragraph(escape(remove_unprintable_characters(text)), paragraph_style)


def _build_section(section: DisplayedSection, language: str) -> list[Flowable]:
    return [
        CondPageBreak(MIN_SECTION_HEIGHT),
        _build_section_heading(section, language),
        HRFlowable(width="100%", thickness=1.5, color=style.GOLD_COLOR, spaceAfter=0),
        *map(_build_item_table, section.items),
    ]


def _build_section_heading(section: DisplayedSection, language: str) -> Table:
    """Return the section's name and, if it has allergens, the title of their column."""
    column_title = (
        ALLERGEN_COLUMN_TITLE.get_text(language) if has_allergen_labels([section]) else ""
    )
    row = [
        _build_paragraph(section.name, SECTION_STYLE),
        "",
        _build_paragraph(column_title, NOTE_STYLE),
        "",
    ]
    table_style: list[Any] = [
        ("FONTNAME", (0, 0), (-1, -1), style.REGULAR_FONT),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("SPAN", (0, 0), (1, 0)),
    ]
    return Table([row], colWidths=COLUMN_WIDTHS, style=table_style, spaceBefore=15)


def _build_item_table(item: DisplayedItem) -> Table:
    """Return one row per size, beside a first cell that spans them and describes the item."""
    description = [
        _build_paragraph(item.name, NAME_STYLE),
        *(_build_paragraph(text, NOTE_STYLE) for text in item.paragraphs),
        _build_paragraph(" · ".join(item.fact_labels), NOTE_STYLE),
        _build_paragraph(" · ".join(item.warning_labels), WARNING_STYLE),
    ]
    rows = [
        [
            description if index == 0 else "",
            _build_paragraph(size.label, BODY_STYLE),
            _build_paragraph(
                ", ".join(size.allergen_labels), NOTE_STYLE if size.is_allergen_free else BODY_STYLE
            ),
            _build_paragraph(size.price, PRICE_STYLE),
        ]
        for index, size in enumerate(item.sizes)
    ]
    table_style: list[Any] = [
        ("FONTNAME", (0, 0), (-1, -1), style.REGULAR_FONT),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
        ("TOPPADDING", (0, 0), (-1, 0), 5),
        ("BOTTOMPADDING", (0, -1), (-1, -1), 5),
        ("LINEBELOW", (0, -1), (-1, -1), 0.5, style.RULE_COLOR),
    ]
    if len(rows) <= MAX_SPANNED_ROW_COUNT:
        table_style.append(("SPAN", (0, 0), (0, -1)))
    return Table(rows, colWidths=COLUMN_WIDTHS, style=table_style)


def _draw_footer(notice: str, canvas: Canvas, document: SimpleDocTemplate) -> None:
    canvas.setFont(style.REGULAR_FONT, 8)
    canvas.setFillColor(style.SECONDARY_TEXT_COLOR)
    canvas.drawString(PAGE_MARGIN + FRAME_PADDING, 12 * mm, notice)
    canvas.drawRightString(
        A4[0] - PAGE_MARGIN - FRAME_PADDING, 12 * mm, str(canvas.getPageNumber())
    )
