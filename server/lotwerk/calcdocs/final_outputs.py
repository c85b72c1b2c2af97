"""Renders the files of a final document in a worker process.

The payment code and the e-invoice are built in pure Python, so a thread would stall requests.
"""

import logging

from anyio import CapacityLimiter, to_process

from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.calcdocs.models import CalcDocKind
from lotwerk.einvoices.formats import build_xrechnung_xml, build_zugferd_pdf
from lotwerk.letters.renderer import compile_letter
from lotwerk.log_format import describe_exception_chain

logger = logging.getLogger(__name__)

# With two, one long document does not delay the others.
WORKER_PROCESS_LIMITER = CapacityLimiter(2)


class RenderError(Exception):
    """Its argument describes the cause, whose traceback would not survive the way from a worker."""


def build_outputs(content: CalcDocContent, logo: bytes | None) -> dict[str, bytes]:
    letter_pdf = compile_letter(content, logo)
    if content.kind is CalcDocKind.QUOTE:
        return {"pdf": letter_pdf}
    outputs = {"pdf": build_zugferd_pdf(content, letter_pdf)}
    if content.snapshot.buyer.buyer_reference:
        outputs["xml"] = build_xrechnung_xml(content)
    return outputs


def build_outputs_in_worker(content: CalcDocContent, logo: bytes | None) -> dict[str, bytes]:
    try:
        return build_outputs(content, logo)
    except Exception as error:
        raise RenderError(describe_exception_chain(error)) from error


async def render_outputs(content: CalcDocContent, *, logo: bytes | None) -> dict[str, bytes]:
    """Return the PDF and any XRechnung, by file extension."""
    try:
        return await to_process.run_sync(
            build_outputs_in_worker, content, logo, limiter=WORKER_PROCESS_LIMITER
        )
    except RenderError as error:
        logger.error("worker process failed", extra={"fields": {"exceptions": error.args[0]}})
        raise
