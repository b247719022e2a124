from typing import Annotated

from pydantic import StringConstraints

from sliprow.schemas import ApiModel

MediaKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class UploadedMedia(ApiModel):
    key: str
    url: str
