import pytest


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["register", *map(str, arguments)])


@pytest.fixture
def get_schools(outsider):
    return lambda: {school["id"]: school for school in outsider.get("/schools").json["schools"]}
