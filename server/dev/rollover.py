from datetime import date

import click

from ransel.app import create_app
from ransel.classes.rollover import roll_over
from ransel.core.clock import SCHOOL_YEAR_START_MONTH, get_school_year, get_today
from ransel.core.database import create_session


def simulate_rollover(school_id: str | None = None) -> None:
    with create_session() as session:
        roll_over(session, date(get_school_year(get_today()) + 1, SCHOOL_YEAR_START_MONTH, 1), school_id)


@click.command("rollover")
@click.option("--school-id", help="Roll over only the school with this organization number.")
def run_rollover(school_id: str | None) -> None:
    """Run the next 1 August on the dev database."""
    with create_app().app_context():
        simulate_rollover(school_id)
    click.echo("The school year has rolled over. Families can now confirm their new classes.")
