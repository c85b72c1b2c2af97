from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from lotwerk.input_limits import MAX_UPLOAD_BYTES
from tests.factories import read_error, upload_file
from tests.files.factories import build_image, encode_image


def post_file(client, content, **form):
    return client.post("/files", files={"file": ("upload", content)}, data=form)


def download_thumbnail(client, content):
    url = upload_file(client, content=content)["url"]
    return Image.open(BytesIO(client.get(f"{url}/thumbnail").content))


def build_jpeg_claiming_size(width, height):
    """Return a small JPEG whose frame header states another size."""
    content = build_image()
    size_offset = content.index(b"\xff\xc0") + 5
    return (
        content[:size_offset] + height.to_bytes(2) + width.to_bytes(2) + content[size_offset + 4 :]
    )


def test_upload_without_ref_gets_a_ref_and_its_url(owner_client):
    uploaded = post_file(owner_client, b"notes").json()

    assert uploaded["url"] == f"/files/{uploaded['fileRef']}"


def test_repeated_upload_keeps_only_the_first_content(owner_client, count_objects):
    file_ref = str(uuid4())
    upload_file(owner_client, content=b"first", file_ref=file_ref)

    upload_file(owner_client, content=build_image(), file_ref=file_ref)

    assert owner_client.get(f"/files/{file_ref}").content == b"first"
    assert count_objects() == 1


def test_refused_upload_leaves_no_object(owner_client, worker_client, count_objects):
    file_ref = upload_file(owner_client)["fileRef"]

    response = post_file(worker_client, build_image(), fileRef=file_ref)

    assert read_error(response) == (404, "not_found")
    assert count_objects() == 1


@pytest.mark.parametrize("mode", ["1", "P", "LA", "I;16"])
def test_large_png_gets_thumbnail_in_any_mode(owner_client, mode):
    content = encode_image(Image.new(mode, (3200, 100)), "PNG")

    assert download_thumbnail(owner_client, content).size == (640, 20)


def test_empty_file_is_refused(owner_client):
    assert read_error(post_file(owner_client, b"")) == (422, "file_empty")


def test_file_one_byte_above_the_limit_is_refused_with_the_limit(owner_client):
    response = post_file(owner_client, bytes(MAX_UPLOAD_BYTES + 1))

    assert read_error(response) == (413, "payload_too_large")
    assert response.json()["details"] == {"limitMb": "50"}


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "GIF", "WEBP"])
@pytest.mark.parametrize("kept_bytes", [16, 2_000])
def test_truncated_image_is_refused(owner_client, count_objects, image_format, kept_bytes):
    response = post_file(owner_client, build_image(image_format)[:kept_bytes])

    assert read_error(response) == (422, "file_corrupt")
    assert count_objects() == 0


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_001, 10_000), (60_000, 60_000)])
def test_image_above_100_megapixels_is_refused(owner_client, size):
    response = post_file(owner_client, build_jpeg_claiming_size(*size))

    assert read_error(response) == (422, "image_too_large")


def test_image_is_stored_unchanged(owner_client):
    content = build_image()

    url = upload_file(owner_client, content=content)["url"]

    assert owner_client.get(url).content == content


def test_thumbnail_applies_exif_orientation_6(owner_client):
    image = Image.new("L", (1000, 750), "black")
    image.paste("white", (0, 0, 500, 750))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    thumbnail = download_thumbnail(owner_client, encode_image(image, exif=exif))

    assert thumbnail.size == (480, 640)
    assert thumbnail.getpixel((240, 0)) == (255, 255, 255)


def test_thumbnail_has_no_gps_position(owner_client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (50.0, 6.0, 0.0)}

    thumbnail = download_thumbnail(owner_client, encode_image(Image.new("L", (8, 8)), exif=exif))

    assert dict(thumbnail.getexif()) == {}


def test_transparent_area_is_white_in_the_thumbnail(owner_client):
    thumbnail = download_thumbnail(owner_client, encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert thumbnail.getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("CMYK", "JPEG"), ("1", "PNG"), ("P", "PNG"), ("LA", "PNG"), ("I;16", "PNG")],
)
def test_thumbnail_is_made_from_any_color_mode(owner_client, mode, image_format):
    content = encode_image(Image.new(mode, (3200, 800)), image_format)

    assert download_thumbnail(owner_client, content).size == (640, 160)


def test_file_that_is_no_image_has_no_thumbnail(owner_client):
    url = upload_file(owner_client)["url"]

    assert read_error(owner_client.get(f"{url}/thumbnail")) == (404, "not_found")
