"""Re-encodes an uploaded photo: upright, in sRGB, without metadata, in several sizes."""

import io
from typing import IO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from apps.common.errors import ApiError

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_MEGAPIXELS = 64
# The longest edge of each size in pixels, largest first.
SIZES = {"large": 1600, "medium": 900, "small": 320}
WEBP_QUALITY = 80
WEBP_EFFORT = 2


def encode_image_sizes(file: IO[bytes]) -> dict[str, bytes]:
    """Return the WebP bytes of `file` by size name."""
    image = _decode_image(file)
    encoded_sizes = {}
    for size_name, edge_length in SIZES.items():
        image.thumbnail((edge_length, edge_length))
        output = io.BytesIO()
        image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_EFFORT)
        encoded_sizes[size_name] = output.getvalue()
    return encoded_sizes


def _decode_image(file: IO[bytes]) -> Image.Image:
    pixel_limit_error = ApiError(
        413,
        "image_too_many_pixels",
        f"The image exceeds {MAX_MEGAPIXELS} megapixels.",
        max_megapixels=MAX_MEGAPIXELS,
    )
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise pixel_limit_error
        image.draft(None, (SIZES["large"], SIZES["large"]))
        ImageOps.exif_transpose(image, in_place=True)
        return _convert_to_srgb(image)
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise ApiError(
            400, "image_unreadable", "file is not a complete JPEG, PNG, WebP or HEIC image."
        ) from error


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    color_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    converted_image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    converted_image.thumbnail((SIZES["large"], SIZES["large"]))
    if color_profile:
        try:
            ImageCms.profileToProfile(
                converted_image,
                io.BytesIO(color_profile),
                ImageCms.createProfile("sRGB"),
                inPlace=True,
            )
        except ImageCms.PyCMSError as error:
            raise ValueError("The color profile is invalid.") from error
    converted_image.info.clear()
    return converted_image
