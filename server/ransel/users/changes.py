from collections.abc import Iterable

from sqlalchemy import Uuid, bindparam, except_, select, union
from sqlalchemy.orm import Session

from ransel.access.members import select_own_child_ids
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, PlacementStatus, SchoolClass
from ransel.conversations.models import ConversationMember
from ransel.schools.models import School, SchoolAffiliation
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType
from ransel.users.models import ShareLevel, User

_USER_ID = bindparam("user_id", type_=Uuid)
_SCHOOL_IDS = select(SchoolAffiliation.school_id).where(SchoolAffiliation.user_id == _USER_ID)
_CONVERSATION_IDS = select(ConversationMember.conversation_id).where(ConversationMember.user_id == _USER_ID)
# A family that was rejected or removed can have stored names, and does not read the school's scope.
_NON_MEMBER_AFFILIATIONS = except_(
    select(SchoolAffiliation.user_id, SchoolAffiliation.school_id).where(SchoolAffiliation.school_id.in_(_SCHOOL_IDS)),
    select(Guardianship.user_id, SchoolClass.school_id)
    .join(Placement, Placement.child_id == Guardianship.child_id)
    .join(SchoolClass)
    .where(SchoolClass.school_id.in_(_SCHOOL_IDS), Placement.status.in_(MEMBER_STATUSES)),
).subquery()
_NAME_READER_SCOPE_QUERY = union(
    select(School.scope_id).where(School.id.in_(_SCHOOL_IDS)),
    select(User.scope_id).where(User.id == _NON_MEMBER_AFFILIATIONS.c.user_id),
    select(User.scope_id).join(ConversationMember).where(ConversationMember.conversation_id.in_(_CONVERSATION_IDS)),
    select(User.scope_id).join(Guardianship).where(Guardianship.child_id.in_(select_own_child_ids())),
)


def record_profile(session: Session, user: User) -> None:
    record_change(session, EntityType.PROFILE, user.id, [user.scope_id])


def record_guardian(session: Session, user: User, children: Iterable[Child]) -> None:
    """Record `user` wherever `children` list them now. A hidden child lists its guardians only within the family."""
    scope_ids = {user.scope_id}
    for child in children:
        scope_ids.update(guardian.scope_id for guardian in child.guardians)
        for placement in child.listed_placements:
            scope_ids.add(placement.school_class.scope_id)
            if user.share_level == ShareLevel.SCHOOL and placement.status == PlacementStatus.ACTIVE:
                scope_ids.add(placement.school_class.school.scope_id)
    record_change(session, EntityType.GUARDIAN, user.id, scope_ids)


def reset_name_readers(session: Session, user: User) -> None:
    """Give a fresh snapshot to everyone who may have stored the user's name, which other entities embed."""
    reset_scopes(session, session.scalars(_NAME_READER_SCOPE_QUERY, {"user_id": user.id}))
