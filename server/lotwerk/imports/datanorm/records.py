"""Parses single records of DATANORM 4 and 5. A record is a line of semicolon-separated fields."""

import re
from collections.abc import Callable
from decimal import Decimal
from typing import NamedTuple

from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.input_limits import MAX_NAME_LENGTH
from lotwerk.supplier_articles.search import build_search_text

DELETE_ACTION = "L"
NET_PRICE_FLAG = "2"
PRICE_ON_REQUEST_FLAG = "9"
PERCENTAGE_DISCOUNT_TYPE = "1"
V4_PRICE_QUANTITIES = {"": None, "0": 1, "1": 10, "2": 100, "3": 1000}
# Covers the field that is read last, the text key of a version 5 article.
PADDED_FIELD_COUNT = 30
INTEGER_PATTERN = re.compile(r"[0-9]{1,10}")


class Article(NamedTuple):
    """None stands for a field that the record leaves as it is."""

    article_number: str
    is_deleted: bool = False
    name: str | None = None
    search_text: str | None = None
    unit_label: str | None = None
    price_quantity: int | None = None
    text_key: str | None = None


class Price(NamedTuple):
    """Both amounts are None for a price on request."""

    article_number: str
    list_price: Decimal | None
    net_price: Decimal | None
    # False for the price inside an article record, which a price record overrides.
    is_price_block: bool = False
    price_quantity: int | None = None


class TextLine(NamedTuple):
    # A text key, or an article number if `is_own_text`.
    text_key: str
    is_own_text: bool
    text_line_number: int
    text: str


class Renumbering(NamedTuple):
    article_number: str
    new_article_number: str


Entry = Article | Price | TextLine | Renumbering


def parse_integer(text: str) -> int:
    if not INTEGER_PATTERN.fullmatch(text):
        raise RowError(RowProblem.INVALID_NUMBER, value=text)
    return int(text)


def parse_key(text: str) -> str:
    if not 0 < len(text) <= MAX_NAME_LENGTH:
        raise RowError(RowProblem.DAMAGED_RECORD, value=text)
    return text


def parse_price(article_number: str, flag: str, cents: str) -> Price:
    if flag == PRICE_ON_REQUEST_FLAG:
        return Price(parse_key(article_number), None, None)
    amount = Decimal(parse_integer(cents)).scaleb(-2)
    is_net = flag == NET_PRICE_FLAG
    return Price(parse_key(article_number), None if is_net else amount, amount if is_net else None)


def parse_v5_price_quantity(text: str) -> int | None:
    return max(1, parse_integer(text)) if text else None


def build_article_entries(
    action: str,
    number: str,
    *,
    short_texts: list[str],
    unit_label: str,
    text_key: str,
    price_flag: str,
    price_quantity: int | None,
    cents: str,
) -> list[Entry]:
    if action == DELETE_ACTION:
        return [Article(parse_key(number), is_deleted=True)]
    name = " ".join(filter(None, short_texts)) or None
    if name and len(name) > MAX_NAME_LENGTH:
        raise RowError(RowProblem.TOO_LONG, value=name)
    search_text = name and build_search_text(f"{number} {name}")
    article = Article(
        parse_key(number),
        False,
        name,
        search_text,
        unit_label or None,
        price_quantity,
        text_key or None,
    )
    has_price = cents or price_flag == PRICE_ON_REQUEST_FLAG
    return [article, parse_price(number, price_flag, cents)] if has_price else [article]


def parse_v4_article(fields: list[str]) -> list[Entry]:
    if fields[7] not in V4_PRICE_QUANTITIES:
        raise RowError(RowProblem.UNKNOWN_VALUE, value=fields[7])
    return build_article_entries(
        fields[1],
        fields[2],
        short_texts=fields[4:6],
        price_flag=fields[6],
        price_quantity=V4_PRICE_QUANTITIES[fields[7]],
        unit_label=fields[8],
        cents=fields[9],
        text_key=fields[12],
    )


