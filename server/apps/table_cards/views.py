from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.businesses.api import BusinessView
from apps.common.downloads import create_download_link
from apps.common.errors import ApiError
from apps.common.file_names import build_file_name
from apps.common.localization import LocalizedText
from apps.common.requests import get_request_language, validate_body, validate_query
from apps.common.responses import Created, Ok
from apps.menus.models import MenuItem, TableCode
from apps.table_cards.pdf.cards import render_table_cards
from apps.table_cards.pdf.glyphs import find_unprintable_texts
from apps.table_cards.pdf.price_list import (
    PRICE_LIST_TITLE,
    list_price_list_texts,
    render_price_list,
)
from apps.table_cards.schemas import PdfLink, TableCodeDetail, TableCodeList
from apps.table_cards.selectors import build_table_code, list_printable_tables, list_table_codes
from apps.table_cards.serializers import (
    TableCardsSerializer,
    TableCodeBatchSerializer,
    TableCodeUpdateSerializer,
)
from apps.table_cards.services import create_table_codes, update_table_code

TABLE_CARDS_TITLE = LocalizedText("Masa kartları", "Table cards")


class TableCodeListView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[TableCodeList]:
        return Ok({"tables": list_table_codes(self.business.id)})

    @extend_schema(request=TableCodeBatchSerializer)
    def post(self, request: Request, business_id: str) -> Created[TableCodeList]:
        body = validate_body(request, TableCodeBatchSerializer)
        tables = create_table_codes(business=self.business, **body)
        return Created({"tables": [build_table_code(table) for table in tables]})


class TableCodeDetailView(BusinessView):
    @extend_schema(request=TableCodeUpdateSerializer)
    def put(self, request: Request, business_id: str, table_id: str) -> Ok[TableCodeDetail]:
        table = TableCode.objects.get(id=table_id, business=self.business)
        body = validate_body(request, TableCodeUpdateSerializer)
        return Ok(build_table_code(update_table_code(table=table, **body)))


class TableCardsView(BusinessView):
    @extend_schema(parameters=[TableCardsSerializer])
    def get(self, request: Request, business_id: str) -> Ok[PdfLink]:
        table_id = validate_query(request, TableCardsSerializer).get("table_id")
        tables = list_printable_tables(self.business.id, table_id)
        if not tables:
            raise ApiError(409, "no_tables_to_print", "The business has no such active table.")
        title = TABLE_CARDS_TITLE.get_text(get_request_language(request))
        link = create_download_link(
            render_table_cards,
            file_name=build_file_name(f"{self.business.name} {title}", "pdf"),
            business_id=self.business.id,
            table_id=table_id,
        )
        texts = [self.business.name, *(table["table_label"] for table in tables)]
        return Ok({**link, "unprintable_texts": find_unprintable_texts(texts)})


class PriceListView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[PdfLink]:
        if not MenuItem.objects.filter(business=self.business, is_active=True).exists():
            raise ApiError(409, "no_prices_to_print", "The menu has no visible item.")
        language = get_request_language(request)
        title = PRICE_LIST_TITLE.get_text(language)
        link = create_download_link(
            render_price_list,
            file_name=build_file_name(f"{self.business.name} {title}", "pdf"),
            business_id=self.business.id,
            language=language,
        )
        texts = list_price_list_texts(self.business, language)
        return Ok({**link, "unprintable_texts": find_unprintable_texts(texts)})
