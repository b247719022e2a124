"""The periodic removal of expired data."""

from datetime import timedelta

from sqlalchemy import delete, func

from sliprow.auth.models import SignInAttempt, UserSession
from sliprow.context import AppContext
from sliprow.exports.service import delete_expired_exports
from sliprow.media.models import Media
from sliprow.media.service import delete_matching_media


def delete_expired_data(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        session.execute(delete(SignInAttempt).where(SignInAttempt.expires_at < func.now()))
        session.execute(delete(UserSession).where(UserSession.expires_at < func.now()))
    delete_expired_exports(context)
    retention = timedelta(days=context.settings.unsaved_media_retention_days)
    delete_matching_media(context, ~Media.is_saved, Media.created_at < func.now() - retention)
