"""The stores differ in how they treat ranges and missing keys, so each test runs on both."""

import pytest
from obstore.store import LocalStore, MemoryStore


@pytest.fixture(autouse=True, params=["memory", "local"])
def file_store(request, replace_resources, tmp_path):
    file_store = MemoryStore() if request.param == "memory" else LocalStore(tmp_path)
    replace_resources(file_store=file_store)
    return file_store


@pytest.fixture
def count_objects(file_store):
    return lambda: len(file_store.list().collect())
