from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.factories import create_record


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_image(image_format="JPEG", *, size=(200, 150)):
    return encode_image(Image.effect_noise(size, 50), image_format)


def create_photo(client, *, project_id, **fields):
    fields = {"file_ref": str(uuid4()), "taken_at": "2027-01-12T09:30:00Z"} | fields
    return create_record(client, "/photos", project_id=project_id, **fields)


def create_document(client, *, project_id, **fields):
    fields = {"file_ref": str(uuid4()), "name": "Grundriss.pdf", "mime": "application/pdf"} | fields
    return create_record(client, "/documents", project_id=project_id, **fields)
