from contextlib import contextmanager


@contextmanager
def subscribe(client, user):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"type": "subscribed"}
        yield socket
