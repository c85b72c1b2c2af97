"""The letter's images as SVG text, because Typst's `sys.inputs` holds only strings."""

import base64
import io
import logging
from decimal import Decimal

from PIL import Image, ImageOps
from segno.helpers import make_epc_qr

from lotwerk.files.content import flatten_on_white

logger = logging.getLogger(__name__)

# The letterhead's 60 × 22 mm at about 380 dpi.
MAX_LOGO_SIZE_PX = (900, 330)
LOGO_FORMATS = ("PNG", "JPEG", "WEBP", "GIF")
MAX_EPC_NAME_BYTES = 70


def build_payment_code_svg(*, name: str, iban: str, amount: Decimal, reference: str) -> str:
    """Return the EPC QR code (GiroCode) of a SEPA transfer. `name` must have no line break."""
    short_name = name.encode()[:MAX_EPC_NAME_BYTES].decode(errors="ignore")
    output = io.BytesIO()
    make_epc_qr(short_name, iban, amount, text=reference).save(output, kind="svg", light="white")
    return output.getvalue().decode()


def build_logo_svg(logo: bytes) -> str:
    """Return the logo as an RGB image on white, or "" if it cannot be decoded.

    Re-encoding drops the colour profiles and modes that PDF/A would refuse.
    """
    try:
        with Image.open(io.BytesIO(logo), formats=LOGO_FORMATS) as source:
            image = ImageOps.exif_transpose(source).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        logger.warning("logo with size_bytes=%d cannot be decoded and is omitted", len(logo))
        return ""
    image.thumbnail(MAX_LOGO_SIZE_PX)
    output = io.BytesIO()
    flatten_on_white(image).save(output, "JPEG", quality=95, subsampling=0)
    data_uri = f"data:image/jpeg;base64,{base64.b64encode(output.getvalue()).decode()}"
    size = f'width="{image.width}" height="{image.height}"'
    return f'<svg xmlns="http://www.w3.org/2000/svg" {size}><image {size} href="{data_uri}"/></svg>'
