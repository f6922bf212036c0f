from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, joinedload

from ransel.access.council import select_listed_roles
from ransel.access.members import select_active_guardian_ids
from ransel.children.models import Guardianship
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.council.models import CouncilMatter, CouncilRole, build_council_id
from ransel.notifications.service import delete_notifications, record_notifications
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType
from ransel.users.models import User


def record_matter(session: Session, matter: CouncilMatter) -> None:
    record_change(session, EntityType.COUNCIL_MATTER, matter.id, [matter.school.scope_id])


def record_role(session: Session, role: CouncilRole) -> None:
    _record_listed_roles(session, CouncilRole.id == role.id)


def end_role(session: Session, role: CouncilRole) -> None:
    record_role(session, role)
    delete_notifications(session, role.id)
    session.delete(role)


def record_family_roles(session: Session, guardians: Sequence[User]) -> None:
    """Record the councils and roles of `guardians`, and end or move the roles that their families have left."""
    scope_ids = {guardian.id: guardian.scope_id for guardian in guardians}
    schools = select_active_guardian_ids().add_columns(SchoolClass.school_id).where(Guardianship.user_id.in_(scope_ids))
    for user_id, school_id in session.execute(schools):
        record_change(session, EntityType.COUNCIL, build_council_id(school_id), [scope_ids[user_id]])

    is_family_role = CouncilRole.user_id.in_(scope_ids)
    query = select(CouncilRole).where(is_family_role).options(joinedload(CouncilRole.school_class))
    if roles := session.scalars(query).all():
        classes = _load_open_classes(session, {role.user_id for role in roles})
        for role in roles:
            _reconcile_role(session, role, classes[role.user_id, role.school_id])
        _record_listed_roles(session, is_family_role)
        # A claim's notification is hidden with its role. Deleting it would let a claimant hide and return unannounced.
        listed_role_ids = select_listed_roles().with_only_columns(CouncilRole.id).where(is_family_role)
        record_notifications(session, session.scalars(listed_role_ids).all())


def _record_listed_roles(session: Session, condition: ColumnElement[bool]) -> None:
    """Record roles and the permissions that follow from them. An unlisted role leaves no trace in sync."""
    relationships = (CouncilRole.user, CouncilRole.school, CouncilRole.school_class)
    for role in session.scalars(select_listed_roles().where(condition).options(*map(joinedload, relationships))):
        reset_scopes(session, [role.user.scope_id])
        record_change(session, EntityType.COUNCIL_ROLE, role.id, [(role.school_class or role.school).scope_id])
        if role.school_class is None:
            record_change(session, EntityType.COUNCIL, build_council_id(role.school_id), [role.school.scope_id])


def _load_open_classes(
    session: Session, user_ids: Collection[UUID]
) -> defaultdict[tuple[UUID, str], list[SchoolClass]]:
    """Return the classes that each family is in or is waiting to join, keyed by user id and school id."""
    query = (
        select(Guardianship.user_id, SchoolClass)
        .join(Placement, Placement.child_id == Guardianship.child_id)
        .join(SchoolClass, SchoolClass.id == Placement.class_id)
        .where(
            Guardianship.user_id.in_(user_ids), Placement.status.in_([PlacementStatus.ACTIVE, PlacementStatus.PENDING])
        )
    )
    classes = defaultdict(list)
    for user_id, school_class in session.execute(query):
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
