import json
import os
from pathlib import Path

from ransel.auth.models import Provider

SERVER_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
CLIENT_ID = "ransel-development"
CLIENT_SECRET = "development-client-secret"


def get_bind_host() -> str:
    return os.environ.get("DEV_HOST", "127.0.0.1")


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", "8000"))


def get_provider_port() -> int:
    return get_api_port() + 1


def get_smtp_port() -> int:
    return get_api_port() + 2


def build_url(port: int) -> str:
    return f"http://{os.environ.get('DEV_HOST', 'localhost')}:{port}"


def apply_local_defaults() -> None:
    """Fill in the environment variables that production requires, with values for a developer's machine."""
    defaults = {
        "DATABASE_URL": "postgresql://127.0.0.1/ransel_dev",
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "SECRET_KEY": "development-secret-key-that-protects-nothing",
        "IDENTITY_HASH_KEY": "development-hash-key-that-protects-nothing",
        "PUBLIC_URL": build_url(get_api_port()),
        "APP_REDIRECT_URIS": json.dumps(["ransel://auth", "http://localhost/auth", "http://127.0.0.1/auth"]),
        "PHOTO_STORAGE_URL": str(DATA_DIRECTORY / "photos"),
        "OPERATOR_NAME": "Eksempel AS",
        "OPERATOR_EMAIL": "drift@example.com",
        "SMTP_URL": f"smtp://127.0.0.1:{get_smtp_port()}",
        "MAIL_SENDER": "ransel@example.com",
        "UDIR_WEEKLY_REFRESH": "false",
    }
    for provider in Provider:
        defaults |= {
            f"{provider.name}_CLIENT_ID": CLIENT_ID,
            f"{provider.name}_CLIENT_SECRET": CLIENT_SECRET,
            f"{provider.name}_DISCOVERY_URL": build_discovery_url(build_url(get_provider_port()), provider),
        }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)


def build_discovery_url(provider_url: str, provider: Provider) -> str:
    return f"{provider_url}/{provider}/.well-known/openid-configuration"
