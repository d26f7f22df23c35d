from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    """The texts of one email in the recipient's `language`. Empty parts are left out."""

    language: str
    subject: str
    heading: str
    body: str
    code: str = ""
    image_url: str = ""
    button_label: str = ""
    button_url: str = ""
    unsubscribe_url: str = ""
