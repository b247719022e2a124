"""Runs the S3 store against moto's S3-compatible server on loopback."""

import uuid

import boto3
import pytest
from moto.server import ThreadedMotoServer

from sliprow.media.store import create_media_store
from tests.media.store_contract import MediaStoreContract
from tests.support.images import upload_image
from tests.support.jobs import run_due_jobs
from tests.support.users import delete_account, sign_in

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def s3_client():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("AWS_ENDPOINT_URL_S3", f"http://{host}:{port}")
        patch.setenv("AWS_ACCESS_KEY_ID", "test")
        patch.setenv("AWS_SECRET_ACCESS_KEY", "test")
        patch.setenv("AWS_DEFAULT_REGION", "us-east-1")
        patch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        yield boto3.client("s3")
    server.stop()


@pytest.fixture
def bucket(s3_client):
    name = f"sliprow-{uuid.uuid4().hex}"
    s3_client.create_bucket(Bucket=name)
    return name


@pytest.fixture
def client(create_client, bucket):
    with create_client(media_store_url=f"s3://{bucket}/media") as client:
        yield client


class TestS3Store(MediaStoreContract):
    @pytest.fixture
    def store(self, bucket):
        return create_media_store(f"s3://{bucket}")


def test_upload_is_stored_under_the_prefix(client, s3_client, bucket):
    key = upload_image(client, sign_in(client))["key"]

    objects = s3_client.list_objects_v2(Bucket=bucket)["Contents"]

    assert [item["Key"] for item in objects] == [f"media/{key}"]


def test_purge_empties_the_bucket(client, context, s3_client, bucket, user):
    upload_image(client, user)
    delete_account(client, user)

    run_due_jobs(context)

    assert s3_client.list_objects_v2(Bucket=bucket)["KeyCount"] == 0
