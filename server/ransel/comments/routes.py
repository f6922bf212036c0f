from uuid import UUID

from apiflask import APIBlueprint

from ransel.auth.guard import get_current_user
from ransel.comments import service
from ransel.comments.schemas import CommentEntity, CommentInput, CommentUpdate
from ransel.comments.serializers import serialize_comments
from ransel.core.request import get_session
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("comments", __name__)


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
