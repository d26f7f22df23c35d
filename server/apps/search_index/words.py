"""Tokenisation, prefix expansion and single-edit variants of query words."""

import string
from bisect import bisect_left
from collections.abc import Iterator, Sequence

from apps.common.text import split_folded_words

MAX_CHARACTER = "\U0010ffff"


def split_words(text: str) -> list[str]:
    """Return the distinct folded words of `text`, in order."""
    return list(dict.fromkeys(split_folded_words(text)))


def find_words_with_prefix(vocabulary: Sequence[str], prefix: str) -> Sequence[str]:
    """Return the words of the sorted `vocabulary` that start with `prefix`."""
    start_index = bisect_left(vocabulary, prefix)
    return vocabulary[start_index : bisect_left(vocabulary, prefix + MAX_CHARACTER, start_index)]


def find_words_with_typo(vocabulary: Sequence[str], prefix: str) -> set[str]:
    """Return the words of the sorted `vocabulary` that start within one edit of `prefix`."""
    words: set[str] = set()
    for index in range(len(prefix)):
        head, tail = prefix[:index], prefix[index:]
        candidates = find_words_with_prefix(vocabulary, head)
        if not candidates:
            break
        for edited_tail in _generate_first_character_edits(tail):
            words.update(find_words_with_prefix(candidates, head + edited_tail))
    return words


def _generate_first_character_edits(text: str) -> Iterator[str]:
    """Yield each deletion, transposition, substitution and insertion at index 0 of `text`."""
    yield text[1:]
    yield text[1:2] + text[0] + text[2:]
    for letter in string.ascii_lowercase:
        yield letter + text[1:]
        yield letter + text
