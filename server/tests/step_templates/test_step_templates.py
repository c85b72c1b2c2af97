import pytest

from lotwerk.fields import Language
from lotwerk.step_templates.defaults import DEFAULT_STEP_TITLES
from tests.clients import sign_up_company
from tests.factories import create_project, list_records, read_error, update_record


def get_template(client, trade):
    templates = list_records(client, "/step-templates")
    return next(template for template in templates if template["trade"] == trade)


def list_step_titles(client, project):
    return [step["title"] for step in list_records(client, "/steps", project_id=project["id"])]


def test_new_company_has_template_for_each_built_in_trade(owner_client):
    templates = list_records(owner_client, "/step-templates")

    assert sorted(template["trade"] for template in templates) == [
        "carpentry",
        "drywall",
        "electrical",
        "flooring",
        "landscaping",
        "masonry",
        "painting",
        "plumbing",
        "roofing",
        "tiling",
    ]


@pytest.mark.parametrize(
    ("language", "expected_title"), [("de", "Bodenfliesen verlegen"), ("en", "Lay floor tiles")]
)
def test_default_templates_use_sign_up_language(anonymous_client, language, expected_title):
    client = sign_up_company(anonymous_client, language=language)

    assert expected_title in get_template(client, "tiling")["titles"]


@pytest.mark.parametrize("language", Language)
def test_each_default_template_ends_with_own_handover(language):
    last_titles = {titles[language][-1] for titles in DEFAULT_STEP_TITLES.values()}

    assert len(last_titles) == len(DEFAULT_STEP_TITLES)


def test_edited_template_applies_to_new_project(office_client):
    template = get_template(office_client, "tiling")
    update_record(office_client, "/step-templates", template, titles=["Verfugen"])

    project = create_project(office_client, trades=["tiling"])

    assert list_step_titles(office_client, project) == ["Verfugen"]


def test_edited_template_leaves_existing_project(owner_client):
    template = get_template(owner_client, "tiling")
    project = create_project(owner_client, trades=["tiling"])

    update_record(owner_client, "/step-templates", template, titles=["Verfugen"])

    assert set(list_step_titles(owner_client, project)) == set(template["titles"])


def test_create_rejects_second_template_of_trade(owner_client):
    response = owner_client.post("/step-templates", json={"trade": "tiling", "titles": ["A"]})

    assert read_error(response) == (409, "step_template_exists")


def test_worker_cannot_create_template(worker_client):
    response = worker_client.post("/step-templates", json={"trade": "Glaser", "titles": ["A"]})

    assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize("titles", [None, [""], ["x" * 201], ["A"] * 501])
def test_update_rejects_invalid_titles(owner_client, titles):
    template = get_template(owner_client, "tiling")

    response = owner_client.patch(f"/step-templates/{template['id']}", json={"titles": titles})

    assert read_error(response) == (422, "validation_failed")
