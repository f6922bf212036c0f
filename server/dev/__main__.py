import json

import click

from dev.app import select_job_queue
from dev.environment import SERVER_DIRECTORY, apply_local_defaults
from dev.logins import sign_in_by_name
from dev.rollover import run_rollover
from dev.serve import prepare_data, serve_api
from ransel.app import create_app
from ransel.core.database import create_session
from ransel.openapi import build_openapi_document
from ransel.schools.cli import register_commands


@click.group()
def run_cli() -> None:
    apply_local_defaults()
    select_job_queue()


@run_cli.command("openapi")
def write_openapi_file() -> None:
    """Generate openapi.json from the routes."""
    text = json.dumps(build_openapi_document(create_app()), indent=2, sort_keys=True, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(text + "\n", encoding="utf-8")


@run_cli.command("token")
@click.argument("name", nargs=-1, required=True)
def print_token(name: tuple[str, ...]) -> None:
    """Print a session token for the test login NAME, creating the user if new."""
    prepare_data()
    with create_app().app_context(), create_session() as session, session.begin():
        result = sign_in_by_name(session, " ".join(name))
    click.echo(result.token)


@run_cli.group("register", commands=register_commands.commands)
def manage_register() -> None:
    """Run a `flask register` command on the dev database."""
    prepare_data()


run_cli.add_command(run_rollover)
run_cli.add_command(serve_api)
run_cli()
