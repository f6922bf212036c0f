"""Turns an upload into JPEG files that hold its pixels and nothing else."""

from dataclasses import dataclass
from io import BytesIO
from threading import BoundedSemaphore

from gevent import get_hub
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from ransel.core.errors import BusinessRuleError
from ransel.core.limits import MAX_PHOTO_PIXELS

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "GIF")
IMAGE_LONG_EDGE = 2000
THUMBNAIL_LONG_EDGE = 720
JPEG_QUALITY = 82

# One decoded image can take hundreds of megabytes.
_encoder_semaphore = BoundedSemaphore(2)


@dataclass(frozen=True)
class EncodedPhoto:
    image: bytes
    thumbnail: bytes
    width: int
    height: int


def encode_photo(content: bytes) -> EncodedPhoto:
    """Run Pillow on a native thread, so that the gevent worker keeps serving its other connections."""
    with _encoder_semaphore:
        result: EncodedPhoto | BusinessRuleError = get_hub().threadpool.apply(_convert_upload, (content,))
    if isinstance(result, BusinessRuleError):
        raise result
    return result


def _convert_upload(content: bytes) -> EncodedPhoto | BusinessRuleError:
    """Return the error for invalid `content`, because gevent's thread pool logs a raised one as a crash."""
    size_error = BusinessRuleError("photo_too_large", f"The image exceeds {MAX_PHOTO_PIXELS} pixels.", field="photo")
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PHOTO_PIXELS:
                return size_error
            image = _copy_upright_pixels(source)
    except Image.DecompressionBombError:
        return size_error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        message = f"The request body is not a complete image in one of the formats {', '.join(ACCEPTED_FORMATS)}."
        return BusinessRuleError("invalid_image", message, field="photo")

    thumbnail = _shrink_image(image, THUMBNAIL_LONG_EDGE)
    return EncodedPhoto(_encode_jpeg(image), _encode_jpeg(thumbnail), image.width, image.height)


def _copy_upright_pixels(source: Image.Image) -> Image.Image:
    upright_image = ImageOps.exif_transpose(_shrink_image(source, IMAGE_LONG_EDGE)).convert("RGBA")
    # A new image inherits no EXIF, XMP or comment from `source`.
    image = Image.new("RGB", upright_image.size, "white")
    image.paste(upright_image, mask=upright_image)
    return image


def _shrink_image(image: Image.Image, long_edge: int) -> Image.Image:
    """Keep at least one pixel of the short edge, which `Image.thumbnail` can round to zero."""
    scale = min(1, long_edge / max(image.size))
    return image.resize((max(1, round(image.width * scale)), max(1, round(image.height * scale))), reducing_gap=2)


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, progressive=True)
    return buffer.getvalue()
