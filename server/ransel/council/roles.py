from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.access.council import (
    CouncilPermissions,
    get_board_permissions,
    get_removable_role,
    get_school_viewer,
    load_council_permissions,
    load_role_candidates,
)
from ransel.access.members import select_active_guardian_ids
from ransel.classes.models import SchoolClass
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError, ForbiddenError, InvalidInputError
from ransel.core.rate_limits import consume_daily_limit
from ransel.council.changes import end_role, record_role
from ransel.council.models import CouncilRole, CouncilRoleKind
from ransel.council.schemas import CouncilRoleInput, RoleCandidate
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.scopes import NO_SHARED_SCOPES, SharedScopes
from ransel.notifications.service import notify_users
from ransel.schools.models import School
from ransel.users.models import User
from ransel.users.schemas import Person

_SCHOOL_GUARDIAN_QUERY = select_active_guardian_ids().where(SchoolClass.school_id == bindparam("school_id")).distinct()


class HiddenFamilyError(BusinessRuleError):
    def __init__(self) -> None:
        super().__init__("role_requires_visible_child", "A council role requires a child that is not hidden.")


def claim_board_seat(session: Session, user: User, school_id: str) -> CouncilRole:
    permissions = _lock_council(session, user, school_id)
    if permissions.is_board_member(school_id):
        return store_role(session, school_id, user.id, CouncilRoleKind.BOARD)
    if permissions.has_board(school_id):
        raise BusinessRuleError("board_exists", f"School {school_id} already has a board.")
    if not permissions.list_visible_class_ids(school_id):
        raise HiddenFamilyError
    # Each claim notifies the whole school, and a claimant can resign and claim again.
    consume_daily_limit("board seat claims", user.id)

    role = store_role(session, school_id, user.id, CouncilRoleKind.BOARD)
    school_scopes = _load_school_scopes(session, role.school)
    notify_users(
        session,
        school_scopes.reader_ids,
        NotificationKind.BOARD_SEAT_CLAIM,
        target_id=role.id,
        actor=user,
        subject=user.verified_name,
        shared_scopes=school_scopes,
    )
    return role


def grant_role(session: Session, user: User, data: CouncilRoleInput) -> CouncilRole:
    """The board grants any role. Another guardian can only make themselves the contact of their own class."""
    if (data.role == CouncilRoleKind.CLASS_CONTACT) != (data.class_id is not None):
        raise InvalidInputError({"classId": "classId is required for classContact, and must be null for other roles."})
    permissions = _lock_council(session, user, data.school_id)
    if data.user_id == user.id and data.class_id in permissions.viewer.active_class_ids:
        if data.class_id not in permissions.list_visible_class_ids(data.school_id):
            raise HiddenFamilyError
    elif not _can_grant_as_board(session, permissions, data):
        raise ForbiddenError
    return store_role(session, data.school_id, data.user_id, data.role, data.class_id)


def clear_role(session: Session, user: User, role_id: UUID) -> None:
    role = get_removable_role(session, user, role_id)
    # Only a board seat can have been announced to the school.
    is_board_seat = role.kind == CouncilRoleKind.BOARD
    end_role(session, role, _load_school_scopes(session, role.school) if is_board_seat else NO_SHARED_SCOPES)


def list_role_candidates(session: Session, user: User, school_id: str) -> list[RoleCandidate]:
    viewer = get_board_permissions(session, user, school_id).viewer
    return [
        RoleCandidate(person=Person.from_user(candidate), class_ids=sorted(class_ids))
        for candidate, class_ids in load_role_candidates(session, viewer, school_id).items()
    ]


def store_role(
    session: Session, school_id: str, user_id: UUID, kind: CouncilRoleKind, class_id: UUID | None = None
) -> CouncilRole:
    """Create the role, or change the kind of the user's existing seat. The caller authorizes."""
    key = {"school_id": school_id, "user_id": user_id, "class_id": class_id}
    role = session.scalar(select(CouncilRole).filter_by(**key)) or CouncilRole(**key)
    if role.kind != kind:
        role.kind = kind
        session.add(role)
        session.flush()
        record_role(session, role)
    return role


def _lock_council(session: Session, user: User, school_id: str) -> CouncilPermissions:
    """Return permissions that no concurrent claim or grant can change before the commit."""
    viewer = get_school_viewer(session, user, school_id)
    acquire_lock(session, "council", school_id)
    return load_council_permissions(session, viewer)


def _can_grant_as_board(session: Session, permissions: CouncilPermissions, data: CouncilRoleInput) -> bool:
    return permissions.is_board_member(data.school_id) and any(
        candidate.id == data.user_id and (data.class_id is None or data.class_id in class_ids)
        for candidate, class_ids in load_role_candidates(session, permissions.viewer, data.school_id).items()
    )


def _load_school_scopes(session: Session, school: School) -> SharedScopes:
    """Return the school's scope, and as its readers the school's current guardians."""
    return SharedScopes({school.scope_id}, set(session.scalars(_SCHOOL_GUARDIAN_QUERY, {"school_id": school.id})))