def parse_v5_article(fields: list[str]) -> list[Entry]:
    return build_article_entries(
        fields[1],
        fields[2],
        short_texts=fields[3:5],
        unit_label=fields[5],
        price_flag=fields[6],
        price_quantity=parse_v5_price_quantity(fields[7]),
        cents=fields[8],
        text_key=fields[23],
    )


def parse_v4_price_block(block: list[str]) -> Price:
    """Parse `article;flag;price` and three pairs of a discount's type and value."""
    price = parse_price(*block[:3])._replace(is_price_block=True)
    for discount_type, value in zip(block[3::2], block[4::2], strict=True):
        amount = price.list_price if price.net_price is None else price.net_price
        if discount_type == PERCENTAGE_DISCOUNT_TYPE and amount is not None:
            discount = Decimal(parse_integer(value or "0")).scaleb(-4)
            if discount > 1:
                raise RowError(RowProblem.INVALID_NUMBER, value=value)
            price = price._replace(net_price=amount * (1 - discount))
        elif discount_type.strip("01") and value.strip("0"):
            raise RowError(RowProblem.UNSUPPORTED_RECORD, value=";".join(block))
    return price


def parse_v4_prices(fields: list[str]) -> list[Entry]:
    return [
        parse_v4_price_block(fields[start : start + 9]) for start in (2, 11, 20) if fields[start]
    ]


def parse_v5_price(fields: list[str]) -> list[Entry]:
    price = parse_price(fields[1], fields[2], fields[4])
    return [price._replace(is_price_block=True, price_quantity=parse_v5_price_quantity(fields[3]))]


def parse_v4_text(fields: list[str]) -> list[Entry]:
    """A T record holds two lines of a shared text, and a D record two of an article's own."""
    is_own_text = fields[0] == "D"
    number_indexes, text_indexes = ((3, 7), (6, 10)) if is_own_text else ((4, 7), (6, 9))
    return [
        TextLine(
            parse_key(fields[2]),
            is_own_text,
            parse_integer(fields[number_index]),
            fields[text_index],
        )
        for number_index, text_index in zip(number_indexes, text_indexes, strict=True)
        if fields[number_index] and fields[1] != DELETE_ACTION
    ]


def parse_v5_text(fields: list[str]) -> list[Entry]:
    if fields[1] == DELETE_ACTION:
        return []
    return [TextLine(parse_key(fields[2]), False, parse_integer(fields[4]), fields[5])]


def parse_v5_article_change(fields: list[str]) -> list[Entry]:
    if fields[1] == DELETE_ACTION:
        return [Article(parse_key(fields[2]), is_deleted=True)]
    return [Renumbering(parse_key(fields[2]), parse_key(fields[3]))]


RECORD_PARSERS: dict[tuple[int, str], Callable[[list[str]], list[Entry]]] = {
    (4, "A"): parse_v4_article,
    (4, "P"): parse_v4_prices,
    (4, "T"): parse_v4_text,
    (4, "D"): parse_v4_text,
    (5, "A"): parse_v5_article,
    (5, "P"): parse_v5_price,
    (5, "T"): parse_v5_text,
    (5, "B"): parse_v5_article_change,
}
# Match codes, dates, the end mark, pictures, the customer number and product groups.
IRRELEVANT_RECORD_TYPES = {"", "B", "C", "E", "G", "K", "S"}


def parse_record(line: str, *, version: int) -> list[Entry]:
    """Return what the record states. Raises only `RowError`."""
    fields = [field.strip() for field in line.split(";")]
    parse_fields = RECORD_PARSERS.get((version, fields[0]))
    if parse_fields:
        return parse_fields(fields + [""] * (PADDED_FIELD_COUNT - len(fields)))
    if fields[0] in IRRELEVANT_RECORD_TYPES:
        return []
    raise RowError(RowProblem.UNSUPPORTED_RECORD, value=line)
