from http import HTTPStatus

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Request, Response
from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from sliprow.accounts.models import Account
from sliprow.auth.dependencies import CurrentAccount
from sliprow.context import AppContext, Context, DatabaseSession
from sliprow.errors import ApiError, ErrorCode
from sliprow.extraction.images import ImageError, decode_image, encode_jpeg
from sliprow.media import service
from sliprow.media.links import build_image_link
from sliprow.media.schemas import MediaKey, UploadedMedia

MAX_CONCURRENT_CONVERSIONS = 4
BINARY_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}

router = APIRouter(prefix="/media", tags=["media"])
# Bounds memory: the largest accepted image takes about 200 MB to decode.
conversion_limiter = CapacityLimiter(MAX_CONCURRENT_CONVERSIONS)


class JpegResponse(Response):
    media_type = "image/jpeg"


# The route parses the form itself, because FastAPI buffers a declared body before it
# authenticates the request.
@router.post("", openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_media(
    request: Request, account: CurrentAccount, context: Context, session: DatabaseSession
) -> UploadedMedia:
    """Store an image or a PDF as an upright JPEG without metadata."""
    await to_thread.run_sync(_check_storage_is_not_full, context, session, account)
    async with request.form(max_files=1, max_fields=0) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise ApiError(ErrorCode.INVALID_REQUEST, "The body has no file part named 'file'.")
        content = await to_thread.run_sync(_convert_to_jpeg, file, limiter=conversion_limiter)
    media = await to_thread.run_sync(service.store_media, context, session, account, content)
    return UploadedMedia(key=media.key, url=build_image_link(context.settings, [media]))


@router.get(
    "/{key}",
    responses={200: {"content": {"image/jpeg": {"schema": BINARY_SCHEMA}}}},
    response_class=Response,
)
def download_media(
    key: MediaKey, account: CurrentAccount, context: Context, session: DatabaseSession
) -> JpegResponse:
    media = service.get_owned_media(session, account, key)
    return JpegResponse(service.read_media(context, media))


@router.delete("/{key}", status_code=HTTPStatus.NO_CONTENT)
def delete_media(
    key: MediaKey, account: CurrentAccount, context: Context, session: DatabaseSession
) -> None:
    service.delete_media(context, session, service.get_owned_media(session, account, key))


def _check_storage_is_not_full(context: AppContext, session: Session, account: Account) -> None:
    service.check_storage_limit(context, session, account, added_bytes=1)
    # No connection is held while a slow client sends the body.
    session.commit()


def _convert_to_jpeg(file: UploadFile) -> bytes:
    try:
        return encode_jpeg(decode_image(file.file.read()))
    except ImageError as error:
        raise ApiError(ErrorCode(error.code), str(error)) from error
