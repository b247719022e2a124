from typing import Annotated

from anyio import to_thread
from fastapi import APIRouter, Depends, Request
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.auth.dependencies import CurrentAccount
from sliprow.context import AppContext, Context, DatabaseSession
from sliprow.extraction.extractor import Extractor
from sliprow.extraction.fields import ReceiptFields
from sliprow.extraction.schemas import CardExtraction, ExtractionRequest, ReceiptExtraction
from sliprow.media.service import get_owned_media, read_media

router = APIRouter(tags=["extraction"])


async def get_extractor(request: Request) -> Extractor:
    extractor: Extractor = request.app.state.extractor
    return extractor


@router.post("/extract")
async def extract_fields(
    body: ExtractionRequest,
    account: CurrentAccount,
    context: Context,
    session: DatabaseSession,
    extractor: Annotated[Extractor, Depends(get_extractor)],
) -> ReceiptExtraction | CardExtraction:
    """Read the fields of a receipt or a card from uploaded images. Nothing is stored."""
    keys = [body.key, *body.additional_keys]
    files = await to_thread.run_sync(_read_files, context, session, account, keys)
    fields = await extractor.extract(files, body.kind, body.region)
    if isinstance(fields, ReceiptFields):
        return ReceiptExtraction(fields=fields)
    return CardExtraction(fields=fields)


def _read_files(
    context: AppContext, session: Session, account: Account, keys: list[str]
) -> list[bytes]:
    owned_media = [get_owned_media(session, account, key) for key in keys]
    # No database connection is held while extraction runs.
    session.commit()
    return [read_media(context, media) for media in owned_media]
