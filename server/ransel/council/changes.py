from collections.abc import Sequence

from sqlalchemy.orm import Session

from ransel.users.models import User


def record_family_roles(session: Session, guardians: Sequence[User]) -> None:
    """Record the council roles of `guardians`, and end those at schools that their families have left."""
