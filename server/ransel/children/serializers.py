from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from ransel.access.people import load_roster
from ransel.access.viewer import Viewer
from ransel.children.models import Child, Guardianship, HideFlag
from ransel.children.schemas import Birthday, ChildEntity
from ransel.core.statements import match_any

_CHILD_QUERY = select(
    Child.id,
    Child.first_name,
    Child.last_name,
    Child.birth_date,
    Child.is_hidden,
    Child.is_hidden & Child.hide_flags.any(HideFlag.user_id == bindparam("user_id")),
    # A family's own child has guardians also while no class lists it.
    func.array(
        select(Guardianship.user_id)
        .where(Guardianship.child_id == Child.id, match_any(Child.id, "own_ids"))
        .scalar_subquery()
    ),
).where(match_any(Child.id, "child_ids"))


def serialize_children(session: Session, viewer: Viewer, child_ids: Collection[UUID]) -> list[ChildEntity]:
    class_ids: dict[UUID, set[UUID]] = defaultdict(set)
    guardian_ids: dict[UUID, set[UUID]] = defaultdict(set)
    for entry in load_roster(session, viewer):
        class_ids[entry.child_id].add(entry.class_id)
        guardian_ids[entry.child_id].add(entry.guardian_id)

    visible_ids = (class_ids.keys() | viewer.child_ids).intersection(child_ids)
    rows = session.execute(
        _CHILD_QUERY, {"child_ids": visible_ids, "own_ids": viewer.child_ids, "user_id": viewer.user.id}
    )
    return [
        ChildEntity(
            type="child",
            id=child_id,
            first_name=first_name,
            last_name=last_name,
            birthday=Birthday(month=birth_date.month, day=birth_date.day),
            birth_date=birth_date if child_id in viewer.child_ids else None,
            class_ids=sorted(class_ids[child_id]),
            guardian_ids=sorted(guardian_ids[child_id].union(own_guardian_ids)),
            is_own=child_id in viewer.child_ids,
            hidden=is_hidden,
            is_hidden_by_me=is_hidden_by_viewer,
        )
        for child_id, first_name, last_name, birth_date, is_hidden, is_hidden_by_viewer, own_guardian_ids in rows.all()
    ]
