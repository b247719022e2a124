import pytest

from sliprow.errors import ApiError, ErrorCode
from sliprow.extraction.fields import CardFields
from sliprow.extraction.pool import ExtractionPool
from sliprow.extraction.router import get_extractor
from tests.extraction.samples import read_sample
from tests.support.images import upload_image


class RecordingExtractor:
    async def extract(self, files, kind, region):
        self.region = region
        return CardFields()


class BusyExtractor:
    async def extract(self, files, kind, region):
        raise ApiError(ErrorCode.EXTRACTION_BUSY, "Busy.", retry_after_seconds=3)


def use_extractor(client, extractor):
    client.app.dependency_overrides[get_extractor] = lambda: extractor
    return extractor


def upload_sample(client, user, name="card-architect.jpg"):
    return upload_image(client, user, read_sample(name))["key"]


def post_extraction(client, user, **body):
    return client.post("/extract", json={"kind": "card", **body}, headers=user.headers)


def test_reads_an_uploaded_pdf(client, user, pipeline):
    use_extractor(client, ExtractionPool([pipeline], queue_size=0))
    key = upload_sample(client, user, "receipt-workspace.pdf")

    result = post_extraction(client, user, key=key, kind="receipt").json()

    assert (result["kind"], result["fields"]["total"]["value"]) == ("receipt", "90.00")


def test_reads_both_sides_of_a_card(client, user, pipeline):
    use_extractor(client, ExtractionPool([pipeline], queue_size=0))
    front = upload_sample(client, user, "card-roaster-front.jpg")
    back = upload_sample(client, user, "card-roaster-back.jpg")

    fields = post_extraction(client, user, key=front, additionalKeys=[back]).json()["fields"]

    assert fields["fullName"]["value"] == "Tomas Reyes"
    assert fields["phones"]["boundingBox"]["pageIndex"] == 1


def test_passes_the_region_in_upper_case(client, user):
    extractor = use_extractor(client, RecordingExtractor())

    post_extraction(client, user, key=upload_sample(client, user), region="de")

    assert extractor.region == "DE"


def test_a_full_queue_gives_503_with_retry_after(client, user):
    use_extractor(client, BusyExtractor())

    response = post_extraction(client, user, key=upload_sample(client, user))

    assert (response.status_code, response.headers["Retry-After"]) == (503, "3")


def test_requires_a_session(client):
    assert client.post("/extract", json={"key": "abc", "kind": "card"}).status_code == 401


@pytest.mark.parametrize("is_additional", [False, True])
def test_does_not_read_the_image_of_another_account(client, user, other_user, is_additional):
    keys = [upload_sample(client, other_user), upload_sample(client, user)]
    key, additional_key = reversed(keys) if is_additional else keys

    response = post_extraction(client, user, key=key, additionalKeys=[additional_key])

    assert response.json()["code"] == "media_not_found"


@pytest.mark.parametrize(
    "body", [{"kind": "ticket"}, {"region": "Germany"}, {"additionalKeys": ["abc"] * 10}]
)
def test_rejects_an_invalid_request(client, user, body):
    assert post_extraction(client, user, key="abc", **body).json()["code"] == "invalid_request"
