"""Turkish-aware folding and sorting, which neither SQLite nor PostgreSQL provides."""

import re
import unicodedata

TURKISH_ALPHABET = "abcçdefgğhıijklmnoöpqrsştuüvwxyz"
SORT_KEY_LENGTH = 120

_SORT_RANKS = {letter: rank for rank, letter in enumerate(f" 0123456789{TURKISH_ALPHABET}")}
_TURKISH_LOWERCASE = str.maketrans("Iİ", "ıi")
_WORD_PATTERN = re.compile(r"[^\W_]+")


def lowercase_turkish(text: str) -> str:
    return unicodedata.normalize("NFC", text).translate(_TURKISH_LOWERCASE).lower()


def fold_text(text: str) -> str:
    """Lowercase `text` and remove its diacritics: `Işık` and `İZMİR` give `isik` and `izmir`."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().replace("ı", "i")
    if decomposed_text.isascii():
        return decomposed_text
    return "".join(letter for letter in decomposed_text if not unicodedata.combining(letter))


def split_folded_words(text: str) -> list[str]:
    return _WORD_PATTERN.findall(fold_text(text))


def get_sort_key(text: str) -> str:
    """Return at most SORT_KEY_LENGTH digits that order `text` by the Turkish alphabet.

    Digits compare alike under every database collation.
    """
    letters = (
        letter if letter in _SORT_RANKS else fold_text(letter)
        for letter in lowercase_turkish(text.strip())
    )
    ranks = (f"{_SORT_RANKS[letter]:02}" for letter in letters if letter in _SORT_RANKS)
    return "".join(ranks)[:SORT_KEY_LENGTH]
