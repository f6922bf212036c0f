from sqlalchemy.orm import Session

from dev.demo.context import Demo


def seed_events(session: Session, demo: Demo) -> None:
    pass
