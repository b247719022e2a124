"""The privacy page and the page behind a row's ImageLink."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from sliprow.context import Context, DatabaseSession
from sliprow.exports.service import EXPORT_LIFETIME
from sliprow.media.links import find_linked_media, split_link_tokens
from sliprow.media.service import create_media_not_found_error, read_media
from sliprow.pages.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/privacy")
def show_privacy_page(context: Context) -> HTMLResponse:
    return render_page(
        "privacy.html",
        contact_email=context.settings.contact_email,
        unsaved_media_retention_days=context.settings.unsaved_media_retention_days,
        export_lifetime_hours=EXPORT_LIFETIME // timedelta(hours=1),
    )


@router.get("/images/{tokens}")
def show_images_page(tokens: str, session: DatabaseSession) -> HTMLResponse:
    media_list = find_linked_media(session, split_link_tokens(tokens))
    if not media_list:
        return render_page("images_gone.html", HTTPStatus.NOT_FOUND)
    return render_page("images.html", tokens=[media.link_token for media in media_list])


@router.get("/images/{token}/image.jpg")
def download_linked_image(token: str, context: Context, session: DatabaseSession) -> Response:
    media_list = find_linked_media(session, split_link_tokens(token))
    if not media_list:
        raise create_media_not_found_error()
    return Response(read_media(context, media_list[0]), media_type="image/jpeg")
