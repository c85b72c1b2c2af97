"""Streams the entries of a DATANORM file, or of a ZIP archive of such files."""

import re
from collections.abc import Iterator
from functools import partial
from itertools import islice
from typing import IO, NamedTuple
from zipfile import ZipFile

import charset_normalizer

from lotwerk.imports.datanorm.records import Entry, parse_record
from lotwerk.imports.problems import FileProblem, RowError, RowProblem, UnreadableFileError
from lotwerk.imports.schemas import ImportReport
from lotwerk.imports.sheets import ZIP_ERRORS, ZIP_SIGNATURE, check_unpacked_size
from lotwerk.input_limits import MAX_SUPPLIER_ARTICLES
from lotwerk.text import normalize_text
from lotwerk.validation import require_count_within_limit

MAX_LINE_BYTES = 4096
COUNTING_CHUNK_BYTES = 1024 * 1024
ENCODING_SAMPLE_LINE_COUNT = 200
V4_HEADER_PATTERN = re.compile(r"V.\d{6}(?P<supplier>.{40}).*04(?P<currency>[A-Z]{3})?")
V5_HEADER_PATTERN = re.compile(r"V;050;[^;]*;[^;]*;(?P<currency>[^;]*);?(?P<supplier>[^;]{0,40}).*")


class Header(NamedTuple):
    version: int
    supplier_name: str


def read_lines(file: IO[bytes]) -> Iterator[bytes]:
    file.seek(0)
    return iter(partial(file.readline, MAX_LINE_BYTES), b"")


def detect_encoding(file: IO[bytes]) -> str:
    """The format prescribes CP850, but some suppliers write UTF-8 or Windows-1252."""
    non_ascii_lines = (line for line in read_lines(file) if not line.isascii())
    sample = b"".join(islice(non_ascii_lines, ENCODING_SAMPLE_LINE_COUNT))
    match = charset_normalizer.from_bytes(sample, cp_isolation=["utf_8", "cp850", "cp1252"]).best()
    return match.encoding if match else "cp850"


def parse_header(line: str) -> Header | None:
    for version, pattern in ((4, V4_HEADER_PATTERN), (5, V5_HEADER_PATTERN)):
        if match := pattern.fullmatch(line.removeprefix("\ufeff")):
            if match["currency"] not in (None, "", "EUR"):
                raise UnreadableFileError(FileProblem.NOT_EURO, currency=match["currency"])
            return Header(version, match["supplier"].strip())
    return None


def open_member_files(upload: IO[bytes]) -> Iterator[tuple[str, IO[bytes]]]:
    upload.seek(0)
    if upload.read(len(ZIP_SIGNATURE)) != ZIP_SIGNATURE:
        yield "", upload
        return
    with ZipFile(upload) as archive:
        check_unpacked_size(archive)
        for member in sorted(archive.infolist(), key=lambda member: member.filename.upper()):
            if not member.is_dir() and not member.filename.startswith("__MACOSX/"):
                with archive.open(member) as file:
                    yield normalize_text(member.filename), file


def count_new_article_records(upload: IO[bytes]) -> int:
    """Search whole chunks, which is about a hundred times faster than parsing the records."""
    record_count = 0
    for _, file in open_member_files(upload):
        file.seek(0)
        while lines := file.read(COUNTING_CHUNK_BYTES) + file.readline(MAX_LINE_BYTES):
            record_count += (b"\n" + lines).count(b"\nA;N;")
    return record_count


def read_file_entries(
    file_name: str, file: IO[bytes], report: ImportReport
) -> Iterator[tuple[int, Entry]]:
    encoding = detect_encoding(file)
    lines = (normalize_text(line.decode(encoding, "replace")) for line in read_lines(file))
    numbered_lines = ((number, line) for number, line in enumerate(lines, start=1) if line)
    header = parse_header(next(numbered_lines, (1, ""))[1])
    if header is None:
        report.add_skipped_row(1, RowError(RowProblem.UNSUPPORTED_RECORD, value=file_name))
        return

    report.supplier_name = report.supplier_name or header.supplier_name
    for line_number, line in numbered_lines:
        try:
            for entry in parse_record(line, version=header.version):
                yield line_number, entry
        except RowError as error:
            report.add_skipped_row(
                line_number, RowError(error.problem, column=file_name, value=error.value)
            )


def read_entries(upload: IO[bytes], report: ImportReport) -> Iterator[tuple[int, Entry]]:
    """Yield each entry with its line number. Raises only `InvalidInputError`."""
    try:
        record_count = count_new_article_records(upload)
        require_count_within_limit("article_count", record_count, limit=MAX_SUPPLIER_ARTICLES)
        for file_name, file in open_member_files(upload):
            yield from read_file_entries(file_name, file, report)
    except ZIP_ERRORS:
        raise UnreadableFileError(FileProblem.UNKNOWN_FORMAT) from None
    if report.supplier_name is None:
        raise UnreadableFileError(FileProblem.NOT_DATANORM)
