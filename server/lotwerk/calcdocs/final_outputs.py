"""Renders the files of a final document in a worker process.

The payment code and the e-invoice are built in pure Python, so a thread would stall requests.
"""

from functools import partial

from anyio import CapacityLimiter

from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.calcdocs.models import CalcDocKind
from lotwerk.einvoices.formats import build_xrechnung_xml, build_zugferd_pdf
from lotwerk.letters.renderer import compile_letter
from lotwerk.workers import run_in_worker

# With two, one long document does not delay the others.
WORKER_PROCESS_LIMITER = CapacityLimiter(2)


def build_outputs(content: CalcDocContent, logo: bytes | None) -> dict[str, bytes]:
    letter_pdf = compile_letter(content, logo)
    if content.kind is CalcDocKind.QUOTE:
        return {"pdf": letter_pdf}
    outputs = {"pdf": build_zugferd_pdf(content, letter_pdf)}
    if content.snapshot.buyer.buyer_reference:
        outputs["xml"] = build_xrechnung_xml(content)
    return outputs


async def render_outputs(content: CalcDocContent, *, logo: bytes | None) -> dict[str, bytes]:
    """Return the PDF and any XRechnung, by file extension."""
    job = partial(build_outputs, content, logo)
    return await run_in_worker(job, limiter=WORKER_PROCESS_LIMITER)
