"""The servers and processes of `python -m dev serve`. Each is a context manager that stops what it started."""

import logging
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import click
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from werkzeug.serving import make_server

from dev import identity_provider
from dev.environment import DATA_DIRECTORY, SERVER_DIRECTORY

MAIL_DIRECTORY = DATA_DIRECTORY / "mail"


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        message = f"Cannot listen on {host}:{port}. Stop what uses it, or change API_PORT or DEV_HOST. ({error})"
        raise click.ClickException(message) from error


@contextmanager
def run_identity_provider(host: str, port: int) -> Iterator[str]:
    """Serve the local provider in a thread, and yield its URL. Port 0 selects a free port."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server(host, port, identity_provider.app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield f"http://{host}:{server.port}"
    finally:
        server.shutdown()


@contextmanager
def run_mail_server(port: int) -> Iterator[None]:
    controller = Controller(Mailbox(MAIL_DIRECTORY), hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield
    finally:
        controller.stop()


@contextmanager
def run_module(module: str, *arguments: str) -> Iterator[None]:
    # The child inherits the signal mask. Ctrl-C then stops it through SIGTERM, which prints no traceback.
    signal.pthread_sigmask(signal.SIG_BLOCK, [signal.SIGINT])
    with subprocess.Popen([sys.executable, "-m", module, *arguments], cwd=SERVER_DIRECTORY) as process:
        try:
            signal.pthread_sigmask(signal.SIG_UNBLOCK, [signal.SIGINT])
            yield
        finally:
            process.terminate()
