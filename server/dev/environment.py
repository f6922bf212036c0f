import os


def apply_local_defaults() -> None:
    """Fill in the environment variables that production requires, with values for a developer's machine."""
    host = os.environ.get("DEV_HOST", "localhost")
    port = os.environ.setdefault("API_PORT", "8000")
    os.environ.setdefault("DATABASE_URL", "postgresql://127.0.0.1/ransel_dev")
    os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
    os.environ.setdefault("SECRET_KEY", "development-secret-key-that-protects-nothing")
    os.environ.setdefault("PUBLIC_URL", f"http://{host}:{port}")
