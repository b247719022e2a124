import re

import pytest


def test_privacy_page_states_the_deployments_own_values(create_client):
    client = create_client(unsaved_media_retention_days=7, contact_email="help@example.org")

    page = client.get("/privacy").text

    assert "deleted after 7 days" in page
    assert "mailto:help@example.org" in page


@pytest.mark.parametrize("path", ["/privacy", "/delete-account"])
def test_every_local_link_and_asset_of_a_page_opens(client, path):
    urls = set(re.findall(r'(?:href|src)="(/[^"]+)"', client.get(path).text))

    assert {client.get(url).status_code for url in urls} == {200}
