"""Imports every model, so that `metadata` describes the whole database."""

import sliprow.accounts.models
import sliprow.auth.models
import sliprow.jobs.models
import sliprow.media.models  # noqa: F401
from sliprow.database import Base

metadata = Base.metadata
