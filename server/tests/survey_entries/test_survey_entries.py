from uuid import uuid4

import pytest

from lotwerk.input_limits import MAX_NOTE_LENGTH
from tests.clients import read_success
from tests.factories import (
    build_payload,
    create_node,
    create_project,
    create_record,
    list_records,
    read_error,
    update_record,
)

PATH = "/survey-entries"


@pytest.fixture(name="node")
def create_assigned_node(owner_client, worker_client):
    project = create_project(owner_client, member_ids=[worker_client.member_id])
    return create_node(owner_client, project_id=project["id"])


def post_entry(client, node, **fields):
    defaults = {"project_id": node["projectId"], "node_id": node["id"], "condition": "worn"}
    return client.post(PATH, json=build_payload(**defaults | fields))


def create_entry(client, node, **fields):
    return read_success(post_entry(client, node, **fields))


def create_photo_id(client, *, project_id):
    fields = {"file_ref": str(uuid4()), "taken_at": "2027-01-11T07:30:00Z"}
    return create_record(client, "/photos", project_id=project_id, **fields)["id"]


class TestEstimate:
    def test_worker_does_not_receive_estimate(self, owner_client, worker_client, node):
        create_entry(owner_client, node, estimate="480.00")

        feed = read_success(worker_client.get(f"/projects/{node['projectId']}/sync"))

        entries = feed["records"]["surveyEntries"] + list_records(worker_client, PATH)
        assert [entry["estimate"] for entry in entries] == [None, None]

    def test_worker_cannot_create_estimate(self, worker_client, node):
        assert read_error(post_entry(worker_client, node, estimate="0.00")) == (403, "forbidden")

    def test_worker_cannot_change_estimate(self, worker_client, node):
        entry = create_entry(worker_client, node)

        response = worker_client.patch(f"{PATH}/{entry['id']}", json={"estimate": "1.00"})

        assert read_error(response) == (403, "forbidden")

    def test_worker_edit_leaves_estimate_untouched(self, owner_client, worker_client, node):
        entry = create_entry(owner_client, node, estimate="480.00")

        update_record(worker_client, PATH, entry, notes="Riss", estimate=None)

        assert list_records(owner_client, PATH)[0]["estimate"] == "480.00"

    def test_office_clears_estimate(self, office_client, node):
        entry = create_entry(office_client, node, estimate="480.00")

        assert update_record(office_client, PATH, entry, estimate=None)["estimate"] is None

    @pytest.mark.parametrize("estimate", ["-0.01", "1.234", "1e30", "NaN"])
    def test_invalid_estimate_is_rejected(self, owner_client, node, estimate):
        assert post_entry(owner_client, node, estimate=estimate).status_code == 422


class TestSecondAssessment:
    def test_notes_of_both_end_up_in_one_entry(self, owner_client, worker_client, node):
        entry_id = str(uuid4())
        create_entry(owner_client, node, id=entry_id, notes="Riss")

        create_entry(worker_client, node, id=entry_id, notes="Schimmel")

        assert [entry["notes"] for entry in list_records(owner_client, PATH)] == ["Schimmel\nRiss"]

    @pytest.mark.parametrize(("first", "second"), [("good", "damaged"), ("damaged", "worn")])
    def test_worse_condition_applies(self, owner_client, node, first, second):
        create_entry(owner_client, node, condition=first)

        assert create_entry(owner_client, node, condition=second)["condition"] == "damaged"

    def test_photos_of_both_are_kept(self, owner_client, node):
        photo_ids = [create_photo_id(owner_client, project_id=node["projectId"]) for _ in range(2)]
        create_entry(owner_client, node, photo_ids=photo_ids[1:])

        assert create_entry(owner_client, node, photo_ids=photo_ids[:1])["photoIds"] == photo_ids

    def test_missing_estimate_keeps_existing_one(self, owner_client, node):
        create_entry(owner_client, node, estimate="480.00")

        assert create_entry(owner_client, node, estimate=None)["estimate"] == "480.00"

    def test_merged_notes_above_limit_are_rejected(self, owner_client, node):
        create_entry(owner_client, node, notes="x" * MAX_NOTE_LENGTH)

        response = post_entry(owner_client, node, notes="Riss")

        assert read_error(response) == (422, "validation_failed")


class TestConcurrentEdit:
    def test_edit_keeps_line_added_since_its_base(self, owner_client, worker_client, node):
        entry = create_entry(owner_client, node, notes="Riss")
        base = {"notes": "Riss"}
        update_record(worker_client, PATH, entry, notes="Riss\nSchimmel", base=base)

        entry = update_record(owner_client, PATH, entry, notes="Riss, 2 m lang", base=base)

        assert entry["notes"] == "Riss, 2 m lang\nSchimmel"

    def test_edit_removes_line_of_its_base(self, owner_client, node):
        entry = create_entry(owner_client, node, notes="Riss\n\nSchimmel")

        entry = update_record(owner_client, PATH, entry, notes="Riss", base=entry)

        assert entry["notes"] == "Riss"

    def test_edit_without_base_replaces_notes(self, owner_client, node):
        entry = create_entry(owner_client, node, notes="Riss")

        assert update_record(owner_client, PATH, entry, notes="Schimmel")["notes"] == "Schimmel"


class TestReferences:
    def test_missing_and_foreign_photos_are_dropped(self, owner_client, node):
        foreign_id = create_photo_id(owner_client, project_id=create_project(owner_client)["id"])

        entry = create_entry(owner_client, node, photo_ids=[str(uuid4()), foreign_id])

        assert entry["photoIds"] == []

    def test_node_of_other_project_is_not_found(self, owner_client, node):
        response = post_entry(owner_client, node, project_id=create_project(owner_client)["id"])

        assert read_error(response) == (404, "not_found")
