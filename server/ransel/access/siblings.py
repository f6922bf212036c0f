"""A sibling is a visible child who shares a guardian with a visible, actively placed child."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, PlacementStatus, SchoolClass

Sibling = aliased(Child, name="sibling")
_SiblingGuardianship = aliased(Guardianship, name="sibling_guardianship")
_PlacedGuardianship = aliased(Guardianship, name="placed_guardianship")


def select_sibling_ids() -> Select[UUID]:
    """Select each Sibling, joined to the SchoolClass of the placed child."""
    return (
        select(Sibling.id)
        .join(_SiblingGuardianship, _SiblingGuardianship.child_id == Sibling.id)
        .join(_PlacedGuardianship, _PlacedGuardianship.user_id == _SiblingGuardianship.user_id)
        .join(Child, Child.id == _PlacedGuardianship.child_id)
        .join(Placement, Placement.child_id == Child.id)
        .join(SchoolClass, SchoolClass.id == Placement.class_id)
        .where(Sibling.id != Child.id, ~Sibling.is_hidden, ~Child.is_hidden, Placement.status == PlacementStatus.ACTIVE)
    )
