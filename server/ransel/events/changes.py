from collections.abc import Sequence

from sqlalchemy.orm import Session

from ransel.children.models import Child
from ransel.users.models import User


def record_family_events(session: Session, child: Child, guardians: Sequence[User]) -> None:
    """Record the events that invite `child` or a sibling, because their invitees and counts follow from families."""
