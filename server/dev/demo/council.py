from sqlalchemy.orm import Session

from dev.demo.context import Demo


def seed_council(session: Session, demo: Demo) -> None:
    pass
