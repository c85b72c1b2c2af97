"""Determines what an upload contains. The name and type that the client declares are ignored."""

import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.input_limits import MAX_IMAGE_PIXELS

THUMBNAIL_MIME = "image/jpeg"
# Large enough for a photo in a printed protocol, which the phone must produce offline.
THUMBNAIL_SIZE = (640, 640)
THUMBNAIL_QUALITY = 80

# Any other content, HTML and SVG included, is opaque, so that no browser executes it.
OPAQUE_MIME = "application/octet-stream"
SIGNATURE_LENGTH = 12
SIGNATURES_BY_MIME = {
    "application/pdf": re.compile(rb"%PDF-"),
    "image/gif": re.compile(rb"GIF8[79]a"),
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG\r\n\x1a\n"),
    "image/webp": re.compile(rb"RIFF....WEBP", re.DOTALL),
}
IMAGE_FORMATS = ("GIF", "JPEG", "PNG", "WEBP")

# A PNG at the pixel limit takes 400 MB once decoded, so few images are decoded at a time.
decoding_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image-decoder")
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS


@dataclass(frozen=True)
class InspectedContent:
    mime: str
    thumbnail: bytes | None


def detect_mime(content: BinaryIO) -> str:
    header = content.read(SIGNATURE_LENGTH)
    content.seek(0)
    for mime, signature in SIGNATURES_BY_MIME.items():
        if signature.match(header):
            return mime
    return OPAQUE_MIME


def decode_reduced_image(content: BinaryIO) -> Image.Image:
    """Return the image upright, in RGBA and no larger than `THUMBNAIL_SIZE`."""
    image = Image.open(content, formats=IMAGE_FORMATS)
    # Pillow itself only warns until an image has twice as many pixels as its limit.
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise Image.DecompressionBombError
    image.thumbnail(THUMBNAIL_SIZE)
    return ImageOps.exif_transpose(image).convert("RGBA")


def flatten_on_white(rgba_image: Image.Image) -> Image.Image:
    rgb_image = Image.new("RGB", rgba_image.size, "white")
    rgb_image.paste(rgba_image, mask=rgba_image)
    return rgb_image


def create_thumbnail(content: BinaryIO) -> bytes:
    """Return a JPEG without metadata, in which transparent areas are white."""
    try:
        image = decode_reduced_image(content)
    except (Image.DecompressionBombError, Image.DecompressionBombWarning):
        raise InvalidInputError(
            ErrorCode.IMAGE_TOO_LARGE, f"image exceeds max_pixels={MAX_IMAGE_PIXELS}"
        ) from None
    except Exception as error:
        # Pillow's decoders report damage as OSError, SyntaxError, struct.error and several more.
        raise InvalidInputError(
            ErrorCode.FILE_CORRUPT, f"decoding the image raised {type(error).__name__}"
        ) from error
    output = BytesIO()
    flatten_on_white(image).save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return output.getvalue()


async def inspect_content(content: BinaryIO) -> InspectedContent:
    """Raise for a corrupt or oversized image. Leave `content` at its start."""
    mime = detect_mime(content)
    if not mime.startswith("image/"):
        return InspectedContent(mime, thumbnail=None)
    thumbnail = await asyncio.wrap_future(decoding_executor.submit(create_thumbnail, content))
    content.seek(0)
    return InspectedContent(mime, thumbnail)
