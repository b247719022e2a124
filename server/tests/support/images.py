from io import BytesIO

from PIL import Image


def create_image(image_format="JPEG", size=(60, 40), color="white", **save_options):
    buffer = BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_file(client, user, content):
    return client.post("/media", files={"file": ("photo.jpg", content)}, headers=user.headers)


def upload_image(client, user, content=None):
    """Return `{key, url}`."""
    return post_file(client, user, content or create_image()).raise_for_status().json()
