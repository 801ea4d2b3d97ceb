"""Reduces titles and queries to a form without case, accents, punctuation or spaces."""

import re
import unicodedata

MIN_TERM_LENGTH = 3

# Latin letters that Unicode does not decompose into a base letter and an accent.
LETTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "\u0131": "i"}
)
IGNORED_CHARACTERS = re.compile(r"[^\w\s]|_")
TERM_SEPARATOR = re.compile(rf"(?<=\w{{{MIN_TERM_LENGTH}}}) (?=\w{{{MIN_TERM_LENGTH}}})")


def split_words(text: str) -> list[str]:
    folded = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_REPLACEMENTS)
    return IGNORED_CHARACTERS.sub("", folded).split()


def get_title_key(title: str) -> str:
    """Return the key for exact matches. A title with no letter or digit keeps its symbols."""
    return "".join(split_words(title) or filter(str.isprintable, title.replace(" ", "")))


def get_search_terms(query: str) -> list[str]:
    """Return the alphanumeric substrings that a title key must contain, in order.

    A short word is joined to its neighbours, because a trigram index cannot look it up alone.
    The list is empty when `query` is too short for a substring search.
    """
    words = split_words(query)
    if sum(map(len, words)) < MIN_TERM_LENGTH:
        return []
    return [term.replace(" ", "") for term in TERM_SEPARATOR.split(" ".join(words))]
