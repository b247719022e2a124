import re

from tests.support.jobs import list_pending_jobs
from tests.support.users import answer_consent_page, create_email, load_account, parse_query


def start_web_sign_in(client):
    return client.post("/delete-account/sign-in", follow_redirects=False).headers["location"]


def open_confirmation_page(client, email):
    return client.get(answer_consent_page(client, start_web_sign_in(client), email=email))


def get_ticket(client, user):
    page = open_confirmation_page(client, user.email)
    return re.search(r'name="ticket" value="([^"]+)"', page.text)[1]


def submit_deletion(client, ticket, confirmation="DELETE", **form):
    return client.post(
        "/delete-account", data={"ticket": ticket, "confirmation": confirmation, **form}
    )


def test_web_sign_in_asks_for_no_spreadsheet_access(client):
    assert "spreadsheets" not in parse_query(start_web_sign_in(client))["scope"]


def test_confirmed_deletion_queues_the_purge_with_the_chosen_option(client, context, user):
    submit_deletion(client, get_ticket(client, user), clear_rows="on")

    [job] = list_pending_jobs(context)
    assert job.arguments == {"account_id": str(user.id), "clear_rows": True}


def test_mistyped_confirmation_deletes_nothing(client, context, user):
    response = submit_deletion(client, get_ticket(client, user), confirmation="DELET")

    assert "That doesn't match" in response.text
    assert load_account(context, user).deletion_requested_at is None


def test_session_token_is_not_a_ticket(client, context, user):
    submit_deletion(client, user.token)

    assert load_account(context, user).deletion_requested_at is None


def test_ticket_is_not_a_session_token(client, user):
    headers = {"Authorization": f"Bearer {get_ticket(client, user)}"}

    assert client.get("/account", headers=headers).status_code == 401


def test_sign_in_from_another_browser_gets_no_ticket(client, user):
    confirmation_url = answer_consent_page(client, start_web_sign_in(client), email=user.email)
    client.cookies.clear()

    assert 'name="ticket"' not in client.get(confirmation_url).text


def test_cancelled_sign_in_offers_a_retry(client):
    url = answer_consent_page(client, start_web_sign_in(client), cancel=True)

    assert "Try again" in client.get(url).text


def test_login_without_an_account_has_nothing_to_delete(client):
    assert "Nothing to delete" in open_confirmation_page(client, create_email()).text


def test_email_address_is_shown_as_text(client):
    assert "&lt;b&gt;@example.com" in open_confirmation_page(client, "<b>@example.com").text
