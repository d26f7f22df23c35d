from datetime import datetime
from typing import TypedDict


class DecisionEntry(TypedDict):
    id: str
    action: str
    subject_label: str
    note: str
    editor_name: str | None
    created_at: datetime
