"""The job that builds an export. A repeated run starts over."""

import tempfile
import uuid
from collections.abc import Iterator
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from functools import partial
from typing import IO, Any

from sqlalchemy import update
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode
from sliprow.events.publisher import publish_event
from sliprow.events.schemas import ExportProgressEvent
from sliprow.exports.archive import ArchiveWriter
from sliprow.exports.models import Export
from sliprow.exports.schemas import ExportStatus
from sliprow.exports.selection import Selection, select_receipts
from sliprow.exports.service import EXPORT_LIFETIME, delete_expired_exports
from sliprow.media.links import get_media_keys_by_link, parse_link_tokens
from sliprow.sheets.access import get_linked_spreadsheet_id, run_with_client

# The user is waiting, so a temporary failure is retried only this long.
RETRY_PERIOD = timedelta(minutes=3)
PROGRESS_REPORT_COUNT = 20
# Receipts whose images one query looks up.
MAX_GROUP_SIZE = 500
# The rest of the progress is storing the ZIP.
ARCHIVED_PROGRESS = 0.95


def build_export(context: AppContext, export_id: str) -> None:
    delete_expired_exports(context)
    with context.session_factory() as session:
        export = session.get(Export, uuid.UUID(export_id))
        if export is None or export.status in (ExportStatus.READY, ExportStatus.FAILED):
            return
        account = session.get_one(Account, export.account_id)
    try:
        build_and_store(context, account, export)
    except Exception as error:
        is_permanent = isinstance(error, ApiError) and error.retry_after_seconds is None
        if not is_permanent and datetime.now(UTC) - export.created_at < RETRY_PERIOD:
            raise
        code = error.code if isinstance(error, ApiError) else ErrorCode.INTERNAL_ERROR
        with context.session_factory.begin() as session:
            update_export(session, export, ExportStatus.FAILED, 0, error_code=code)


def build_and_store(context: AppContext, account: Account, export: Export) -> None:
    report_progress(context, export, 0)
    spreadsheet_id = get_linked_spreadsheet_id(account)
    selection = run_with_client(
        context, account, partial(select_receipts, context, export, spreadsheet_id)
    )
    with tempfile.TemporaryFile() as file:
        missing_image_count = write_archive(context, account, export, selection, file)
        file.seek(0)
        with context.session_factory.begin() as session:
            # The row's lock makes a deletion wait until the object exists.
            if session.get(Export, export.id, with_for_update=True) is None:
                return
            context.media_store.write(export.object_name, file)
            update_export(
                session,
                export,
                ExportStatus.READY,
                1,
                expires_at=datetime.now(UTC) + EXPORT_LIFETIME,
                receipt_count=len(selection.receipts),
                missing_image_count=missing_image_count,
                unreadable_rows=selection.unreadable_rows,
                unreadable_transaction_rows=selection.unreadable_transaction_rows,
            )


def write_archive(
    context: AppContext, account: Account, export: Export, selection: Selection, file: IO[bytes]
) -> int:
    """Return the number of receipts that lack one of their images."""
    receipts = selection.receipts
    archive = ArchiveWriter(file, selection.decimal_symbol)
    step = min(len(receipts) // PROGRESS_REPORT_COUNT + 1, MAX_GROUP_SIZE)
    missing_image_count = 0
    for start in range(0, len(receipts), step):
        report_progress(context, export, ARCHIVED_PROGRESS * start / len(receipts))
        group = receipts[start : start + step]
        with context.session_factory() as session:
            keys = get_media_keys_by_link(session, account, (item.image_link for item in group))
        for receipt in group:
            image_count = archive.add_receipt(
                receipt, read_images(context, keys[receipt.image_link])
            )
            if image_count < len(parse_link_tokens(receipt.image_link)):
                missing_image_count += 1
    archive.finish()
    return missing_image_count


def read_images(context: AppContext, keys: list[str]) -> Iterator[bytes]:
    for key in keys:
        # The user can delete a receipt while the export runs.
        with suppress(FileNotFoundError):
            yield context.media_store.read(key)


def report_progress(context: AppContext, export: Export, progress: float) -> None:
    with context.session_factory.begin() as session:
        update_export(session, export, ExportStatus.RUNNING, progress)


def update_export(
    session: Session, export: Export, status: ExportStatus, progress: float, **values: Any
) -> None:
    session.execute(
        update(Export).filter_by(id=export.id).values(status=status, progress=progress, **values)
    )
    event = ExportProgressEvent(export_id=export.id, status=status, progress=progress)
    publish_event(session, export.account_id, event)
