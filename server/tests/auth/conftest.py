import pytest

from dev.environment import build_discovery_url
from dev.services import run_identity_provider
from ransel.auth.models import Provider
from ransel.auth.settings import get_auth_settings


@pytest.fixture(scope="session")
def provider_url():
    with run_identity_provider("127.0.0.1", 0) as url:
        yield url


@pytest.fixture(autouse=True)
def _provider_settings(provider_url, monkeypatch):
    for provider in Provider:
        monkeypatch.setenv(f"{provider.name}_DISCOVERY_URL", build_discovery_url(provider_url, provider))
    get_auth_settings.cache_clear()
    yield
    get_auth_settings.cache_clear()


@pytest.fixture
def client(app):
    return app.test_client(use_cookies=False)
