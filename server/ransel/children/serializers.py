from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.people import load_roster
from ransel.access.viewer import Viewer
from ransel.children.models import Child, Guardianship, HideFlag
from ransel.children.schemas import Birthday, ChildEntity


def serialize_children(session: Session, viewer: Viewer, child_ids: Collection[UUID]) -> list[ChildEntity]:
    class_ids: dict[UUID, set[UUID]] = defaultdict(set)
    guardian_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for entry in load_roster(session, viewer):
        class_ids[entry.child_id].add(entry.class_id)
        guardian_ids[entry.child_id].add(entry.guardian_id)
    for guardianship in session.scalars(select(Guardianship).where(Guardianship.child_id.in_(viewer.child_ids))):
        guardian_ids[guardianship.child_id].add(guardianship.user_id)

    visible_ids = guardian_ids.keys() & child_ids
    query = select(Child, Child.hide_flags.any(HideFlag.user_id == viewer.user.id)).where(Child.id.in_(visible_ids))
    return [
        ChildEntity(
            type="child",
            id=child.id,
            first_name=child.first_name,
            last_name=child.last_name,
            birthday=Birthday(month=child.birth_date.month, day=child.birth_date.day),
            birth_date=child.birth_date if child.id in viewer.child_ids else None,
            class_ids=sorted(class_ids[child.id]),
            guardian_ids=sorted(guardian_ids[child.id]),
            is_own=child.id in viewer.child_ids,
            hidden=child.is_hidden,
            is_hidden_by_me=is_hidden_by_viewer,
        )
        for child, is_hidden_by_viewer in session.execute(query)
    ]
