from uuid import UUID

from apiflask import APIBlueprint

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.moderation import blocks
from ransel.moderation.schemas import BlockEntity
from ransel.moderation.serializers import serialize_blocks
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("moderation", __name__)


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.output(BlockEntity)
def block_person(user_id: UUID) -> BlockEntity:
    blocks.block_person(get_session(), get_current_user(), user_id)
    return serialize_entity(serialize_blocks, user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.output({}, status_code=204)
def unblock_person(user_id: UUID) -> None:
    blocks.unblock_person(get_session(), get_current_user(), user_id)
