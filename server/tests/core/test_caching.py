import pytest


@pytest.mark.parametrize("path", ["/sync", "/me", "/me/export"])
def test_personal_data_must_not_be_cached(guardian, path):
    with guardian.get(path) as response:
        assert response.status_code == 200
        assert response.cache_control.no_store
