from django.utils.crypto import salted_hmac

GMAIL_DOMAINS = {"gmail.com", "googlemail.com"}


def normalize_email(email: str) -> str:
    """Reduce the aliases of one mailbox (letter case, `+tag`, Gmail's dots) to one address."""
    local_part, _, domain = email.lower().rpartition("@")
    local_part = local_part.partition("+")[0]
    if domain in GMAIL_DOMAINS:
        return f"{local_part.replace('.', '')}@gmail.com"
    return f"{local_part}@{domain}"


def hash_email(*, email: str, season_id: str) -> str:
    """Return a keyed hash that identifies the mailbox of `email` within one season only."""
    key_salt = f"contest-entry:{season_id}"
    return salted_hmac(key_salt, normalize_email(email), algorithm="sha256").hexdigest()
