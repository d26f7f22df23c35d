from apps.accounts.models import User
from apps.audit.models import Decision


def record_decision(
    *, editor: User, action: str, subject_id: str, subject_label: str, note: str = ""
) -> None:
    """Log an editor's action. Call it inside the transaction that applies the action."""
    Decision.objects.create(
        editor=editor, action=action, subject_id=subject_id, subject_label=subject_label, note=note
    )
