"""Requests, finds and deletes exports. `sliprow.exports.job` builds them."""

import secrets
import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from sliprow.accounts.models import Account
from sliprow.context import AppContext
from sliprow.errors import ApiError, ErrorCode
from sliprow.exports.models import Export
from sliprow.exports.schemas import CreateExportRequest, ExportInfo, ExportStatus
from sliprow.jobs.service import JobName, enqueue_job
from sliprow.settings import Settings
from sliprow.sheets.access import get_linked_spreadsheet_id

EXPORT_LIFETIME = timedelta(hours=24)
# Each ZIP copies the account's images, so a further export ends the oldest one early.
MAX_LIVE_EXPORT_COUNT = 5
TOKEN_SIZE_BYTES = 16


def request_export(session: Session, account: Account, request: CreateExportRequest) -> Export:
    get_linked_spreadsheet_id(account)
    surplus_ids = (
        select(Export.id)
        .where(Export.account_id == account.id)
        .order_by(Export.created_at.desc())
        .offset(MAX_LIVE_EXPORT_COUNT - 1)
    )
    session.execute(update(Export).where(Export.id.in_(surplus_ids)).values(expires_at=func.now()))
    export = Export(
        account_id=account.id,
        download_token=secrets.token_hex(TOKEN_SIZE_BYTES),
        start_date=request.start_date,
        end_date=request.end_date,
        is_business_only=request.business_only,
        expires_at=datetime.now(UTC) + EXPORT_LIFETIME,
    )
    session.add(export)
    session.flush()
    enqueue_job(session, JobName.BUILD_EXPORT, export_id=str(export.id))
    return export


def get_live_export(session: Session, *conditions: ColumnElement[bool]) -> Export:
    """An export ends at its expiry or its account's deletion, before the ZIP itself is deleted."""
    query = (
        select(Export)
        .join(Account)
        .where(Export.expires_at > func.now(), Account.deletion_requested_at.is_(None), *conditions)
    )
    export = session.scalar(query)
    if export is None:
        raise create_export_not_found_error()
    return export


def create_export_not_found_error() -> ApiError:
    return ApiError(ErrorCode.EXPORT_NOT_FOUND, "The export does not exist or has expired.")


def describe_export(settings: Settings, export: Export) -> ExportInfo:
    download_url = f"{settings.public_url}/exports/files/{export.download_token}"
    return ExportInfo(
        id=export.id,
        status=ExportStatus(export.status),
        progress=export.progress,
        download_url=download_url if export.status == ExportStatus.READY else None,
        file_name=export.file_name,
        expires_at=export.expires_at,
        receipt_count=export.receipt_count,
        missing_image_count=export.missing_image_count,
        unreadable_rows=export.unreadable_rows,
        unreadable_transaction_rows=export.unreadable_transaction_rows,
        error_code=export.error_code,
    )


def delete_expired_exports(context: AppContext) -> None:
    _delete_exports(context, Export.expires_at <= func.now())


def delete_account_exports(context: AppContext, account_id: uuid.UUID) -> None:
    _delete_exports(context, Export.account_id == account_id)


def _delete_exports(context: AppContext, condition: ColumnElement[bool]) -> None:
    with context.session_factory.begin() as session:
        query = select(Export).where(condition).order_by(Export.id).with_for_update()
        for export in session.scalars(query).all():
            context.media_store.delete(export.object_name)
            session.delete(export)
