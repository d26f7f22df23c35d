from typing import TypedDict

from apps.common.schemas import DownloadLink


class TableCodeDetail(TypedDict):
    id: str
    version: int
    code: str
    table_label: str
    url: str
    is_archived: bool


class TableCodeList(TypedDict):
    tables: list[TableCodeDetail]


class PdfLink(DownloadLink):
    # The first texts of the document that have characters which its font lacks.
    unprintable_texts: list[str]
