import os
import socket
import subprocess
import sys

import pytest

from dev.app import create_dev_app
from dev.environment import SERVER_DIRECTORY
from tests.support.guardian import Guardian


@pytest.mark.parametrize(
    ("service", "variable", "scheme"), [("PostgreSQL", "DATABASE_URL", "postgresql"), ("Redis", "REDIS_URL", "redis")]
)
def test_unreachable_service_is_named_in_one_line(service, variable, scheme):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        environment = os.environ | {variable: f"{scheme}://127.0.0.1:{closed_socket.getsockname()[1]}/0"}
        command = [sys.executable, "-m", "dev", "token", "Kari"]
        result = subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True)

    (line,) = result.stderr.splitlines()
    assert line.startswith(f"Error: Cannot connect to {service}. Start it, or set {variable}.")


def test_token_route_exists_only_in_the_dev_app(client):
    response = create_dev_app().test_client().post("/dev/token", json={"name": "Kari"})

    assert Guardian(None, response.json["token"]).get("/me").json["isPhoneVerified"]
    assert client.post("/dev/token", json={"name": "Kari"}).status_code == 404
