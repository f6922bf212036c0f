"""Who sees a school's council, and who may act in it.

A role is listed while its holder has a visible, actively placed child at the school, or in the class for a class
contact. An unlisted role is shown to nobody and gives no permission, so a hidden family is never an invisible board.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session, joinedload

from ransel.access.members import select_active_guardian_ids
from ransel.access.viewer import Viewer, build_viewer_parameters, load_viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, SchoolClass
from ransel.core.errors import ForbiddenError
from ransel.core.statements import match_any
from ransel.council.models import CouncilMatter, CouncilRole, CouncilRoleKind, MatterStatus
from ransel.users.models import ShareLevel, User


def select_listed_guardian_ids() -> Select[UUID]:
    return select_active_guardian_ids().join(Child, Child.id == Placement.child_id).where(~Child.is_hidden)


IS_ROLE_LISTED = (
    select_listed_guardian_ids()
    .where(
        Guardianship.user_id == CouncilRole.user_id,
        SchoolClass.school_id == CouncilRole.school_id,
        CouncilRole.class_id.is_(None) | (CouncilRole.class_id == SchoolClass.id),
    )
    .correlate(CouncilRole)
    .exists()
)

CONTACT_CLASS_IDS = select(CouncilRole.class_id).where(
    CouncilRole.user_id == bindparam("user_id"), CouncilRole.class_id.is_not(None), IS_ROLE_LISTED
)

_BOARD_QUERY = select(CouncilRole.school_id, CouncilRole.user_id).where(
    match_any(CouncilRole.school_id, "school_ids"), CouncilRole.kind == CouncilRoleKind.BOARD, IS_ROLE_LISTED
)

# Takes the values of build_viewer_parameters.
IS_ROLE_VISIBLE = (
    IS_ROLE_LISTED
    & match_any(CouncilRole.school_id, "active_school_ids")
    & (CouncilRole.class_id.is_(None) | match_any(CouncilRole.class_id, "active_class_ids"))
)
_VISIBLE_ROLE_QUERY = (
    select(CouncilRole)
    .where(match_any(CouncilRole.id, "role_ids"), IS_ROLE_VISIBLE)
    .options(joinedload(CouncilRole.user, innerjoin=True))
)

_SEAT_HOLDER_IDS = select(CouncilRole.user_id).where(
    CouncilRole.school_id == bindparam("school_id"), CouncilRole.class_id.is_(None)
)
_CANDIDATE_QUERY = (
    select_listed_guardian_ids()
    .join(User, User.id == Guardianship.user_id)
    .add_columns(User, SchoolClass.id)
    .where(
        SchoolClass.school_id == bindparam("school_id"),
        match_any(SchoolClass.id, "class_ids")
        | (User.share_level == ShareLevel.SCHOOL)
        | User.id.in_(_SEAT_HOLDER_IDS),
    )
    .order_by(User.first_name, User.last_name, User.id)
)


def list_visible_roles(session: Session, viewer: Viewer, role_ids: Collection[UUID]) -> Sequence[CouncilRole]:
    return session.scalars(_VISIBLE_ROLE_QUERY, {"role_ids": role_ids, **build_viewer_parameters(viewer)}).all()


def load_board_member_ids(session: Session, school_ids: Collection[str]) -> defaultdict[str, set[UUID]]:
    member_ids_by_school_id = defaultdict(set)
    for school_id, user_id in session.execute(_BOARD_QUERY, {"school_ids": school_ids}):
        member_ids_by_school_id[school_id].add(user_id)
    return member_ids_by_school_id


@dataclass(frozen=True)
class CouncilPermissions:
    """What a viewer may do in the councils of their schools. Services and serializers share these rules."""

    viewer: Viewer
    board_member_ids: defaultdict[str, set[UUID]]

    def has_board(self, school_id: str) -> bool:
        return bool(self.board_member_ids[school_id])

    def is_board_member(self, school_id: str) -> bool:
        return self.viewer.user.id in self.board_member_ids[school_id]

    def list_visible_class_ids(self, school_id: str) -> set[UUID]:
        """Return the school's classes in which the viewer has a visible, actively placed child."""
        return {
            membership.class_id
            for membership in self.viewer.active_memberships
            if membership.school_id == school_id and not membership.is_child_hidden
        }

    def can_verify_classes(self, school_id: str) -> bool:
        return self.is_board_member(school_id) and any(
            membership.school_id == school_id and membership.is_class_verified
            for membership in self.viewer.active_memberships
        )

    def can_remove_role(self, role: CouncilRole) -> bool:
        return role.user_id == self.viewer.user.id or self.is_board_member(role.school_id)


def load_council_permissions(session: Session, viewer: Viewer) -> CouncilPermissions:
    return CouncilPermissions(viewer, load_board_member_ids(session, viewer.active_school_ids))


def get_school_viewer(session: Session, user: User, school_id: str) -> Viewer:
    """Return the viewer for a user who is active at the school."""
    viewer = load_viewer(session, user)
    if school_id not in viewer.active_school_ids:
        raise ForbiddenError
    return viewer


def get_board_permissions(session: Session, user: User, school_id: str) -> CouncilPermissions:
    """Return the permissions of a user who is on the school's board."""
    permissions = load_council_permissions(session, load_viewer(session, user))
    if not permissions.is_board_member(school_id):
        raise ForbiddenError
    return permissions


def get_readable_matter(session: Session, user: User, matter_id: UUID) -> CouncilMatter:
    # The row lock serializes the proposer's edit with the board's status change.
    matter = session.get(CouncilMatter, matter_id, with_for_update=True)
    if matter is None or matter.school_id not in load_viewer(session, user).active_school_ids:
        raise ForbiddenError
    return matter


def can_edit_matter(user: User, matter: CouncilMatter) -> bool:
    return matter.proposer_id == user.id and matter.status == MatterStatus.PROPOSED


def get_removable_role(session: Session, user: User, role_id: UUID) -> CouncilRole:
    viewer = load_viewer(session, user)
    role = session.get(CouncilRole, role_id, with_for_update=True)
    if role is None or not list_visible_roles(session, viewer, [role_id]):
        raise ForbiddenError
    if not load_council_permissions(session, viewer).can_remove_role(role):
        raise ForbiddenError
    return role


def get_verifiable_class(session: Session, user: User, class_id: UUID) -> SchoolClass:
    school_class = session.get(SchoolClass, class_id)
    permissions = load_council_permissions(session, load_viewer(session, user))
    if school_class is None or not permissions.can_verify_classes(school_class.school_id):
        raise ForbiddenError
    return school_class


def load_role_candidates(session: Session, viewer: Viewer, school_id: str) -> dict[User, set[UUID]]:
    """Return the guardians whom the viewer already sees at the school, each with the classes that they share.

    A grant to anyone else, or for another class, would tell the board where that person has a child.
    """
    parameters = {"school_id": school_id, "class_ids": viewer.active_class_ids}
    class_ids_by_user = defaultdict(set)
    for _, user, class_id in session.execute(_CANDIDATE_QUERY, parameters):
        class_ids_by_user[user].add(class_id)
    return {user: class_ids & viewer.active_class_ids for user, class_ids in class_ids_by_user.items()}
