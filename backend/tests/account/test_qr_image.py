from hashlib import sha256
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.client import get_error
from tests.support.records import encode_image

MAX_FILE_BYTES = 2 * 1024 * 1024


def download_content(device):
    return device.send_request("GET", "/account/qr-image").raise_for_status().content


def download_image(device):
    return Image.open(BytesIO(download_content(device)))


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP"])
def test_upload_reaches_another_device_as_png(device, second_device, image_format):
    device.upload_qr_image(encode_image(image_format))
    image = download_image(second_device)
    assert (image.format, image.size) == ("PNG", (40, 20))


def test_upload_returns_the_hash_of_the_stored_png(device):
    response = device.upload_qr_image(encode_image("JPEG"))
    assert response.json() == {"qrImageHash": sha256(download_content(device)).hexdigest()}


def test_next_pull_reports_the_new_hash(device):
    device.upload_qr_image(encode_image(color="red"))
    cursor = device.sync_records()["cursor"]
    expected_hash = device.upload_qr_image(encode_image(color="blue")).json()["qrImageHash"]
    assert device.pull_all_records(cursor)["settings"]["qrImageHash"] == expected_hash


def test_upload_replaces_the_previous_image(device):
    device.upload_qr_image(encode_image(color="red"))
    device.upload_qr_image(encode_image(color="blue"))
    assert download_image(device).getpixel((0, 0)) == (0, 0, 255)


def test_repeated_upload_does_not_advance_the_cursor(device):
    device.upload_qr_image(encode_image())
    cursor = device.sync_records()["cursor"]
    device.upload_qr_image(encode_image())
    assert device.sync_records(cursor)["cursor"] == cursor


def test_metadata_and_trailing_bytes_are_removed(device):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    device.upload_qr_image(encode_image(exif=exif) + b"private")
    assert b"private" not in download_content(device)


def test_exif_orientation_is_applied(device):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    device.upload_qr_image(encode_image("JPEG", exif=exif))
    assert download_image(device).size == (20, 40)


def test_transparent_pixels_become_white(device):
    device.upload_qr_image(encode_image(mode="RGBA", color=(0, 0, 0, 0)))
    assert download_image(device).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(encode_image()[:45], id="truncated"),
        pytest.param(encode_image("GIF"), id="unsupported format"),
        pytest.param(encode_image(mode="1", size=(4097, 4096)), id="too many pixels"),
    ],
)
def test_invalid_image_is_refused_and_keeps_the_previous_one(device, content):
    device.upload_qr_image(encode_image(color="red"))
    assert get_error(device.upload_qr_image(content)) == (422, "invalid_image")
    assert download_image(device).getpixel((0, 0)) == (255, 0, 0)


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_FILE_BYTES, 200), (MAX_FILE_BYTES + 1, 413)]
)
def test_file_is_limited_to_two_megabytes(device, byte_count, expected_status):
    response = device.upload_qr_image(encode_image().ljust(byte_count, b"\0"))
    assert response.status_code == expected_status


def test_deleted_image_is_not_found(device):
    device.upload_qr_image(encode_image())
    device.send_request("DELETE", "/account/qr-image")
    assert get_error(device.send_request("GET", "/account/qr-image")) == (404, "not_found")


def test_next_pull_reports_the_deletion(device):
    device.upload_qr_image(encode_image())
    cursor = device.sync_records()["cursor"]
    device.send_request("DELETE", "/account/qr-image")
    assert device.pull_all_records(cursor)["settings"]["qrImageHash"] is None


def test_deleting_a_missing_image_succeeds(device):
    assert device.send_request("DELETE", "/account/qr-image").status_code == 204


def test_image_with_corrupt_exif_is_refused(device):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "text"
    # Renumber the tag, so that a numeric one holds text.
    corrupt_exif = exif.tobytes().replace(
        ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )
    response = device.upload_qr_image(encode_image("JPEG", exif=corrupt_exif, dpi=(72, 72)))
    assert get_error(response) == (422, "invalid_image")
