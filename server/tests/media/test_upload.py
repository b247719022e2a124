from io import BytesIO

import pytest
from PIL import ExifTags, Image

from sliprow.extraction.images import MAX_FILE_BYTES
from tests.support.images import create_image, post_file, upload_image


def download_image(client, user, key):
    response = client.get(f"/media/{key}", headers=user.headers).raise_for_status()
    return Image.open(BytesIO(response.content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "PDF"])
def test_upload_is_downloaded_as_a_jpeg(client, user, image_format):
    key = upload_image(client, user, create_image(image_format))["key"]

    assert download_image(client, user, key).format == "JPEG"


def test_stored_image_has_no_location(client, user):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    content = create_image(exif=exif, xmp=b"<exif:GPSLatitude>51,30N</exif:GPSLatitude>")

    image = download_image(client, user, upload_image(client, user, content)["key"])

    assert "exif" not in image.info
    assert "xmp" not in image.info


def test_stored_image_is_upright(client, user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    key = upload_image(client, user, create_image(size=(60, 40), exif=exif))["key"]

    assert download_image(client, user, key).size == (40, 60)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "file_empty", id="empty"),
        pytest.param(b"<svg></svg>", "not_an_image", id="text"),
        pytest.param(create_image()[:200], "not_an_image", id="truncated"),
    ],
)
def test_unusable_file_gets_a_typed_error(client, user, content, expected_code):
    assert post_file(client, user, content).json()["code"] == expected_code


def test_file_past_the_size_limit_is_refused(client, user):
    assert post_file(client, user, bytes(MAX_FILE_BYTES + 1)).json()["code"] == "file_too_large"


def test_image_past_the_pixel_limit_is_refused(client, user):
    buffer = BytesIO()
    Image.new("1", (8000, 8000)).save(buffer, "PNG")

    assert post_file(client, user, buffer.getvalue()).json()["code"] == "too_many_pixels"


@pytest.mark.parametrize(
    "body",
    [
        {"json": {}},
        {"data": {"file": "text"}},
        {"files": {"other": b"content"}},
        {"files": [("file", b"first"), ("file", b"second")]},
    ],
)
def test_body_without_exactly_one_file_part_is_refused(client, user, body):
    assert client.post("/media", headers=user.headers, **body).json()["code"] == "invalid_request"


def test_malformed_multipart_body_is_refused(client, user):
    headers = user.headers | {"Content-Type": "multipart/form-data; boundary=separator"}

    response = client.post("/media", content=b"no separator", headers=headers)

    assert response.json()["code"] == "invalid_request"


def test_upload_past_the_accounts_storage_limit_is_refused(client, create_client, user):
    upload_image(client, user)
    limited_client = create_client(max_account_storage_bytes=1000)

    response = post_file(limited_client, user, create_image())

    assert response.json()["code"] == "storage_limit_reached"


def test_storage_limit_counts_only_the_accounts_own_images(client, create_client, user, other_user):
    upload_image(client, other_user)
    limited_client = create_client(max_account_storage_bytes=1000)

    assert post_file(limited_client, user, create_image()).status_code == 200


def test_deletion_removes_the_stored_object(client, context, user):
    key = upload_image(client, user)["key"]

    client.delete(f"/media/{key}", headers=user.headers).raise_for_status()

    with pytest.raises(FileNotFoundError):
        context.media_store.read(key)


def test_image_missing_from_the_store_is_not_found(client, context, user):
    key = upload_image(client, user)["key"]
    context.media_store.delete(key)

    assert client.get(f"/media/{key}", headers=user.headers).json()["code"] == "media_not_found"
