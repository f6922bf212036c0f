from sqlalchemy import Select, select, union
from sqlalchemy.orm import Session

from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, PlacementStatus, SchoolClass
from ransel.conversations.models import ConversationMember
from ransel.schools.models import School, SchoolAffiliation
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType
from ransel.users.models import ShareLevel, User


def record_profile(session: Session, user: User) -> None:
    record_change(session, EntityType.PROFILE, user.id, [user.scope_id])


def record_guardian(session: Session, user: User) -> None:
    """Record `user` wherever they are listed now. A hidden child lists its guardians only within the family."""
    visible_placements = (
        select(SchoolClass.scope_id, School.scope_id, Placement.status)
        .join_from(Guardianship, Child)
        .join(Placement)
        .join(SchoolClass)
        .join(School)
        .where(Guardianship.user_id == user.id, Placement.status.in_(MEMBER_STATUSES), ~Child.is_hidden)
    )
    scope_ids = {user.scope_id, *session.scalars(_select_co_guardian_scope_ids(user))}
    for class_scope_id, school_scope_id, status in session.execute(visible_placements):
        scope_ids.add(class_scope_id)
        if user.share_level == ShareLevel.SCHOOL and status == PlacementStatus.ACTIVE:
            scope_ids.add(school_scope_id)
    record_change(session, EntityType.GUARDIAN, user.id, scope_ids)


def reset_name_readers(session: Session, user: User) -> None:
    """Give a fresh snapshot to everyone who may have stored the user's name, which other entities embed."""
    school_ids = select(SchoolAffiliation.school_id).where(SchoolAffiliation.user_id == user.id)
    conversation_ids = select(ConversationMember.conversation_id).where(ConversationMember.user_id == user.id)
    scope_ids = union(
        select(User.scope_id).join(SchoolAffiliation).where(SchoolAffiliation.school_id.in_(school_ids)),
        select(User.scope_id).join(ConversationMember).where(ConversationMember.conversation_id.in_(conversation_ids)),
        _select_co_guardian_scope_ids(user),
    )
    reset_scopes(session, session.scalars(scope_ids))


def _select_co_guardian_scope_ids(user: User) -> Select[int]:
    child_ids = select(Guardianship.child_id).where(Guardianship.user_id == user.id)
    return select(User.scope_id).join(Guardianship).where(Guardianship.child_id.in_(child_ids))
