from pathlib import Path
from typing import TextIO

import click

from ransel.core.database import create_session
from ransel.schools.files import format_register, parse_register
from ransel.schools.refresh import refresh_register
from ransel.schools.service import RegisterChanges, RegisterError, list_schools, store_schools

register_commands = click.Group("register", help="Manage the register of schools and kindergartens.")


@register_commands.command("import")
@click.argument("file", type=click.Path(path_type=Path))
def run_import(file: Path) -> None:
    """Add or update the schools in FILE. Deletes nothing."""
    import_register_file(file)


@register_commands.command("export")
@click.argument("file", type=click.File("w", encoding="utf-8", atomic=True), default="-")
def run_export(file: TextIO) -> None:
    """Write the register to FILE, or to standard output."""
    with create_session() as session:
        content = format_register(list_schools(session))
    file.write(content)


@register_commands.command("refresh")
def run_refresh() -> None:
    """Download the register from Udir."""
    try:
        _print_changes(refresh_register())
    except RegisterError as error:
        raise click.ClickException(f"The register is unchanged. {error}") from error


def import_register_file(path: Path) -> None:
    try:
        records = parse_register(path.read_bytes())
    except (OSError, RegisterError) as error:
        raise click.ClickException(f"Cannot import {path}: {error}") from error
    with create_session() as session, session.begin():
        changes = store_schools(session, records)
    _print_changes(changes)


def _print_changes(changes: RegisterChanges) -> None:
    click.echo(
        f"Register: {changes.added_count} added, {changes.updated_count} updated, {changes.deleted_count} deleted."
    )
