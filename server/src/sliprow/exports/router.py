import uuid
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import StreamingResponse

from sliprow.auth.dependencies import CurrentAccount
from sliprow.context import Context, DatabaseSession
from sliprow.exports.models import Export
from sliprow.exports.schemas import CreateExportRequest, ExportInfo, ExportStatus
from sliprow.exports.service import describe_export, get_live_export, request_export

router = APIRouter(prefix="/exports", tags=["exports"])


@router.post("")
def create_export(
    request: CreateExportRequest,
    context: Context,
    session: DatabaseSession,
    account: CurrentAccount,
) -> ExportInfo:
    """Start building a ZIP. `export_progress` events and GET report how far it is."""
    return describe_export(context.settings, request_export(session, account, request))


@router.get("/{id}")
def get_export(
    export_id: Annotated[uuid.UUID, Path(alias="id")],
    context: Context,
    session: DatabaseSession,
    account: CurrentAccount,
) -> ExportInfo:
    export = get_live_export(session, Export.id == export_id, Export.account_id == account.id)
    return describe_export(context.settings, export)


@router.get("/files/{token}", include_in_schema=False)
def download_export(
    token: Annotated[str, Path(pattern="^[0-9a-f]+$")], context: Context, session: DatabaseSession
) -> StreamingResponse:
    """The unguessable token is the credential, so a browser or an accountant can open the URL."""
    export = get_live_export(
        session, Export.download_token == token, Export.status == ExportStatus.READY
    )
    return StreamingResponse(
        context.media_store.read_chunks(export.object_name),
        media_type="application/zip",
        headers={"Content-Disposition": f'attachment; filename="{export.file_name}"'},
    )
