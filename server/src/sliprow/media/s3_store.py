"""A MediaStore on S3. boto3 reads the endpoint and credentials from the AWS_* variables."""

from collections.abc import Iterator
from typing import IO

import boto3
from botocore.config import Config

from sliprow.media.store import CHUNK_SIZE_BYTES

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=40,
    # Several S3-compatible stores reject the checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3Store:
    def __init__(self, bucket: str, prefix: str) -> None:
        self._client = boto3.client("s3", config=CLIENT_CONFIG)
        self._bucket = bucket
        self._prefix = f"{prefix}/" if prefix else ""

    def write(self, name: str, source: IO[bytes]) -> None:
        self._client.upload_fileobj(source, self._bucket, self._prefix + name)

    def read(self, name: str) -> bytes:
        return b"".join(self.read_chunks(name))

    def read_chunks(self, name: str) -> Iterator[bytes]:
        try:
            response = self._client.get_object(Bucket=self._bucket, Key=self._prefix + name)
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError("the bucket has no object of that name") from error
        chunks: Iterator[bytes] = response["Body"].iter_chunks(CHUNK_SIZE_BYTES)
        return chunks

    def delete(self, name: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=self._prefix + name)
