import io
import json
import logging
import traceback
from functools import partial
from uuid import uuid4

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy.exc import IntegrityError
from uvicorn import Config

from lotwerk.calcdocs.final_outputs import render_outputs
from lotwerk.log_format import JsonFormatter, configure_logging
from lotwerk.request_log import RequestLogMiddleware
from lotwerk.workers import WorkerError


@pytest.fixture(name="log_output")
def capture_json_log(caplog):
    caplog.set_level(logging.INFO, logger="lotwerk")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def read_last_line(log_output):
    return json.loads(log_output.getvalue().splitlines()[-1])


def test_request_line_holds_only_the_route_template_and_outcome(owner_client, log_output):
    response = owner_client.get(f"/contacts/{uuid4()}", params={"name": "Weber"})

    line = read_last_line(log_output)
    del line["time"], line["durationMs"]
    assert line == {
        "level": "INFO",
        "logger": "lotwerk.request_log",
        "message": "request",
        "requestId": response.headers["x-request-id"],
        "method": "GET",
        "route": "/contacts/{contact_id}",
        "status": 404,
    }


def test_unknown_path_is_not_logged(anonymous_client, log_output):
    anonymous_client.get("/anna@lotwerk.example")

    assert read_last_line(log_output)["route"] is None


def test_response_to_an_unhandled_exception_has_the_request_id(log_output):
    app = FastAPI()
    app.add_middleware(RequestLogMiddleware)
    app.get("/")(lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/")

    line = read_last_line(log_output)
    assert (line["status"], line["requestId"]) == (500, response.headers["x-request-id"])


def test_database_error_names_the_constraint_but_not_the_value(
    owner_client, worker_client, execute_sql, log_output
):
    email = owner_client.member["email"]
    statement = "UPDATE members SET email = :email WHERE id = :id"
    with pytest.raises(IntegrityError) as raised:
        execute_sql(statement, email=email, id=worker_client.member_id)

    logging.getLogger("lotwerk").error("write failed", exc_info=raised.value)

    assert email in "".join(traceback.format_exception(raised.value))
    assert "uq_members_email" in log_output.getvalue()
    assert email not in log_output.getvalue()


def test_render_failure_is_logged_with_the_frames_of_its_process(anonymous_client, log_output):
    with pytest.raises(WorkerError):
        anonymous_client.portal.call(partial(render_outputs, None, logo=None))

    [cause] = read_last_line(log_output)["exceptions"]
    assert any(frame.endswith(" compile_letter") for frame in cause["frames"])


def test_library_message_is_logged_without_arguments(log_output):
    logging.getLogger("library").warning("invalid packet %s", "Familie Weber")

    assert read_last_line(log_output)["message"] == "invalid packet %s"


@pytest.mark.parametrize("logger_name", ["uvicorn.access", "uvicorn.error"])
def test_uvicorn_logs_no_request_lines(logger_name):
    Config("lotwerk.main:create_app", log_level="info")

    configure_logging("WARNING")

    assert not logging.getLogger(logger_name).isEnabledFor(logging.INFO)
