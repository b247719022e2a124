import pytest


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [
        ("GET", "/unknown", "not_found"),
        ("PUT", "/account", "method_not_allowed"),
        ("POST", "/auth/google", "invalid_request"),
    ],
)
def test_framework_errors_have_the_common_shape(client, method, path, expected_code):
    body = client.request(method, path).json()

    assert body.keys() == {"code", "message"}
    assert body["code"] == expected_code


@pytest.mark.parametrize("content", [b"{", b"\xff", b"[" * 100_000], ids=["cut", "bytes", "deep"])
def test_malformed_json_is_an_invalid_request(client, content):
    headers = {"Content-Type": "application/json"}

    response = client.post("/auth/google", content=content, headers=headers)

    assert response.json()["code"] == "invalid_request"


def test_validation_error_names_the_field_without_repeating_its_value(client):
    body = {"redirectUri": "sliprow://auth", "codeChallenge": "private text"}

    message = client.post("/auth/google/start", json=body).json()["message"]

    assert "codeChallenge" in message
    assert "private text" not in message


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://app.example", True), ("https://other.example", False)]
)
def test_only_a_listed_origin_can_read_a_response(create_client, origin, is_allowed):
    client = create_client(cors_origins=["https://app.example"])

    response = client.get("/account", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed
