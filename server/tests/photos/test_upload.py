from io import BytesIO

import gevent
import pytest
from PIL import ExifTags, Image

from ransel.core.limits import MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES
from ransel.photos.images import encode_photo
from tests.support.guardian import get_error
from tests.support.photos import build_image, send_upload, upload_photo


def download_image(guardian, path):
    return Image.open(BytesIO(guardian.get(path).data))


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_stored_photo_has_no_metadata(guardian, suffix):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (59.0, 54.0, 50.0)
    photo_id = upload_photo(guardian, build_image(exif=exif, comment="Storgata 1", xmp=b"<x>Storgata 1</x>"))

    image = download_image(guardian, f"/photos/{photo_id}{suffix}")

    assert dict(image.getexif()) == {}
    assert b"Storgata" not in guardian.received_bytes


def test_rotated_photo_is_stored_upright_with_a_2000_pixel_long_edge(guardian):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = send_upload(guardian, build_image((4032, 3024), exif=exif)).json

    assert (photo["width"], photo["height"]) == (1500, 2000)
    assert download_image(guardian, f"/photos/{photo['id']}").size == (1500, 2000)
    assert download_image(guardian, f"/photos/{photo['id']}/thumbnail").size == (540, 720)


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP", "GIF"])
def test_other_formats_are_converted_to_jpeg(guardian, image_format):
    photo_id = upload_photo(guardian, build_image(image_format=image_format))

    image = download_image(guardian, f"/photos/{photo_id}")

    assert (image.format, image.size) == ("JPEG", (40, 30))


def test_narrow_image_keeps_one_pixel_of_its_short_edge(guardian):
    photo_id = upload_photo(guardian, build_image((9000, 1)))

    assert download_image(guardian, f"/photos/{photo_id}").size == (2000, 1)


def test_transparent_pixels_become_white(guardian):
    photo_id = upload_photo(guardian, build_image(image_format="PNG", mode="RGBA"))

    assert download_image(guardian, f"/photos/{photo_id}").getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content", [b"A text file named a.jpg", b"", build_image((400, 300))[:900]], ids=["text", "empty", "truncated"]
)
def test_upload_rejects_a_file_that_is_no_image(guardian, content):
    assert get_error(send_upload(guardian, content)) == (422, "invalid_image")


@pytest.mark.parametrize("size", [(8000, 6300), (20_000, 20_000)])
def test_upload_rejects_more_than_50_megapixels(guardian, size):
    assert get_error(send_upload(guardian, build_image(size, "PNG", mode="1"))) == (422, "photo_too_large")


def test_upload_rejects_more_than_15_mebibytes(guardian):
    assert get_error(send_upload(guardian, bytes(MAX_PHOTO_BYTES + 1))) == (413, "body_too_large")


def test_upload_can_exceed_the_json_body_limit(guardian):
    assert send_upload(guardian, build_image() + bytes(MAX_JSON_BODY_BYTES)).status_code == 201


def test_repeated_upload_returns_the_same_photo(guardian):
    first_photo = send_upload(guardian, build_image(), client_id="a").json

    assert send_upload(guardian, build_image(), client_id="a").json["id"] == first_photo["id"]


def test_other_greenlets_run_during_encoding():
    content = build_image()
    other_greenlet = gevent.spawn(lambda: None)

    encode_photo(content)

    assert other_greenlet.successful()
