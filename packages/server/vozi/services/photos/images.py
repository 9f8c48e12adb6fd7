"""Validates and converts images with Pillow."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from PIL import Image, ImageOps

from vozi.errors.uploads import InvalidImageError, TooManyPixelsError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 64
JPEG_QUALITY = 80


@contextmanager
def open_image(content: bytes) -> Iterator[Image.Image]:
    """Parse the header; Pillow decodes the pixels only when they are used."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            yield image
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(max_megapixels=MAX_MEGAPIXELS) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error


def check_image_header(content: bytes) -> None:
    with open_image(content) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise TooManyPixelsError(max_megapixels=MAX_MEGAPIXELS)


def convert_to_jpeg(content: bytes, max_side_px: int) -> bytes:
    """Apply the EXIF orientation, fit the image in a `max_side_px` square and drop its metadata."""
    with open_image(content) as image:
        image.thumbnail((max_side_px, max_side_px))
        pixels = ImageOps.exif_transpose(image).convert("RGBA")
    # A new image inherits no EXIF, XMP or comment, and gives transparency a background.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
