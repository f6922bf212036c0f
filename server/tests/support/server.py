import os
import socket
import subprocess
import sys

import psutil

from dev.environment import SERVER_DIRECTORY


class ServerProcess:
    """gunicorn with the production configuration and one worker, on the test database and a loopback port.

    The listening socket belongs to this object, so a client that connects early or during a restart just waits.
    """

    def __init__(self, **environment):
        self._environment = environment
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port = self._listener.getsockname()[1]

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_error):
        self.stop()
        self._listener.close()

    def start(self):
        descriptor = self._listener.fileno()
        options = [f"--bind=fd://{descriptor}", "--workers=1", "--graceful-timeout=0", "--no-control-socket"]
        self._process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | self._environment,
            pass_fds=[descriptor],
        )

    def stop(self):
        self._process.terminate()
        self._process.wait()

    def kill_worker(self):
        for worker in psutil.Process(self._process.pid).children():
            worker.kill()
