from apps.accounts.models import Role, User
from apps.accounts.schemas import Account
from apps.common.localization import Language


def build_account(user: User) -> Account:
    return {
        "id": user.id,
        "email": user.email,
        "display_name": user.display_name,
        "role": Role(user.role),
        "language": Language(user.language),
        "interests": user.interests,
        "notify_email": user.notify_email_consent_at is not None,
        "weekly_digest": user.weekly_digest_consent_at is not None,
        "contest_notify": user.contest_notify_consent_at is not None,
        "created_at": user.created_at,
    }


def abbreviate_name(display_name: str) -> str:
    """Return the name that other people see: `Deniz Aksoy` gives `Deniz A.`."""
    *first_names, last_name = display_name.split() or [""]
    return f"{' '.join(first_names)} {last_name[0]}." if first_names else last_name
