import os
import signal
from contextlib import ExitStack, suppress
from pathlib import Path

import click

from dev.app import create_dev_app
from dev.database import prepare_database, select_database
from dev.demo.seed import seed_demo
from dev.environment import DATA_DIRECTORY, build_url, get_api_port, get_bind_host, get_provider_port, get_smtp_port
from dev.prerequisites import check_prerequisites
from dev.services import MAIL_DIRECTORY, check_port, run_identity_provider, run_mail_server, run_module
from ransel.schools.cli import import_register_file


def prepare_data(*, recreate: bool = False) -> None:
    """Create, migrate and seed the database."""
    check_prerequisites()
    DATA_DIRECTORY.mkdir(exist_ok=True)
    prepare_database(recreate=recreate)
    with create_dev_app().app_context():
        seed_demo()


@click.command("serve")
@click.option("--e2e", "is_e2e", is_flag=True, help="Use a recreated database of its own, and two API workers.")
def serve_api(is_e2e: bool) -> None:
    """Run the API, Celery, the local identity provider and a mail server until Ctrl-C."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    if is_e2e:
        select_database("e2e")
        os.environ["PHOTO_STORAGE_URL"] = str(DATA_DIRECTORY / "e2e-photos")
    host = get_bind_host()
    for port in (get_api_port(), get_provider_port(), get_smtp_port()):
        check_port(host, port)
    prepare_data(recreate=is_e2e)
    if register_file := os.environ.get("REGISTER_FILE"):
        # npm sets INIT_CWD to the directory in which it was run.
        import_register_file(Path(os.environ.get("INIT_CWD", ""), register_file))

    gunicorn_arguments = [f"--bind={host}:{get_api_port()}", "--graceful-timeout=3", "dev.app:create_dev_app()"]
    gunicorn_arguments += ["--workers=2" if is_e2e else "--reload", "--log-level=warning", "--no-control-socket"]
    celery_command = ["celery", "--app=dev.worker", "--quiet"]
    schedule_path = DATA_DIRECTORY / f"schedule-{get_api_port()}"

    with suppress(KeyboardInterrupt), ExitStack() as stack:
        stack.enter_context(run_identity_provider(host, get_provider_port()))
        stack.enter_context(run_mail_server(get_smtp_port()))
        stack.enter_context(run_module(*celery_command, "worker", "--pool=solo", "--without-mingle"))
        stack.enter_context(run_module(*celery_command, "beat", f"--schedule={schedule_path}"))
        stack.enter_context(run_module("gunicorn", *gunicorn_arguments))
        stack.callback(_ignore_stop_signals)
        click.echo(f"API:               {build_url(get_api_port())}")
        click.echo(f"Identity provider: {build_url(get_provider_port())} (opened by the app's sign-in button)")
        click.echo(f"Sent e-mail:       {MAIL_DIRECTORY / 'new'}")
        os.wait()
        raise click.ClickException("gunicorn or Celery exited. Its output is above.")


def _ignore_stop_signals() -> None:
    # npm and uv forward Ctrl-C, so it can arrive again during the shutdown.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
