"""Lets the control panel and tests choose real, canned or failing extraction for each login."""

from typing import Literal

from fastapi import APIRouter, FastAPI, Request
from pydantic import BaseModel

from dev.canned_extractor import CannedExtractor, FailingExtractor
from sliprow.auth.dependencies import CurrentAccount
from sliprow.extraction.extractor import Extractor
from sliprow.extraction.router import get_extractor


class ExtractionMode(BaseModel):
    mode: Literal["real", "canned", "error"] = "real"


class ExtractionModes:
    def __init__(self) -> None:
        self._mode_by_email: dict[str, ExtractionMode] = {}
        self._default_mode = ExtractionMode()

    def get_mode(self, email: str) -> ExtractionMode:
        return self._mode_by_email.get(email.lower(), self._default_mode)

    def override_extractor(self, api: FastAPI) -> None:
        async def select_extractor(request: Request, account: CurrentAccount) -> Extractor:
            match self.get_mode(account.email).mode:
                case "real":
                    return await get_extractor(request)
                case "canned":
                    return CannedExtractor()
                case "error":
                    return FailingExtractor()

        api.dependency_overrides[get_extractor] = select_extractor

    def create_router(self) -> APIRouter:
        router = APIRouter(prefix="/control")

        @router.get("/logins/{email}/extraction")
        async def get_extraction_mode(email: str) -> ExtractionMode:
            return self.get_mode(email)

        @router.put("/logins/{email}/extraction")
        async def set_extraction_mode(email: str, body: ExtractionMode) -> ExtractionMode:
            self._mode_by_email[email.lower()] = body
            return body

        @router.get("/extraction")
        async def get_default_extraction_mode() -> ExtractionMode:
            return self._default_mode

        @router.put("/extraction")
        async def set_default_extraction_mode(body: ExtractionMode) -> ExtractionMode:
            """Apply to every login without a mode of its own."""
            self._default_mode = body
            return body

        return router
