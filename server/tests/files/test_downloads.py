from random import Random

import pytest

from tests.factories import read_error, upload_file
from tests.files.factories import build_image

DIGITS = b"0123456789"


def download_file(client, *, headers=None, **upload):
    return client.get(upload_file(client, **upload)["url"], headers=headers)


def test_file_of_several_parts_arrives_intact(owner_client):
    content = Random(0).randbytes(11 * 1024 * 1024)

    response = download_file(owner_client, content=content)

    assert response.content == content
    assert response.headers["Content-Length"] == str(len(content))


@pytest.mark.parametrize(
    ("name", "content", "expected_mime"),
    [
        pytest.param("plan.txt", b"%PDF-1.7", "application/pdf", id="pdf"),
        pytest.param("photo.html", build_image("JPEG"), "image/jpeg", id="jpeg"),
        pytest.param("photo.jpg", build_image("PNG"), "image/png", id="png"),
        pytest.param("page.html", b"<html></html>", "application/octet-stream", id="html"),
        pytest.param("logo.svg", b"<svg></svg>", "application/octet-stream", id="svg"),
        pytest.param("photo.jpg", b"<html></html>", "application/octet-stream", id="misnamed"),
    ],
)
def test_content_type_follows_the_content(owner_client, name, content, expected_mime):
    response = download_file(owner_client, content=content, name=name)

    assert response.headers["Content-Type"] == expected_mime


def test_browser_is_told_not_to_execute_the_content(owner_client):
    headers = download_file(owner_client).headers

    assert headers["Content-Disposition"].startswith("attachment;")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Content-Security-Policy"] == "default-src 'none'; sandbox"


@pytest.mark.parametrize(
    ("name", "ascii_name", "encoded_name"),
    [
        ("Maße Bad/Küche.pdf", "Ma_e Bad_K_che.pdf", "Ma%C3%9Fe%20Bad_K%C3%BCche.pdf"),
        ('Rohr 1";\r\nneu.pdf', "Rohr 1___neu.pdf", "Rohr%201%22%3B_neu.pdf"),
    ],
)
def test_display_name_is_encoded_in_the_header(owner_client, name, ascii_name, encoded_name):
    response = download_file(owner_client, name=name)

    assert response.headers["Content-Disposition"] == (
        f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{encoded_name}"
    )


@pytest.mark.parametrize(
    ("range_header", "expected_content", "expected_range"),
    [
        ("bytes=0-0", b"0", "bytes 0-0/10"),
        ("bytes=2-4", b"234", "bytes 2-4/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
        ("bytes=-2", b"89", "bytes 8-9/10"),
        ("bytes=-99", DIGITS, "bytes 0-9/10"),
    ],
)
def test_range_returns_the_selected_bytes(
    owner_client, range_header, expected_content, expected_range
):
    response = download_file(owner_client, content=DIGITS, headers={"Range": range_header})

    assert (response.status_code, response.content) == (206, expected_content)
    assert response.headers["Content-Range"] == expected_range


@pytest.mark.parametrize("range_header", ["bytes=10-", "bytes=5-2", "bytes=-0"])
def test_range_without_bytes_returns_416(owner_client, range_header):
    response = download_file(owner_client, content=DIGITS, headers={"Range": range_header})

    assert (response.status_code, response.headers["Content-Range"]) == (416, "bytes */10")


@pytest.mark.parametrize("range_header", ["bytes=-", "bytes=0-1,4-5", "lines=1-2", "bytes=a-b"])
def test_unsupported_range_returns_the_whole_file(owner_client, range_header):
    response = download_file(owner_client, content=DIGITS, headers={"Range": range_header})

    assert (response.status_code, response.content) == (200, DIGITS)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "GIF", "WEBP"])
def test_image_is_not_compressed_again(owner_client, image_format):
    response = download_file(owner_client, content=build_image(image_format))

    assert "Content-Encoding" not in response.headers


def test_file_whose_object_is_missing_is_not_found(owner_client, file_store, execute_sql):
    upload = upload_file(owner_client)
    statement = "SELECT object_key FROM stored_files WHERE file_ref = :file_ref"
    [(object_key,)] = execute_sql(statement, file_ref=upload["fileRef"])
    file_store.delete(object_key)

    assert read_error(owner_client.get(upload["url"])) == (404, "not_found")
