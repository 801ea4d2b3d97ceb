"""Validates an uploaded image and encodes it again without its metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from palmares.errors import ApiError, ErrorCode, TooLargeError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
JPEG_QUALITY = 88


def convert_to_jpeg(file: BinaryIO, max_side: int) -> bytes:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            # Only the header has been read so far.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            source.draft(None, (max_side, max_side))
            icc_profile = source.info.get("icc_profile") if source.mode == "RGB" else None
            image = source.convert("RGB")
        image.thumbnail((max_side, max_side))
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise TooLargeError(
            ErrorCode.IMAGE_TOO_LARGE, f"the image must have at most {MAX_PIXEL_COUNT} pixels"
        ) from error
    except Exception as error:
        # Pillow's decoders report damaged data with many unrelated exception types.
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "file must be a complete JPEG, PNG or WebP image"
        ) from error

    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return output.getvalue()
