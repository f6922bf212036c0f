from uuid import UUID

from apiflask import APIBlueprint
from pydantic import Field

from ransel.announcements.schemas import AnnouncementEntity
from ransel.announcements.serializers import serialize_announcements
from ransel.auth.guard import get_current_user
from ransel.comments import reactions, service
from ransel.comments.schemas import CommentEntity, CommentInput, CommentUpdate, ReactionInput
from ransel.comments.serializers import serialize_comments
from ransel.core.request import get_session
from ransel.core.schemas import Schema
from ransel.events.schemas import EventEntity
from ransel.events.serializers import serialize_events
from ransel.posts.models import PostKind
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("comments", __name__)


class ReactionResult(Schema):
    post: EventEntity | AnnouncementEntity = Field(discriminator="type")


@blueprint.post("/posts/<uuid:post_id>/comments")
@blueprint.input(CommentInput)
@blueprint.output(CommentEntity, status_code=201)
def add_comment(post_id: UUID, json_data: CommentInput) -> CommentEntity:
    comment = service.add_comment(get_session(), get_current_user(), post_id, json_data)
    return serialize_entity(serialize_comments, comment.id)


@blueprint.patch("/comments/<uuid:comment_id>")
@blueprint.input(CommentUpdate)
@blueprint.output(CommentEntity)
def update_comment(comment_id: UUID, json_data: CommentUpdate) -> CommentEntity:
    service.update_comment(get_session(), get_current_user(), comment_id, json_data.text)
    return serialize_entity(serialize_comments, comment_id)


@blueprint.delete("/comments/<uuid:comment_id>")
@blueprint.output({}, status_code=204)
def delete_comment(comment_id: UUID) -> str:
    service.delete_comment(get_session(), get_current_user(), comment_id)
    return ""


@blueprint.put("/posts/<uuid:post_id>/reaction")
@blueprint.input(ReactionInput)
@blueprint.output(ReactionResult)
def set_reaction(post_id: UUID, json_data: ReactionInput) -> ReactionResult:
    post = reactions.set_reaction(get_session(), get_current_user(), post_id, json_data.emoji)
    if post.kind == PostKind.EVENT:
        return ReactionResult(post=serialize_entity(serialize_events, post_id))
    return ReactionResult(post=serialize_entity(serialize_announcements, post_id))
