import pytest
from fastapi import WebSocketDisconnect

from sliprow.auth.tokens import decode_session_token
from sliprow.events.publisher import publish_event
from sliprow.events.schemas import SpreadsheetChangedEvent
from tests.support.database import terminate_connections
from tests.support.events import subscribe
from tests.support.jobs import run_due_jobs
from tests.support.users import delete_account, sign_in


def publish_change(context, user, spreadsheet_id, excluded_session_id=None):
    event = SpreadsheetChangedEvent(spreadsheet_id=spreadsheet_id)
    with context.session_factory.begin() as session:
        publish_event(session, user.id, event, excluded_session_id)


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        socket.receive_json()
    return raised.value.code


def test_event_reaches_a_socket_on_another_api_instance(create_client, context, user):
    with create_client() as other_api, subscribe(other_api, user) as socket:
        publish_change(context, user, "new")

        assert socket.receive_json() == {"type": "spreadsheet_changed", "spreadsheetId": "new"}


def test_socket_gets_no_event_of_another_account(client, context, user, other_user):
    with subscribe(client, user) as socket:
        publish_change(context, other_user, "other")
        publish_change(context, user, "own")

        assert socket.receive_json()["spreadsheetId"] == "own"


def test_only_the_excluded_session_misses_an_event(client, context, user):
    session_id = decode_session_token(context.settings, user.token).session_id
    second_phone = sign_in(client, user.email)
    with subscribe(client, user) as socket, subscribe(client, second_phone) as second_socket:
        publish_change(context, user, "first", excluded_session_id=session_id)
        publish_change(context, user, "second")

        assert socket.receive_json()["spreadsheetId"] == "second"
        assert second_socket.receive_json()["spreadsheetId"] == "first"


def test_second_phone_is_told_of_the_deletion(client, user):
    with subscribe(client, sign_in(client, user.email)) as socket:
        delete_account(client, user)

        assert socket.receive_json() == {"type": "account_deleted"}


def test_phone_that_connects_after_the_purge_is_told_of_the_deletion(client, context, user):
    delete_account(client, user)
    run_due_jobs(context)

    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": user.token})

        assert socket.receive_json() == {"type": "account_deleted"}


@pytest.mark.parametrize("first_message", ['{"token": "forged"}', "{}", "not JSON"])
def test_socket_without_a_valid_token_is_closed(client, first_message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(first_message)

        assert receive_close_code(socket) == 4401


def test_signed_out_socket_is_closed_instead_of_getting_the_event(client, context, user):
    with subscribe(client, user) as socket:
        client.post("/auth/sign-out", headers=user.headers)
        publish_change(context, user, "new")

        assert receive_close_code(socket) == 4401


def test_lost_database_connection_tells_the_phone_to_reconnect(client, context, user):
    with subscribe(client, user) as socket:
        terminate_connections(context)

        assert receive_close_code(socket) == 1013


def test_events_resume_after_a_lost_database_connection(client, context, user):
    with subscribe(client, user) as socket:
        terminate_connections(context)
        receive_close_code(socket)

    with subscribe(client, user) as socket:
        publish_change(context, user, "new")

        assert socket.receive_json()["spreadsheetId"] == "new"
