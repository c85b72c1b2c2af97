import secrets
import subprocess
import sys

import pytest
from fastapi.testclient import TestClient
from obstore.store import MemoryStore
from pydantic import ValidationError

from benchmarks.harness import find_free_port
from lotwerk.main import create_app
from lotwerk.settings import Settings
from tests.factories import read_error


@pytest.mark.parametrize("secret_key", ["changeme", "a" * 64])
def test_weak_secret_is_refused(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY must be a random string"):
        Settings(database_url="postgresql://localhost/lotwerk", secret_key=secret_key)


def test_command_exits_on_weak_secret_with_several_workers(settings, pytestconfig):
    environment = {
        "DATABASE_URL": str(settings.database_url),
        "SECRET_KEY": "changeme",
        "WEB_CONCURRENCY": "2",
    }
    command = [sys.executable, "-m", "lotwerk", "--port=0"]

    result = subprocess.run(
        command, cwd=pytestconfig.rootpath, env=environment, capture_output=True, timeout=60
    )

    assert result.returncode == 1
    assert b"SECRET_KEY must be a random string" in result.stderr


@pytest.mark.parametrize("parameter", ["ssl=require", "sslmode=require"])
def test_database_url_with_tls_parameter_is_refused(settings, parameter):
    database_url = f"postgresql://localhost/lotwerk?{parameter}"

    with pytest.raises(ValidationError, match="set PGSSLMODE"):
        Settings(**settings.model_dump() | {"database_url": database_url})


def test_smtp_url_with_another_scheme_is_refused(settings):
    with pytest.raises(ValidationError, match="'smtp' or 'smtps'"):
        Settings(**settings.model_dump() | {"smtp_url": "ssl://smtp.lotwerk.example"})


def test_server_with_database_is_ready(anonymous_client):
    assert anonymous_client.get("/health/ready").json() == {"status": "ok"}


def test_server_without_database_is_not_ready():
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/lotwerk"
    settings = Settings(database_url=database_url, secret_key=secrets.token_hex())
    client = TestClient(create_app(settings, file_store=MemoryStore()))

    assert read_error(client.get("/health/ready")) == (503, "service_unavailable")
