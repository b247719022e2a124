import asyncio

import httpx
import pytest

from sliprow.extraction.images import MAX_FILE_BYTES
from tests.support.images import upload_image

CHUNK = b" " * 1024
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=separator"}


def post_chunks(client, path, headers, chunk_count=100):
    """Return the error code and the number of chunks that the server asked for."""
    sent_count = 0

    async def generate_chunks():
        nonlocal sent_count
        for _ in range(chunk_count):
            sent_count += 1
            yield CHUNK

    async def post():
        # TestClient would read the whole body before the server sees it.
        transport = httpx.ASGITransport(client.app)
        async with httpx.AsyncClient(transport=transport, base_url=client.base_url) as streamer:
            return await streamer.post(path, content=generate_chunks(), headers=headers)

    return asyncio.run(post()).json()["code"], sent_count


def test_declared_oversized_upload_is_refused_unread(client, user):
    headers = user.headers | MULTIPART_HEADERS | {"Content-Length": str(2 * MAX_FILE_BYTES)}

    assert post_chunks(client, "/media", headers) == ("file_too_large", 0)


def test_unauthenticated_upload_is_refused_unread(client):
    assert post_chunks(client, "/media", MULTIPART_HEADERS) == ("unauthenticated", 0)


def test_upload_to_full_storage_is_refused_unread(client, create_client, user):
    upload_image(client, user)
    limited_client = create_client(max_account_storage_bytes=1)

    result = post_chunks(limited_client, "/media", user.headers | MULTIPART_HEADERS)

    assert result == ("storage_limit_reached", 0)


def test_chunked_body_is_refused_at_the_first_chunk_past_the_limit(create_client):
    client = create_client(max_json_body_bytes=2 * len(CHUNK))

    result = post_chunks(client, "/auth/google", {"Content-Type": "application/json"})

    assert result == ("body_too_large", 3)


class TestRateLimit:
    @pytest.fixture
    def exhausted_client(self, create_client, user):
        client = create_client(max_requests_per_minute=1)
        client.get("/account", headers=user.headers).raise_for_status()
        return client

    def test_request_past_the_limit_is_told_how_long_to_wait(self, exhausted_client, user):
        response = exhausted_client.get("/account", headers=user.headers)

        assert response.json()["code"] == "rate_limited"
        assert 1 <= int(response.headers["Retry-After"]) <= 60

    def test_request_past_the_limit_is_refused_unread(self, exhausted_client, user):
        assert post_chunks(exhausted_client, "/media", user.headers) == ("rate_limited", 0)

    def test_another_account_at_the_same_address_is_served(self, exhausted_client, other_user):
        assert exhausted_client.get("/account", headers=other_user.headers).status_code == 200

    def test_requests_without_a_token_are_limited_by_address(self, exhausted_client):
        statuses = [exhausted_client.get("/privacy").status_code for _ in range(2)]

        assert statuses == [200, 429]

    def test_health_probes_are_not_limited(self, exhausted_client):
        statuses = [exhausted_client.get("/health/live").status_code for _ in range(2)]

        assert statuses == [200, 200]
