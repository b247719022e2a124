"""Object storage for images and exports: a directory or an S3-compatible bucket."""

import shutil
import tempfile
from collections.abc import Iterator
from functools import partial
from pathlib import Path
from typing import IO, Protocol
from urllib.parse import urlsplit
from urllib.request import url2pathname

CHUNK_SIZE_BYTES = 256 * 1024


class MediaStore(Protocol):
    """Reading a missing object raises FileNotFoundError; deleting one does nothing."""

    def write(self, name: str, source: IO[bytes]) -> None: ...

    def read(self, name: str) -> bytes: ...

    def read_chunks(self, name: str) -> Iterator[bytes]: ...

    def delete(self, name: str) -> None: ...


class DirectoryStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write(self, name: str, source: IO[bytes]) -> None:
        path = self._directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so a reader never sees a partial file.
        with tempfile.TemporaryDirectory(dir=self._directory, prefix=".partial-") as directory:
            partial_path = Path(directory) / path.name
            with partial_path.open("wb") as file:
                shutil.copyfileobj(source, file)
            partial_path.replace(path)

    def read(self, name: str) -> bytes:
        return (self._directory / name).read_bytes()

    def read_chunks(self, name: str) -> Iterator[bytes]:
        return _read_and_close((self._directory / name).open("rb"))

    def delete(self, name: str) -> None:
        (self._directory / name).unlink(missing_ok=True)


def _read_and_close(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        yield from iter(partial(file.read, CHUNK_SIZE_BYTES), b"")


def create_media_store(url: str) -> MediaStore:
    """`url` is `file:///directory` or `s3://bucket/prefix`."""
    parts = urlsplit(url)
    if parts.scheme == "file":
        return DirectoryStore(Path(url2pathname(parts.path)))
    # boto3 is slow to import, and a directory deployment never needs it.
    from sliprow.media.s3_store import S3Store

    return S3Store(bucket=parts.netloc, prefix=parts.path.strip("/"))
