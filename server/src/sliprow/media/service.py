"""Stores, finds and deletes images. Every lookup by key checks the owner here."""

import secrets
from collections.abc import Sequence
from io import BytesIO

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.auth.sessions import create_account_deleted_error, lock_active_account
from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode
from sliprow.media.models import Media

TOKEN_SIZE_BYTES = 16
DELETION_BATCH_SIZE = 200


def check_storage_limit(
    context: AppContext, session: Session, account: Account, added_bytes: int
) -> None:
    limit_bytes = context.settings.max_account_storage_bytes
    used_bytes = session.scalar(
        select(func.sum(Media.size_bytes)).where(Media.account_id == account.id)
    )
    if (used_bytes or 0) + added_bytes > limit_bytes:
        message = f"The account's images would exceed the limit of {limit_bytes} bytes."
        raise ApiError(ErrorCode.STORAGE_LIMIT_REACHED, message)


def store_media(context: AppContext, session: Session, account: Account, content: bytes) -> Media:
    lock_active_account(session, account.id)
    check_storage_limit(context, session, account, len(content))
    media = Media(
        key=secrets.token_hex(TOKEN_SIZE_BYTES),
        link_token=secrets.token_hex(TOKEN_SIZE_BYTES),
        account_id=account.id,
        size_bytes=len(content),
    )
    session.add(media)
    # The row comes first: after a crash, a row without an object expires, whereas an object
    # without a row would outlive its account.
    session.commit()
    # The lock makes a concurrent purge wait until the object exists.
    if session.get(Media, media.key, with_for_update=True) is None:
        raise create_account_deleted_error()
    context.media_store.write(media.key, BytesIO(content))
    session.commit()
    return media


def find_owned_media(session: Session, account: Account, keys: Sequence[str]) -> dict[str, Media]:
    """Map each of `keys` that `account` owns to its Media."""
    query = select(Media).where(Media.account_id == account.id, Media.key.in_(keys))
    return {media.key: media for media in session.scalars(query)}


def get_owned_media(session: Session, account: Account, key: str) -> Media:
    """Raise MEDIA_NOT_FOUND for an unknown key and for another account's key alike."""
    media = find_owned_media(session, account, [key]).get(key)
    if media is None:
        raise create_media_not_found_error()
    return media


def mark_media_saved(session: Session, account: Account, keys: Sequence[str]) -> list[Media]:
    """Exempt the images from expiry. Raise MEDIA_NOT_FOUND, changing none, if one is unknown."""
    media_by_key = find_owned_media(session, account, keys)
    if media_by_key.keys() != set(keys):
        raise create_media_not_found_error()
    for media in media_by_key.values():
        media.is_saved = True
    return [media_by_key[key] for key in keys]


def read_media(context: AppContext, media: Media) -> bytes:
    try:
        return context.media_store.read(media.key)
    except FileNotFoundError as error:
        raise create_media_not_found_error() from error


def delete_media(context: AppContext, session: Session, media: Media) -> None:
    context.media_store.delete(media.key)
    session.delete(media)


def delete_matching_media(context: AppContext, *conditions: ColumnElement[bool]) -> None:
    """Commit in batches, so that an interrupted run keeps its progress."""
    query = select(Media).where(*conditions).limit(DELETION_BATCH_SIZE).with_for_update()
    while True:
        with context.session_factory.begin() as session:
            batch = session.scalars(query).all()
            if not batch:
                return
            for media in batch:
                delete_media(context, session, media)


def create_media_not_found_error() -> ApiError:
    return ApiError(ErrorCode.MEDIA_NOT_FOUND, "The account has no image with this key.")
