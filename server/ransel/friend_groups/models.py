from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, func, select
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.classes.models import Placement, SchoolClass
from ransel.conversations.models import Conversation
from ransel.core.models import Base, Record
from ransel.sync.models import ScopeOwner
from ransel.users.models import User


class FriendGroupRound(Record):
    """One split of a class into groups."""

    __tablename__ = "friend_group_rounds"
    __table_args__ = (UniqueConstraint("creator_id", "client_id"),)

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id"), index=True)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    # The rows of a deleted round remain, because its groups' events and messages do.
    deleted_at: Mapped[datetime | None]

    school_class: Mapped[SchoolClass] = relationship(lazy="joined", innerjoin=True)
    creator: Mapped[User] = relationship()
    groups: Mapped[list["FriendGroup"]] = relationship(back_populates="round", order_by="FriendGroup.number")


class FriendGroup(Record, ScopeOwner):
    """Only the members' guardians read the group's scope, which holds its events and their comments."""

    __tablename__ = "friend_groups"
    __table_args__ = (UniqueConstraint("round_id", "number"),)

    round_id: Mapped[UUID] = mapped_column(ForeignKey("friend_group_rounds.id"))
    number: Mapped[int]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), unique=True)

    round: Mapped[FriendGroupRound] = relationship(back_populates="groups", lazy="joined", innerjoin=True)
    conversation: Mapped[Conversation] = relationship()


class FriendGroupMember(Base):
    """A child in a group. The row remains while the child is hidden, and after the placement has ended."""

    __tablename__ = "friend_group_members"

    round_id: Mapped[UUID] = mapped_column(ForeignKey("friend_group_rounds.id"), primary_key=True)
    placement_id: Mapped[UUID] = mapped_column(
        ForeignKey("placements.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    group_id: Mapped[UUID] = mapped_column(ForeignKey("friend_groups.id"), index=True)
    host_index: Mapped[int]


# A column with the scope ids of the groups that the enclosing query's Placement is in.
FRIEND_GROUP_SCOPE_IDS = func.array(
    select(select(FriendGroup.scope_id).where(FriendGroup.id == FriendGroupMember.group_id).scalar_subquery())
    .select_from(FriendGroupMember)
    .where(FriendGroupMember.placement_id == Placement.id)
    .correlate(Placement)
    .scalar_subquery()
).label("friend_group_scope_ids")
