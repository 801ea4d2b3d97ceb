"""Reads a catalogue CSV file: BoardGameGeek's ranks file, also as a spreadsheet saves it again."""

import csv
import io
import re
from collections.abc import Iterable, Iterator
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from palmares.catalogue.normalization import get_title_key

DELIMITERS = ",;\t"
MAX_HEADER_LINE_NUMBER = 20
REQUIRED_COLUMNS = {"id", "name"}
# The limits of a league's game record, which a search result becomes.
MAX_NAME_LENGTH = 255
MAX_THUMBNAIL_LENGTH = 1000
MAX_INTEGER = 2**31 - 1
MAX_FOUR_DIGITS = 9999

# An integer as spreadsheets write it: 1995, 1995.0, 108,975 or 108.975,00.
INTEGER = re.compile(r"(?P<digits>[+-]?(?:\d{1,10}|[1-9]\d{0,2}(?:[,.'\s]\d{3}){1,3}))(?:[.,]00?)?")
GROUP_SEPARATOR = re.compile(r"[,.'\s]")


class CatalogueEntry(NamedTuple):
    catalogue_id: int
    name: str
    year: int | None
    thumbnail_url: str | None
    min_players: int | None
    max_players: int | None
    alternate_names: list[str]
    rating_count: int


class CatalogueFileError(Exception):
    def __init__(self, line_number: int, reason: str) -> None:
        super().__init__(f"line {line_number}: {reason}")


def read_lines(path: Path) -> list[str]:
    try:
        return list(io.StringIO(path.read_text("utf-8-sig")))
    except UnicodeDecodeError as error:
        line_number = error.object.count(b"\n", 0, error.start) + 1
        raise CatalogueFileError(line_number, "not UTF-8; save the file as CSV UTF-8") from error


def parse_catalogue(lines: Iterable[str]) -> list[CatalogueEntry]:
    """Return the games, the most rated first. Raises CatalogueFileError at the first bad line."""
    entries: dict[int, CatalogueEntry] = {}
    for line_number, row in read_rows(iter(lines)):
        try:
            entry = parse_entry(row)
        except ValueError as error:
            raise CatalogueFileError(line_number, str(error)) from error
        if entries.setdefault(entry.catalogue_id, entry) != entry:
            reason = f"id {entry.catalogue_id} has other values on an earlier line"
            raise CatalogueFileError(line_number, reason)
    if not entries:
        raise CatalogueFileError(1, "the file has no games")
    return sorted(entries.values(), key=lambda entry: (-entry.rating_count, entry.catalogue_id))


def read_header(lines: Iterator[str]) -> tuple[int, str, list[str]]:
    """Consume `lines` through the header. Return its line number, delimiter and column keys."""
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            columns = [get_title_key(cell) for cell in line.split(delimiter)]
            if REQUIRED_COLUMNS.issubset(columns):
                return line_number, delimiter, columns
    raise CatalogueFileError(1, "expected a header with the columns id and name")


def read_rows(lines: Iterator[str]) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield each non-empty row by column key, with the number of its first line."""
    header_line_number, delimiter, columns = read_header(lines)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = header_line_number + 1
    try:
        for cells in reader:
            values = [cell.strip() for cell in cells]
            if any(values):
                if len(values) < len(columns) or any(values[len(columns) :]):
                    reason = f"expected {len(columns)} columns, got {len(values)}"
                    raise CatalogueFileError(line_number, reason)
                yield line_number, dict(zip(columns, values, strict=False))
            line_number = header_line_number + reader.line_num + 1
    except csv.Error as error:
        raise CatalogueFileError(line_number, f"malformed CSV: {error}") from error


def parse_entry(row: dict[str, str]) -> CatalogueEntry:
    catalogue_id = parse_integer(row, "id", 0, MAX_INTEGER)
    name = parse_text(row, "name", MAX_NAME_LENGTH)
    if catalogue_id is None:
        raise ValueError("id must not be empty or 0")
    if name is None:
        raise ValueError("name must not be empty")
    return CatalogueEntry(
        catalogue_id=catalogue_id,
        name=name,
        year=parse_integer(row, "yearpublished", -MAX_FOUR_DIGITS, MAX_FOUR_DIGITS),
        thumbnail_url=parse_text(row, "thumbnail", MAX_THUMBNAIL_LENGTH),
        min_players=parse_integer(row, "minplayers", 0, MAX_FOUR_DIGITS),
        max_players=parse_integer(row, "maxplayers", 0, MAX_FOUR_DIGITS),
        alternate_names=parse_alternate_names(row.get("alternatenames", "")),
        rating_count=parse_integer(row, "usersrated", 0, MAX_INTEGER) or 0,
    )


def parse_alternate_names(text: str) -> list[str]:
    names = [name for name in text.split("|") if name.strip()]
    for name in names:
        validate_text("alternate_names", name, MAX_NAME_LENGTH)
    return names


def parse_text(row: dict[str, str], column: str, max_length: int) -> str | None:
    text = " ".join(row.get(column, "").split())
    validate_text(column, text, max_length)
    return text or None


def validate_text(column: str, text: str, max_length: int) -> None:
    if len(text) > max_length or "\x00" in text:
        raise ValueError(f"{column} must have at most {max_length} characters and no NUL")


def parse_integer(row: dict[str, str], column: str, minimum: int, maximum: int) -> int | None:
    """Return None for an empty cell, and for 0, which the file uses for an unknown value."""
    text = row.get(column)
    if not text:
        return None
    match = INTEGER.fullmatch(text.replace("\N{MINUS SIGN}", "-"))
    value = int(GROUP_SEPARATOR.sub("", match["digits"])) if match else None
    if value is None or not minimum <= value <= maximum:
        raise ValueError(f"{column} must be an integer from {minimum} to {maximum}, got {text!r}")
    return value or None
