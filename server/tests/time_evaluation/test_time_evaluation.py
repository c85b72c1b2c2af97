import pytest

from lotwerk.time_evaluation import service
from lotwerk.time_evaluation.hints import WorkInterval, list_day_hints
from tests.clients import join_company, read_success
from tests.factories import build_payload, create_project, create_record, read_error
from tests.time_entries.factories import create_entry, start_timer, to_datetime, to_instant
from tests.vectors import parametrize_vectors

HOUR = 3600
RESOURCES = ["totals", "chart", "workdays", "entries", "entries.csv", "sums.csv"]


@pytest.fixture
def project(owner_client):
    return create_project(owner_client)


def request_evaluation(client, resource, **parameters):
    parameters = {"start": "2027-01-11", "end": "2027-01-17"} | parameters
    return client.get(f"/time-evaluation/{resource}", params=build_payload(**parameters))


def load_evaluation(client, resource, **parameters):
    return read_success(request_evaluation(client, resource, **parameters))


def load_csv_lines(client, resource, **parameters):
    return request_evaluation(client, resource, **parameters).content.decode().splitlines()


@pytest.mark.parametrize("resource", RESOURCES)
def test_worker_is_forbidden(worker_client, resource):
    assert read_error(request_evaluation(worker_client, resource)) == (403, "forbidden")


def test_worker_gets_no_totals_of_a_period_with_entries(owner_client, worker_client, project):
    create_entry(owner_client, project, "07:00", "15:00")

    assert read_error(request_evaluation(worker_client, "totals")) == (403, "forbidden")


def test_ended_session_gets_no_totals(owner_client, project, execute_sql):
    create_entry(owner_client, project, "07:00", "15:00")
    execute_sql("DELETE FROM auth_sessions WHERE member_id = :id", id=owner_client.member_id)

    assert read_error(request_evaluation(owner_client, "totals")) == (401, "session_ended")


@pytest.mark.parametrize("resource", RESOURCES)
def test_entries_of_another_company_are_omitted(
    owner_client, other_company_client, project, resource
):
    empty_response = request_evaluation(other_company_client, resource)
    create_entry(owner_client, project, "07:00", "15:00")

    response = request_evaluation(other_company_client, resource, project_id=project["id"])

    assert (response.status_code, response.content) == (200, empty_response.content)


def test_period_that_ends_before_its_start_is_rejected(owner_client):
    response = request_evaluation(owner_client, "totals", end="2027-01-10")

    assert read_error(response) == (422, "end_before_start")


def test_totals_are_summed_by_person_and_by_project(owner_client, office_client, project):
    other_project = create_project(owner_client)
    create_entry(owner_client, project, "07:00", "12:30", break_min=30)
    create_entry(owner_client, other_project, "13:00", "15:00")
    create_entry(office_client, project, "07:00", "08:00")

    assert load_evaluation(office_client, "totals") == {
        "totalSeconds": 8 * HOUR,
        "secondsByMemberId": {owner_client.member_id: 7 * HOUR, office_client.member_id: HOUR},
        "secondsByProjectId": {project["id"]: 6 * HOUR, other_project["id"]: 2 * HOUR},
    }


def test_totals_filter_by_person_and_project(owner_client, office_client, project):
    create_entry(owner_client, project, "07:00", "08:00")
    create_entry(owner_client, create_project(owner_client), "13:00", "15:00")
    create_entry(office_client, project, "07:00", "11:00")

    totals = load_evaluation(
        owner_client, "totals", member_id=owner_client.member_id, project_id=project["id"]
    )

    assert totals["totalSeconds"] == HOUR


def test_running_timer_is_not_counted(owner_client, project):
    start_timer(owner_client, project, "07:00")

    assert load_evaluation(owner_client, "totals")["totalSeconds"] == 0


def test_entry_across_the_daylight_saving_change_counts_elapsed_time(owner_client, project):
    create_entry(owner_client, project, "01:49", "03:15", date="2027-03-28")

    totals = load_evaluation(owner_client, "totals", start="2027-03-28", end="2027-03-28")

    assert totals["totalSeconds"] == 26 * 60


