"""Loads the JSON test vectors that the app's tests read too."""

import json
from pathlib import Path

import pytest

VECTOR_DIRECTORY = Path(__file__).parents[2] / "test" / "vectors"


def parametrize_vectors(file_name):
    vectors = json.loads((VECTOR_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return pytest.mark.parametrize("vector", vectors, ids=lambda vector: vector["name"])
