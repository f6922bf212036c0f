from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.friend_groups import proposals, service
from ransel.friend_groups.schemas import (
    FriendGroupHistory,
    FriendGroupHistoryQuery,
    FriendGroupProposal,
    FriendGroupProposalInput,
    FriendGroupRoundEntity,
    FriendGroupRoundInput,
    FriendGroupRoundUpdate,
)
from ransel.friend_groups.serializers import serialize_rounds
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("friend_groups", __name__)


@blueprint.post("/classes/<uuid:class_id>/friend-group-proposals")
@blueprint.input(FriendGroupProposalInput)
@blueprint.output(FriendGroupProposal)
def propose_groups(class_id: UUID, json_data: FriendGroupProposalInput) -> FriendGroupProposal:
    """Return a random split with few repeated pairs. Nothing is stored."""
    groups = proposals.propose_groups(get_session(), get_current_user(), class_id, json_data.group_size)
    return FriendGroupProposal(group_size=json_data.group_size, groups=groups)


@blueprint.get("/classes/<uuid:class_id>/friend-group-history")
@blueprint.input(FriendGroupHistoryQuery, location="query")
@blueprint.output(FriendGroupHistory)
def get_history(class_id: UUID, query_data: FriendGroupHistoryQuery) -> FriendGroupHistory:
    groups = proposals.list_earlier_groups(get_session(), get_current_user(), class_id, query_data.before_round_id)
    return FriendGroupHistory(groups=groups)


@blueprint.post("/friend-group-rounds")
@blueprint.input(FriendGroupRoundInput)
@blueprint.output(FriendGroupRoundEntity, status_code=201)
def publish_round(json_data: FriendGroupRoundInput) -> FriendGroupRoundEntity:
    group_round = service.publish_round(get_session(), get_current_user(), json_data)
    return serialize_entity(serialize_rounds, group_round.id)


@blueprint.put("/friend-group-rounds/<uuid:round_id>")
@blueprint.input(FriendGroupRoundUpdate)
@blueprint.output(FriendGroupRoundEntity)
def update_round(round_id: UUID, json_data: FriendGroupRoundUpdate) -> FriendGroupRoundEntity:
    service.update_round(get_session(), get_current_user(), round_id, json_data.groups)
    return serialize_entity(serialize_rounds, round_id)


@blueprint.delete("/friend-group-rounds/<uuid:round_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_round(round_id: UUID) -> None:
    service.delete_round(get_session(), get_current_user(), round_id)
