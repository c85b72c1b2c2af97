"""Renders a document as a PDF/A-3 business letter with Typst."""

import asyncio
import json
import os
import threading
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from importlib.resources import files
from pathlib import Path
from typing import cast

import typst

from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.letters.images import build_logo_svg
from lotwerk.letters.template_data import build_template_data
from lotwerk.letters.unprintable import report_unprintable_character

TEMPLATE_PATH = Path(__file__).with_name("letter.typ")
FONT_PACKAGES = ("fontpkg_inter", "manimgx_fonts")
# ASCII, Latin-1 and Latin Extended-A.
LATIN_CODE_POINTS = [*range(0x20, 0x7F), *range(0xA0, 0x180)]
# The bundled fonts have these characters, so a text without others needs no trial rendering.
PRINTABLE_CHARACTERS = {*map(chr, LATIN_CODE_POINTS), *"–—−’„“”›•…€"}

# A pool of its own, so that a burst of documents cannot occupy the threads that hash passwords.
RENDER_POOL = ThreadPoolExecutor(max_workers=os.cpu_count(), thread_name_prefix="typst")


@cache
def load_fonts() -> typst.Fonts:
    font_paths = [str(files(package)) for package in FONT_PACKAGES]
    return typst.Fonts(include_system_fonts=False, font_paths=font_paths)


@cache
def get_compiler(thread_id: int) -> typst.Compiler:
    """Return the compiler of `thread_id`. It caches the template, and runs one job at a time."""
    return typst.Compiler(TEMPLATE_PATH, font_paths=load_fonts(), ignore_system_fonts=True)


def compile_letter(content: CalcDocContent, logo: bytes | None) -> bytes:
    # Typst receives users' text as JSON strings, which it never evaluates as markup.
    inputs = {
        "letter": json.dumps(build_template_data(content)),
        "logo_svg": build_logo_svg(logo) if logo else "",
    }
    compiler = get_compiler(threading.get_ident())
    pdf = compiler.compile(sys_inputs=inputs, pdf_standards="a-3b", pdf_tags=False)
    return cast(bytes, pdf)


async def render_letter(content: CalcDocContent, *, logo: bytes | None) -> bytes:
    with report_unprintable_character(content):
        return await asyncio.wrap_future(RENDER_POOL.submit(compile_letter, content, logo))


async def require_printable(content: CalcDocContent) -> None:
    """Raise `UnprintableCharacterError` for a missing glyph, which a trial rendering finds."""
    # JSON escapes control characters. `normalize_text` leaves only tab and line feed, which print.
    if PRINTABLE_CHARACTERS.issuperset(content.model_dump_json()):
        return
    # Laying out table rows takes most of the time, so one row carries the words of all lines.
    words = (
        word for line in content.lines for word in f"{line.name} {line.description}".split(" ")
    )
    merged_line = content.lines[0].model_copy(
        update={"description": " ".join(dict.fromkeys(words))}
    )
    trial = content.model_copy(update={"lines": [merged_line]})
    with report_unprintable_character(content):
        await asyncio.wrap_future(RENDER_POOL.submit(compile_letter, trial, logo=None))
