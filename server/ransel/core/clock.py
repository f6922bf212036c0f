from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

OSLO = ZoneInfo("Europe/Oslo")
SCHOOL_YEAR_START_MONTH = 8


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return datetime.now(OSLO).date()


def get_school_year(day: date) -> int:
    """Return the calendar year in which the school year that contains `day` starts."""
    return day.year if day.month >= SCHOOL_YEAR_START_MONTH else day.year - 1
