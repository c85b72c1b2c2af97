"""The stores differ in how they treat ranges and missing keys, so each test runs on both."""

from dataclasses import replace

import pytest
from obstore.store import LocalStore, MemoryStore

from lotwerk.resources import get_resources


@pytest.fixture(autouse=True, params=["memory", "local"])
def file_store(request, anonymous_client, resources, tmp_path, monkeypatch):
    file_store = MemoryStore() if request.param == "memory" else LocalStore(tmp_path)
    overrides = anonymous_client.app.dependency_overrides
    monkeypatch.setitem(overrides, get_resources, lambda: replace(resources, file_store=file_store))
    return file_store


@pytest.fixture
def count_objects(file_store):
    return lambda: len(file_store.list().collect())
