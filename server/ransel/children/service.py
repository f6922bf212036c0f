from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ransel.access.families import get_own_child
from ransel.children.changes import list_child_placements, list_member_classes, track_family_change
from ransel.children.models import Child, Guardianship, HideFlag
from ransel.children.schemas import ChildInput, ChildUpdate
from ransel.classes.models import Placement
from ransel.classes.placements import request_placement
from ransel.classes.service import get_or_create_class
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError, ForbiddenError
from ransel.core.limits import MAX_CHILDREN_PER_GUARDIAN
from ransel.sync.changes import reset_scopes
from ransel.users.models import User


def add_child(session: Session, user: User, data: ChildInput) -> Placement:
    """Create the child, and return its placement in the chosen class."""
    acquire_lock(session, "children", user.id)
    if child := session.scalar(select(Child).where(Child.creator_id == user.id, Child.client_id == data.client_id)):
        return _get_first_placement(session, child)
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
    )
    session.add(child)
    return request_placement(session, user, child, get_or_create_class(session, data))


def check_child_limit(session: Session, user: User) -> None:
    child_count = session.execute(select(func.count()).where(Guardianship.user_id == user.id)).scalar_one()
    if child_count >= MAX_CHILDREN_PER_GUARDIAN:
        message = f"A guardian can have at most {MAX_CHILDREN_PER_GUARDIAN} children."
        raise BusinessRuleError("too_many_children", message, field="children")


def update_child(session: Session, user: User, child_id: UUID, update: ChildUpdate) -> Child:
    child = get_own_child(session, user, child_id)
    with track_family_change(session, child):
        child.first_name = update.first_name or child.first_name
        child.last_name = update.last_name or child.last_name
        child.birth_date = update.birth_date or child.birth_date
        if update.hidden is not None:
            _set_hide_flag(session, user, child, update.hidden)
    return child


def _set_hide_flag(session: Session, user: User, child: Child, is_set: bool) -> None:
    own_flag = session.get(HideFlag, (child.id, user.id))
    if is_set and own_flag is None:
        child.hide_flags.append(HideFlag(user_id=user.id))
    if not is_set and own_flag is not None:
        child.hide_flags.remove(own_flag)

    if child.is_hidden != bool(child.hide_flags):
        child.is_hidden = bool(child.hide_flags)
        # A delta would have to name the child's id among the removed entities. A snapshot just omits it.
        classes = list_member_classes(list_child_placements(session, child))
        reset_scopes(session, [school_class.scope_id for school_class in classes])


def _get_first_placement(session: Session, child: Child) -> Placement:
    placement = session.scalar(select(Placement).where(Placement.child_id == child.id).order_by(Placement.created_at))
    if placement is None:
        raise ForbiddenError
    return placement
