from sqlalchemy.orm import Session

from dev.demo.announcements import seed_announcements
from dev.demo.children import seed_children
from dev.demo.conversations import seed_conversations
from dev.demo.council import seed_council
from dev.demo.events import seed_events
from dev.demo.families import seed_families
from dev.demo.friend_groups import seed_friend_groups
from dev.demo.notifications import seed_notifications
from dev.demo.schools import SCHOOL_ID, seed_schools
from ransel.core.database import get_engine
from ransel.schools.models import School

AREA_SEEDERS = (
    seed_children,
    seed_council,
    seed_events,
    seed_announcements,
    seed_conversations,
    seed_friend_groups,
    seed_notifications,
)


def seed_demo() -> None:
    """Add the demo data, unless the database has it."""
    # The session's commits stay inside the connection's transaction, so an interrupted run stores nothing.
    with get_engine().begin() as connection, Session(connection, expire_on_commit=False) as session:
        if session.get(School, SCHOOL_ID):
            return
        seed_schools(session)
        demo = seed_families(session)
        session.commit()
        for seed_area in AREA_SEEDERS:
            seed_area(session, demo)
            session.commit()
