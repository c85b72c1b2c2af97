"""A minimal Socket.IO client. python-socketio's runs each event in a thread, losing their order."""

import json

TIMEOUT_SECONDS = 30

# Packet prefixes of the Engine.IO and Socket.IO protocols.
PING = "2"
PONG = "3"
CONNECT = "40"
EVENT = "42"
ACKNOWLEDGEMENT = "43"
CONNECT_ERROR = "44"
# One id suffices, because each call waits for its acknowledgement.
CALL_ID = "1"


class SocketClient:
    def __init__(self, websocket, *, auth):
        self.websocket = websocket
        self.events = []
        websocket.recv(TIMEOUT_SECONDS)
        websocket.send(CONNECT + (json.dumps(auth) if auth else ""))
        packet = self.receive_until(CONNECT, CONNECT_ERROR)
        if packet.startswith(CONNECT_ERROR):
            raise ConnectionRefusedError(json.loads(packet.removeprefix(CONNECT_ERROR))["message"])

    def receive_until(self, *prefixes):
        """Record incoming events up to the first packet with one of `prefixes`, and return it."""
        while True:
            packet = self.websocket.recv(TIMEOUT_SECONDS)
            if packet == PING:
                self.websocket.send(PONG)
            if packet.startswith(EVENT):
                self.events.append(json.loads(packet.removeprefix(EVENT)))
            if packet.startswith(prefixes):
                return packet

    def emit_event(self, event_name, *arguments):
        """Return the server's acknowledgement."""
        self.websocket.send(EVENT + CALL_ID + json.dumps([event_name, *arguments]))
        packet = self.receive_until(ACKNOWLEDGEMENT)
        return json.loads(packet.removeprefix(ACKNOWLEDGEMENT + CALL_ID))[0]

    def list_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    def wait_for_revision(self, revision):
        while revision not in [event["revision"] for event in self.list_payloads("changed")]:
            self.receive_until(EVENT)
