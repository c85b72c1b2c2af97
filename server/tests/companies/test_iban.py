import json
from pathlib import Path

import pytest

VECTORS = json.loads((Path(__file__).parents[3] / "test/vectors/iban.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["iban"])
def test_update_accepts_only_a_valid_iban(owner_client, vector):
    response = owner_client.patch("/company", json={"iban": vector["iban"]})

    assert response.status_code == (200 if vector["isValid"] else 422)