def test_period_is_bounded_by_midnight_in_the_company_time_zone(owner_client, project):
    create_entry(owner_client, project, "00:00", "01:00", date="2027-01-11")
    create_entry(owner_client, project, "00:00", "02:00", date="2027-01-18")

    days = load_evaluation(owner_client, "chart")["days"]

    assert days == [{"date": "2027-01-11", "seconds": [HOUR, 0]}]


def test_entry_across_midnight_belongs_to_the_day_of_its_start(owner_client, project):
    start, end = to_instant("22:00", "2027-01-17"), to_instant("02:00", "2027-01-18")
    create_record(owner_client, "/time-entries", project_id=project["id"], start=start, end=end)

    days = load_evaluation(owner_client, "chart")["days"]

    assert days == [{"date": "2027-01-17", "seconds": [4 * HOUR, 0]}]


def test_chart_combines_all_but_the_four_largest_projects(owner_client):
    projects = [create_project(owner_client) for _ in range(6)]
    for index, project in enumerate(projects):
        create_entry(owner_client, project, f"1{index}:00", f"1{index}:0{6 - index}")

    chart = load_evaluation(owner_client, "chart")

    assert chart["projectIds"] == [project["id"] for project in projects[:4]]
    assert chart["days"][0]["seconds"] == [360, 300, 240, 180, 120 + 60]


@parametrize_vectors("workingTimeHints.json")
def test_list_day_hints(vector):
    intervals = [
        WorkInterval(to_datetime(start), to_datetime(end), break_min)
        for start, end, break_min in vector["entries"]
    ]

    assert list_day_hints(intervals) == vector["expected"]


def test_hints_consider_a_persons_day_across_projects(owner_client, project):
    create_entry(owner_client, project, "07:00", "11:00")
    create_entry(owner_client, create_project(owner_client), "11:00", "15:00")
    create_entry(owner_client, project, "07:00", "11:00", date="2027-01-12")

    assert load_evaluation(owner_client, "workdays")["items"] == [
        {
            "memberId": owner_client.member_id,
            "dayCount": 2,
            "hints": [{"date": "2027-01-11", "kind": "break_too_short"}],
        }
    ]


def test_evaluation_of_one_project_has_no_hints(owner_client, project):
    create_entry(owner_client, project, "07:00", "15:00")

    [workdays] = load_evaluation(owner_client, "workdays", project_id=project["id"])["items"]

    assert workdays["hints"] == []


def test_entry_list_keeps_the_newest_when_it_is_truncated(owner_client, project, monkeypatch):
    monkeypatch.setattr(service, "MAX_LISTED_ENTRIES", 1)
    create_entry(owner_client, project, "07:00", "08:00")
    newest_entry = create_entry(owner_client, project, "09:00", "10:00")

    entries = load_evaluation(owner_client, "entries")

    assert entries == {"items": [newest_entry], "isTruncated": True}


def test_german_entry_export_suits_german_excel(owner_client):
    member_id = join_company(owner_client, role="worker", name="Müller").member_id
    project = create_project(owner_client, name="=1+1")
    create_entry(owner_client, project, "07:00", "15:00", break_min=30, member_id=member_id)

    assert load_csv_lines(owner_client, "entries.csv", language="de") == [
        "\ufeffDatum;Person;Stunden;Projekt;Art;Beginn;Ende;Pause (Min.);Notiz",
        "11.01.2027;Müller;7,50;'=1+1;Arbeit;07:00;15:00;30;",
    ]


def test_sum_export_groups_by_iso_week(owner_client, project):
    create_entry(owner_client, project, "07:00", "08:00", date="2027-01-03")
    create_entry(owner_client, project, "00:15", "00:45", date="2027-01-04", kind="travel")
    create_entry(owner_client, project, "07:00", "09:00", date="2027-01-05")

    assert load_csv_lines(owner_client, "sums.csv", start="2027-01-01", language="en") == [
        "\ufeffWeek,Person,Hours,Project,Of which travel",
        "2026-W53,Anna Becker,1.00,Badsanierung,0.00",
        "2027-W01,Anna Becker,2.50,Badsanierung,0.50",
    ]
