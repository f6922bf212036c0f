from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from ransel.access.council import IS_ROLE_LISTED
from ransel.children.models import Guardianship
from ransel.classes.models import OPEN_STATUSES, Placement, SchoolClass
from ransel.core.statements import match_any
from ransel.council.models import CouncilMatter, CouncilRole, build_council_id
from ransel.notifications.scopes import NO_SHARED_SCOPES, SharedScopes
from ransel.notifications.service import delete_notifications, record_notifications
from ransel.schools.models import School
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType
from ransel.users.models import User

_LISTING_QUERY = (
    select(CouncilRole.id, CouncilRole.school_id, User.scope_id, School.scope_id, SchoolClass.scope_id)
    .join_from(CouncilRole, User)
    .join(School, School.id == CouncilRole.school_id)
    .outerjoin(SchoolClass, SchoolClass.id == CouncilRole.class_id)
    .where(match_any(CouncilRole.user_id, "user_ids"), IS_ROLE_LISTED)
    # Without the lock, concurrent changes to two children of a holder could each see the other as still listed.
    .order_by(CouncilRole.id)
    .with_for_update(of=CouncilRole, key_share=True)
)
_ROLE_QUERY = (
    select(CouncilRole).where(match_any(CouncilRole.user_id, "user_ids")).options(joinedload(CouncilRole.school_class))
)
_OPEN_CLASS_QUERY = (
    select(Guardianship.user_id, SchoolClass)
    .join(Placement, Placement.child_id == Guardianship.child_id)
    .join(SchoolClass, SchoolClass.id == Placement.class_id)
    .where(match_any(Guardianship.user_id, "user_ids"), Placement.status.in_(OPEN_STATUSES))
)


class RoleListing(NamedTuple):
    """Where a role is listed. An unlisted role leaves no trace in sync."""

    role_id: UUID
    school_id: str
    user_scope_id: int
    school_scope_id: int
    class_scope_id: int | None


def record_matter(session: Session, matter: CouncilMatter) -> None:
    record_change(session, EntityType.COUNCIL_MATTER, matter.id, [matter.school.scope_id])


def record_role(session: Session, role: CouncilRole) -> None:
    listings = load_role_listings(session, [role.user_id])
    _record_listings(session, [listing for listing in listings if listing.role_id == role.id])


def end_role(session: Session, role: CouncilRole, notification_scopes: SharedScopes = NO_SHARED_SCOPES) -> None:
    record_role(session, role)
    delete_notifications(session, role.id, notification_scopes)
    session.delete(role)


def load_role_listings(session: Session, user_ids: Collection[UUID]) -> set[RoleListing]:
    return {RoleListing(*row) for row in session.execute(_LISTING_QUERY, {"user_ids": user_ids})}


def reconcile_roles(session: Session, user_ids: Collection[UUID], previous_listings: set[RoleListing]) -> None:
    """End or move the roles that the users' families have left, and record the listings that have changed."""
    roles = session.scalars(_ROLE_QUERY, {"user_ids": user_ids}).all()
    if not roles:
        return
    classes = _load_open_classes(session, {role.user_id for role in roles})
    for role in roles:
        _reconcile_role(session, role, classes[role.user_id, role.school_id])
    if changed_listings := previous_listings ^ load_role_listings(session, user_ids):
        _record_listings(session, changed_listings)
        # A claim's notification is hidden with its role. Deleting it would let a claimant hide and return unannounced.
        record_notifications(session, [listing.role_id for listing in changed_listings])


def _record_listings(session: Session, listings: Iterable[RoleListing]) -> None:
    """Record roles and the permissions that follow from them."""
    for listing in listings:
        reset_scopes(session, [listing.user_scope_id])
        scope_id = listing.class_scope_id or listing.school_scope_id
        record_change(session, EntityType.COUNCIL_ROLE, listing.role_id, [scope_id])
        if listing.class_scope_id is None:
            record_change(session, EntityType.COUNCIL, build_council_id(listing.school_id), [scope_id])


def _load_open_classes(
    session: Session, user_ids: Collection[UUID]
) -> defaultdict[tuple[UUID, str], list[SchoolClass]]:
    """Return the classes that each family is in or is waiting to join, keyed by user id and school id."""
    classes = defaultdict(list)
    for user_id, school_class in session.execute(_OPEN_CLASS_QUERY, {"user_ids": user_ids}):
        classes[user_id, school_class.school_id].append(school_class)
    return classes


def _reconcile_role(session: Session, role: CouncilRole, classes: Sequence[SchoolClass]) -> None:
    if not classes:
        end_role(session, role)
    elif role.school_class and role.school_class not in classes:
        next_class = _find_next_class(role.school_class, classes)
        if next_class and not session.scalar(select(CouncilRole).filter_by(user=role.user, school_class=next_class)):
            role.school_class = next_class
        else:
            end_role(session, role)


def _find_next_class(previous: SchoolClass, classes: Sequence[SchoolClass]) -> SchoolClass | None:
    expected_key = (previous.school_year + 1, previous.grade + 1 if previous.grade else None, previous.name_key)
    for school_class in classes:
        if (school_class.school_year, school_class.grade, school_class.name_key) == expected_key:
            return school_class
    return None
