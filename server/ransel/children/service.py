from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from ransel.access.families import get_own_child
from ransel.children.changes import track_family_change
from ransel.children.models import Child, Guardianship, HideFlag
from ransel.children.schemas import ChildInput, ChildUpdate
from ransel.classes.models import Placement
from ransel.classes.placements import request_placement
from ransel.classes.schemas import PlacementInput
from ransel.classes.service import get_or_create_class
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError, ForbiddenError
from ransel.core.limits import MAX_CHILDREN_PER_GUARDIAN
from ransel.sync.changes import reset_scopes
from ransel.users.models import ShareLevel, User

_REPEATED_CHILD_QUERY = select(Child).where(
    Child.creator_id == bindparam("user_id"), Child.client_id == bindparam("client_id")
)
_CHILD_COUNT_QUERY = select(func.count()).where(Guardianship.user_id == bindparam("user_id"))


def add_child(session: Session, user: User, data: ChildInput) -> Placement:
    """Create the child, and return its placement in the chosen class."""
    acquire_lock(session, "children", user.id)
    if child := session.scalar(_REPEATED_CHILD_QUERY, {"user_id": user.id, "client_id": data.client_id}):
        placement = _find_placement(child, data.client_id)
        if placement is None or user.id not in child.guardian_ids:
            raise ForbiddenError
        return placement
    check_child_limit(session, user)

    child = Child(
        creator_id=user.id,
        client_id=data.client_id,
        first_name=data.first_name,
        last_name=data.last_name,
        birth_date=data.birth_date,
        is_hidden=data.hidden,
        guardianships=[Guardianship(user=user)],
        hide_flags=[HideFlag(user_id=user.id)] if data.hidden else [],
        placements=[],
    )
    session.add(child)
    session.flush()
    return request_placement(session, user, child, get_or_create_class(session, data), data.client_id)


def change_class(session: Session, user: User, child_id: UUID, data: PlacementInput) -> Placement:
    child = get_own_child(session, user, child_id)
    if placement := _find_placement(child, data.client_id):
        return placement
    school_class = get_or_create_class(session, data, child.placements)
    return request_placement(session, user, child, school_class, data.client_id)


def _find_placement(child: Child, client_id: str) -> Placement | None:
    return next((placement for placement in child.placements if placement.client_id == client_id), None)


def check_child_limit(session: Session, user: User) -> None:
    child_count = session.execute(_CHILD_COUNT_QUERY, {"user_id": user.id}).scalar_one()
    if child_count >= MAX_CHILDREN_PER_GUARDIAN:
        message = f"A guardian can have at most {MAX_CHILDREN_PER_GUARDIAN} children."
        raise BusinessRuleError("too_many_children", message, field="children")


def update_child(session: Session, user: User, child_id: UUID, update: ChildUpdate) -> None:
    child = get_own_child(session, user, child_id)
    with track_family_change(session, child):
        child.first_name = update.first_name or child.first_name
        child.last_name = update.last_name or child.last_name
        child.birth_date = update.birth_date or child.birth_date
        if update.hidden is not None:
            _set_hide_flag(session, user, child, update.hidden)


def _set_hide_flag(session: Session, user: User, child: Child, is_set: bool) -> None:
    own_flag = next((flag for flag in child.hide_flags if flag.user_id == user.id), None)
    if is_set and own_flag is None:
        child.hide_flags.append(HideFlag(user_id=user.id))
    if not is_set and own_flag is not None:
        child.hide_flags.remove(own_flag)

    if child.is_hidden != bool(child.hide_flags):
        child.is_hidden = bool(child.hide_flags)
        _reset_listing_scopes(session, child)


def _reset_listing_scopes(session: Session, child: Child) -> None:
    """A delta would name the ids of the child and its guardians among the removed entities. A snapshot omits them."""
    classes = [placement.school_class for placement in child.member_placements]
    reset_scopes(session, [school_class.scope_id for school_class in classes])
    if any(guardian.share_level == ShareLevel.SCHOOL for guardian in child.guardians):
        reset_scopes(session, [school_class.school.scope_id for school_class in classes])
