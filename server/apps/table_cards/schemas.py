from typing import TypedDict


class TableCodeDetail(TypedDict):
    id: str
    version: int
    code: str
    table_label: str
    url: str
    is_archived: bool


class TableCodeList(TypedDict):
    tables: list[TableCodeDetail]
