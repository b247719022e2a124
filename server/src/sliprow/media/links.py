"""ImageLink URLs: `<public_url>/images/<token>-<token>`, with one token for each image."""

import re
from collections.abc import Iterable, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.media.models import Media
from sliprow.settings import Settings

PATH_PREFIX = "/images/"
TOKENS_PATTERN = re.compile(r"[0-9a-f]{32}(-[0-9a-f]{32})*")


def build_image_link(settings: Settings, media_list: Sequence[Media]) -> str:
    tokens = "-".join(media.link_token for media in media_list)
    return f"{settings.public_url}{PATH_PREFIX}{tokens}"


def split_link_tokens(path_segment: str) -> list[str]:
    """Return no tokens for a malformed `path_segment`."""
    return path_segment.split("-") if TOKENS_PATTERN.fullmatch(path_segment) else []


def parse_link_tokens(link: str) -> list[str]:
    """The host is ignored, so links from before a change of PUBLIC_URL are still read back."""
    _, _, path_segment = link.strip().partition(PATH_PREFIX)
    return split_link_tokens(path_segment)


def get_media_keys_by_link(
    session: Session, account: Account, links: Iterable[str]
) -> dict[str, list[str]]:
    """Map each link to the keys of its images that still exist and that `account` owns."""
    tokens_by_link = {link: parse_link_tokens(link) for link in links}
    all_tokens = {token for tokens in tokens_by_link.values() for token in tokens}
    query = select(Media).where(Media.account_id == account.id, Media.link_token.in_(all_tokens))
    key_by_token = {media.link_token: media.key for media in session.scalars(query)}
    return {
        link: [key_by_token[token] for token in tokens if token in key_by_token]
        for link, tokens in tokens_by_link.items()
    }


def find_linked_media(session: Session, tokens: Sequence[str]) -> list[Media]:
    """Return the images in the order of `tokens`. A requested deletion ends the links at once."""
    query = (
        select(Media)
        .join(Account)
        .where(Media.link_token.in_(tokens), Account.deletion_requested_at.is_(None))
    )
    return sorted(session.scalars(query), key=lambda media: tokens.index(media.link_token))
