from dataclasses import dataclass

from django.db import models


class Language(models.TextChoices):
    TURKISH = "tr"
    ENGLISH = "en"


@dataclass(frozen=True)
class LocalizedText:
    tr: str
    en: str

    def get_text(self, language: str) -> str:
        return self.en if language == Language.ENGLISH else self.tr

    def format(self, **values: object) -> "LocalizedText":
        """Fill the `{name}` placeholders. A LocalizedText value is inserted per language."""
        return LocalizedText(
            tr=self.tr.format_map(_localize_values(values, Language.TURKISH)),
            en=self.en.format_map(_localize_values(values, Language.ENGLISH)),
        )


def _localize_values(values: dict[str, object], language: Language) -> dict[str, object]:
    return {
        name: value.get_text(language) if isinstance(value, LocalizedText) else value
        for name, value in values.items()
    }
