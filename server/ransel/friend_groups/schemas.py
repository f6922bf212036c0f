from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from ransel.core.schemas import ClientId, Schema
from ransel.users.schemas import Person

MAX_FRIEND_GROUPS_PER_ROUND = 100


def validate_distinct_children(groups: list[list[UUID]]) -> list[list[UUID]]:
    child_ids = [child_id for group in groups for child_id in group]
    if not child_ids or len(set(child_ids)) < len(child_ids):
        raise ValueError("the groups must contain at least one child id, and none of them twice")
    return groups


Groups = Annotated[
    list[list[UUID]],
    Field(max_length=MAX_FRIEND_GROUPS_PER_ROUND, description="Each group's child ids, in host order."),
    AfterValidator(validate_distinct_children),
]


class PublishedFriendGroup(Schema):
    id: UUID
    number: int
    child_ids: list[UUID] = Field(description="In host order.")
    conversation_id: UUID | None = Field(description="Null unless the viewer has a child in the group.")


class FriendGroupRoundEntity(Schema):
    type: Literal["friendGroupRound"]
    id: UUID
    class_id: UUID
    creator: Person
    groups: list[PublishedFriendGroup]
    can_edit: bool
    created_at: datetime


class FriendGroupRoundUpdate(Schema):
    groups: Groups


class FriendGroupRoundInput(FriendGroupRoundUpdate):
    client_id: ClientId
    class_id: UUID


class FriendGroupProposalInput(Schema):
    group_size: int = Field(ge=2)


class FriendGroupProposal(Schema):
    group_size: int
    groups: list[list[UUID]]


class FriendGroupHistoryQuery(Schema):
    before_round_id: UUID | None = Field(None, description="Leaves out this round and later ones.")


class FriendGroupHistory(Schema):
    groups: list[list[UUID]] = Field(description="The earlier groups, with only the children on today's class list.")
