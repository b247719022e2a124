import re

import pytest

from sliprow.media.links import build_image_link, get_media_keys_by_link
from sliprow.media.service import mark_media_saved
from tests.support.images import create_image, upload_image
from tests.support.users import delete_account, load_account


@pytest.fixture
def keys(client, user):
    contents = [create_image(color=color) for color in ("red", "blue")]
    return [upload_image(client, user, content)["key"] for content in contents]


@pytest.fixture
def link(context, user, keys):
    with context.session_factory.begin() as session:
        media_list = mark_media_saved(session, load_account(context, user), keys)
    return build_image_link(context.settings, media_list)


def download_linked_images(client, link):
    paths = re.findall(r'<img src="(/images/[^"]+)"', client.get(link).text)
    return [client.get(path).content for path in paths]


def read_keys(context, user, link):
    with context.session_factory() as session:
        return get_media_keys_by_link(session, load_account(context, user), [link])[link]


def test_link_shows_all_images_in_order_without_a_login(client, context, keys, link):
    assert download_linked_images(client, link) == [context.media_store.read(key) for key in keys]


def test_link_leaves_out_a_deleted_image(client, context, user, keys, link):
    client.delete(f"/media/{keys[0]}", headers=user.headers)

    assert download_linked_images(client, link) == [context.media_store.read(keys[1])]


def test_link_stops_working_when_its_images_are_deleted(client, user, keys, link):
    for key in keys:
        client.delete(f"/media/{key}", headers=user.headers)

    assert client.get(link).status_code == 404


def test_link_stops_working_as_soon_as_account_deletion_starts(client, user, link):
    delete_account(client, user)

    assert client.get(link).status_code == 404


def test_link_is_not_indexed_cached_or_sent_as_a_referrer(client, link):
    headers = client.get(link).headers

    assert "noindex" in headers["X-Robots-Tag"]
    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"


def test_key_does_not_open_as_a_link(client, keys):
    assert client.get(f"/images/{keys[0]}/image.jpg").status_code == 404


def test_link_is_read_back_as_the_owners_keys(context, user, keys, link):
    assert read_keys(context, user, link) == keys


def test_link_gives_another_account_no_keys(context, other_user, link):
    assert read_keys(context, other_user, link) == []


@pytest.mark.parametrize("text", ["", "see my drawer", "https://testserver/images/\x00"])
def test_other_text_in_the_link_cell_gives_no_keys(context, user, text):
    assert read_keys(context, user, text) == []
