from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session, joinedload

from ransel.access.council import can_edit_matter, list_visible_roles, load_council_permissions
from ransel.access.viewer import Viewer
from ransel.core.statements import match_any
from ransel.council.models import CouncilMatter, CouncilRole, build_council_id
from ransel.council.schemas import CouncilEntity, CouncilMatterEntity, CouncilRoleEntity
from ransel.schools.models import School
from ransel.users.schemas import Person

_HELD_CLASS_IDS = select(CouncilRole.class_id).where(
    CouncilRole.user_id == bindparam("user_id"), CouncilRole.school_id == School.id
)
_COUNCIL_QUERY = select(School, func.array(_HELD_CLASS_IDS.scalar_subquery())).where(match_any(School.id, "school_ids"))
_MATTER_QUERY = (
    select(CouncilMatter)
    .where(match_any(CouncilMatter.id, "matter_ids"), match_any(CouncilMatter.school_id, "school_ids"))
    .options(joinedload(CouncilMatter.proposer))
)


def serialize_councils(session: Session, viewer: Viewer, council_ids: Collection[UUID]) -> list[CouncilEntity]:
    permissions = load_council_permissions(session, viewer)
    school_ids = [school_id for school_id in viewer.active_school_ids if build_council_id(school_id) in council_ids]
    return [
        CouncilEntity(
            type="council",
            id=build_council_id(school.id),
            school_id=school.id,
            school_name=school.name,
            school_kind=school.kind,
            has_board=permissions.has_board(school.id),
            can_claim_seat=not permissions.has_board(school.id) and bool(permissions.list_visible_class_ids(school.id)),
            can_manage_roles=permissions.is_board_member(school.id),
            can_verify_classes=permissions.can_verify_classes(school.id),
            claimable_contact_class_ids=sorted(permissions.list_visible_class_ids(school.id) - set(contact_class_ids)),
        )
        for school, contact_class_ids in session.execute(
            _COUNCIL_QUERY, {"school_ids": school_ids, "user_id": viewer.user.id}
        )
    ]


def serialize_matters(session: Session, viewer: Viewer, matter_ids: Collection[UUID]) -> list[CouncilMatterEntity]:
    permissions = load_council_permissions(session, viewer)
    return [
        CouncilMatterEntity(
            type="councilMatter",
            id=matter.id,
            school_id=matter.school_id,
            proposer=Person.from_user(matter.proposer),
            title=matter.title,
            description=matter.description,
            status=matter.status,
            decision=matter.decision,
            created_at=matter.created_at,
            status_changed_at=matter.status_changed_at,
            can_edit=can_edit_matter(viewer.user, matter),
            can_change_status=permissions.is_board_member(matter.school_id),
        )
        for matter in session.scalars(_MATTER_QUERY, {"matter_ids": matter_ids, "school_ids": viewer.active_school_ids})
    ]


def serialize_roles(session: Session, viewer: Viewer, role_ids: Collection[UUID]) -> list[CouncilRoleEntity]:
    permissions = load_council_permissions(session, viewer)
    return [
        CouncilRoleEntity(
            type="councilRole",
            id=role.id,
            school_id=role.school_id,
            role=role.kind,
            class_id=role.class_id,
            person=Person.from_user(role.user),
            can_remove=permissions.can_remove_role(role),
        )
        for role in list_visible_roles(session, viewer, role_ids)
    ]
