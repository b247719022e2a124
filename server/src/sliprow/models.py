"""Imports every model, so that `metadata` describes the whole database."""

import sliprow.accounts.models
import sliprow.auth.models
import sliprow.exports.models
import sliprow.jobs.models
import sliprow.media.models
import sliprow.sheets.models  # noqa: F401
from sliprow.database import Base

metadata = Base.metadata
