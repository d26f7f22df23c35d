from apps.audit.models import Decision
from apps.audit.schemas import DecisionEntry
from apps.common.pagination import Page, paginate


def list_decisions(*, cursor: str | None) -> Page[DecisionEntry]:
    return paginate(
        Decision.objects.select_related("editor"),
        ordering=("-created_at", "-id"),
        cursor=cursor,
        build_results=lambda decisions: [_build_entry(decision) for decision in decisions],
    )


def _build_entry(decision: Decision) -> DecisionEntry:
    editor = decision.editor
    return {
        "id": decision.id,
        "action": decision.action,
        "subject_label": decision.subject_label,
        "note": decision.note,
        "editor_name": (editor.display_name or editor.email) if editor else None,
        "created_at": decision.created_at,
    }
