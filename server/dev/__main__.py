import json
from pathlib import Path

import click

from dev.environment import apply_local_defaults
from ransel.app import create_app
from ransel.openapi import build_openapi_document


@click.group()
def cli() -> None:
    apply_local_defaults()


@cli.command("openapi")
def write_openapi_file() -> None:
    """Generate openapi.json from the routes."""
    text = json.dumps(build_openapi_document(create_app()), indent=2, sort_keys=True, ensure_ascii=False)
    (Path(__file__).parent.parent / "openapi.json").write_text(text + "\n", encoding="utf-8")


cli()
