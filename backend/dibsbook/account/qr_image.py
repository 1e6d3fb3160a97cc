from io import BytesIO

from PIL import Image, ImageOps

from dibsbook.errors import InvalidImageError, RequestTooLargeError

MAX_FILE_BYTES = 2 * 1024 * 1024
# The file plus its multipart framing.
MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 16 * 1024
MAX_SOURCE_PIXELS = 4096 * 4096
MAX_STORED_SIZE = (2048, 2048)
ACCEPTED_FORMATS = ("PNG", "JPEG", "WEBP")


def convert_to_png(content: bytes) -> bytes:
    """Re-encode an upload, so that only its pixels are stored and none of its metadata."""
    if len(content) > MAX_FILE_BYTES:
        raise RequestTooLargeError(
            f"file must be at most {MAX_FILE_BYTES} bytes, got {len(content)}."
        )
    image = _decode_image(content)
    image.thumbnail(MAX_STORED_SIZE)

    # A transparent code cannot be scanned from a dark chat background.
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    output = BytesIO()
    opaque_image.save(output, "PNG")
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            pixel_count = image.width * image.height
            if pixel_count <= MAX_SOURCE_PIXELS:
                return ImageOps.exif_transpose(image).convert("RGBA")
    except Exception as error:
        # For a corrupt file Pillow raises OSError, IndexError, TypeError, struct.error and others.
        raise InvalidImageError from error
    raise InvalidImageError(
        f"file must have at most {MAX_SOURCE_PIXELS} pixels, got {pixel_count}."
    )
