"""Validates and converts images with Pillow."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from PIL import Image, ImageOps

from vozi.errors.uploads import InvalidImageError, TooManyPixelsError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 64
# These decoders hold several copies of the pixels, so they have lower limits.
MAX_PROGRESSIVE_JPEG_MEGAPIXELS = 32
MAX_WEBP_MEGAPIXELS = 16
# JPEG's own limit. Pillow allocates memory per row, and a PNG can have millions of them.
MAX_ORIGINAL_SIDE_PX = 65_535
SUBSAMPLED_SIDE_PX = 2560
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
        max_megapixels = get_max_megapixels(image)
        if image.width * image.height > max_megapixels * 1_000_000:
            raise TooManyPixelsError(max_megapixels=max_megapixels)
        if max(image.size) > MAX_ORIGINAL_SIDE_PX:
            raise InvalidImageError


def get_max_megapixels(image: Image.Image) -> int:
    if image.format == "WEBP":
        return MAX_WEBP_MEGAPIXELS
    return MAX_PROGRESSIVE_JPEG_MEGAPIXELS if "progressive" in image.info else MAX_MEGAPIXELS


def convert_to_jpeg(content: bytes, max_side_px: int) -> bytes:
    """Apply the EXIF orientation, fit the image in a `max_side_px` square and drop its metadata."""
    with open_image(content) as image:
        if image.has_transparency_data:
            # Every filter except NEAREST first makes a full-size copy with premultiplied alpha.
            image.thumbnail((SUBSAMPLED_SIDE_PX, SUBSAMPLED_SIDE_PX), Image.Resampling.NEAREST)
        image.thumbnail((max_side_px, max_side_px))
        pixels = ImageOps.exif_transpose(image).convert("RGBA")
    # A new image inherits no EXIF, XMP or comment, and gives transparency a background.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
