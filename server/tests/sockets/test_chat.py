from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from lotwerk.input_limits import MAX_CHAT_MESSAGE_LENGTH
from tests.clients import read_success
from tests.factories import (
    build_payload,
    create_project,
    list_records,
    read_error,
    update_record,
    upload_file,
)


def send_message(socket, project, **fields):
    payload = build_payload(**{"channel_id": project["id"], "text": "Moin"} | fields)
    return socket.emit_event("message", payload)


def get_history_path(project):
    return f"/channels/{project['chatChannelId']}/messages"


def upload_photo(client):
    buffer = BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, "JPEG")
    return upload_file(client, content=buffer.getvalue(), name="wall.jpg")["url"]


class TestSending:
    def test_acknowledgement_names_sender_and_time(self, worker_client, worker_socket, project):
        message = send_message(worker_socket, project)

        assert message["senderUid"] == worker_client.member_id
        assert message["sentAt"] == "2027-01-12T10:00:00Z"

    def test_message_reaches_sender_and_team(
        self, owner_socket, worker_socket, project, collect_events
    ):
        message = send_message(owner_socket, project)

        assert collect_events(owner_socket, "message") == [message]
        assert collect_events(worker_socket, "message") == [message]

    def test_resend_is_stored_and_delivered_once(
        self, owner_client, owner_socket, worker_socket, project, collect_events
    ):
        message = send_message(worker_socket, project, id=str(uuid4()))

        assert send_message(worker_socket, project, id=message["id"]) == message
        assert list_records(owner_client, get_history_path(project)) == [message]
        assert collect_events(owner_socket, "message") == [message]

    def test_id_of_another_sender_is_rejected(self, owner_socket, worker_socket, project):
        message = send_message(owner_socket, project)

        assert send_message(worker_socket, project, id=message["id"])["code"] == "duplicate_id"

    def test_rejected_message_takes_no_sequence(self, owner_socket, project):
        send_message(owner_socket, project, attachment_url=f"/files/{uuid4()}")

        assert send_message(owner_socket, project)["sequence"] == 1

    def test_done_project_accepts_messages(self, owner_client, worker_socket, project):
        update_record(owner_client, "/projects", project, status="done")

        assert send_message(worker_socket, project)["sequence"] == 1

    def test_feed_carries_last_sequence(self, owner_socket, worker_client, project):
        cursor = read_success(worker_client.get("/sync"))["cursor"]

        send_message(owner_socket, project)

        feed = read_success(worker_client.get("/sync", params={"cursor": cursor}))
        assert feed["records"]["projects"][0]["lastMessageSequence"] == 1

    def test_join_returns_last_sequence(self, owner_socket, worker_socket, project):
        send_message(owner_socket, project)

        assert worker_socket.emit_event("join", {"channelId": project["id"]}) == {"lastSequence": 1}

    def test_pasted_text_is_normalized(self, owner_socket, project):
        message = send_message(
            owner_socket, project, text="\uf0b7 Danke 👍\x00\v<b>Şahin</b>\ud83d"
        )

        assert message["text"] == "• Danke 👍\n<b>Şahin</b>"

    @pytest.mark.parametrize(
        "fields",
        [
            {"text": " \n"},
            {"text": 5},
            {"text": "x" * (MAX_CHAT_MESSAGE_LENGTH + 1)},
            {"channel_id": "general"},
            {"attachment_url": "https://photos.example/wall.jpg"},
        ],
    )
    def test_invalid_field_is_rejected(self, owner_socket, project, fields):
        assert send_message(owner_socket, project, **fields)["code"] == "validation_failed"

    @pytest.mark.parametrize("arguments", [[], ["Moin"], [{}, {}]])
    def test_payload_that_is_not_one_object_is_rejected(self, owner_socket, arguments):
        assert owner_socket.emit_event("message", *arguments)["code"] == "validation_failed"


class TestAccess:
    def test_removed_worker_receives_nothing_on_open_socket(
        self, owner_client, owner_socket, worker_socket, project, collect_events
    ):
        worker_socket.emit_event("join", {"channelId": project["id"]})
        update_record(owner_client, "/projects", project, member_ids=[])

        send_message(owner_socket, project)

        assert collect_events(worker_socket, "message") == []

    def test_removed_worker_cannot_use_the_channel(
        self, owner_client, worker_client, worker_socket, project
    ):
        update_record(owner_client, "/projects", project, member_ids=[])

        assert worker_socket.emit_event("join", {"channelId": project["id"]})["code"] == "not_found"
        assert send_message(worker_socket, project)["code"] == "not_found"
        assert read_error(worker_client.get(get_history_path(project))) == (404, "not_found")

    def test_other_company_cannot_use_the_channel(
        self, other_company_client, connect_member, project
    ):
        assert send_message(connect_member(other_company_client), project)["code"] == "not_found"
        assert other_company_client.get(get_history_path(project)).status_code == 404


class TestAttachments:
    def test_team_can_download_sent_photo(self, owner_client, owner_socket, worker_client, project):
        url = upload_photo(owner_client)

        message = send_message(owner_socket, project, text="", attachment_url=url)

        assert worker_client.get(message["attachmentUrl"]).status_code == 200

    def test_photo_of_the_project_can_be_sent_again(
        self, owner_client, owner_socket, worker_socket, project
    ):
        url = upload_photo(owner_client)
        send_message(owner_socket, project, attachment_url=url)

        assert send_message(worker_socket, project, attachment_url=url)["attachmentUrl"] == url

    def test_photo_of_another_project_is_rejected(self, owner_client, owner_socket, project):
        url = upload_photo(owner_client)
        send_message(owner_socket, create_project(owner_client), attachment_url=url)

        assert send_message(owner_socket, project, attachment_url=url)["code"] == "not_found"

    def test_unowned_upload_of_a_colleague_is_rejected(self, owner_client, worker_socket, project):
        url = upload_photo(owner_client)

        assert send_message(worker_socket, project, attachment_url=url)["code"] == "not_found"

    def test_file_that_is_no_image_is_rejected(self, owner_client, owner_socket, project):
        url = upload_file(owner_client)["url"]

        response = send_message(owner_socket, project, attachment_url=url)

        assert response["code"] == "validation_failed"


class TestHistory:
    @pytest.mark.parametrize(
        ("query", "expected_sequences", "expected_cursor"),
        [
            ({}, [1, 2, 3, 4, 5], None),
            ({"limit": 2}, [4, 5], 4),
            ({"before": 4, "limit": 2}, [2, 3], 2),
            ({"before": 3, "limit": 2}, [1, 2], None),
            ({"after": 0, "limit": 2}, [1, 2], 2),
            ({"after": 3, "limit": 2}, [4, 5], None),
            ({"after": 5}, [], None),
        ],
    )
    def test_page_follows_cursor(
        self, owner_socket, worker_client, project, query, expected_sequences, expected_cursor
    ):
        for _ in range(5):
            send_message(owner_socket, project)

        page = read_success(worker_client.get(get_history_path(project), params=query))

        assert [message["sequence"] for message in page["items"]] == expected_sequences
        assert page["nextCursor"] == expected_cursor

    @pytest.mark.parametrize("query", [{"after": -1}, {"before": 2**31}, {"limit": 0}])
    def test_invalid_query_is_rejected(self, owner_client, project, query):
        response = owner_client.get(get_history_path(project), params=query)

        assert read_error(response) == (422, "validation_failed")
