from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from ransel.auth.guard import get_current_user
from ransel.children.schemas import ChildEntity
from ransel.children.serializers import serialize_children
from ransel.core.request import get_session
from ransel.invites import service
from ransel.invites.schemas import InviteAcceptance, InviteEntity, InviteInput
from ransel.invites.serializers import serialize_invites
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("invites", __name__)


@blueprint.post("/children/<uuid:child_id>/invites")
@blueprint.input(InviteInput)
@blueprint.output(InviteEntity, status_code=201)
def create_invite(child_id: UUID, json_data: InviteInput) -> InviteEntity:
    invite = service.create_invite(get_session(), get_current_user(), child_id, json_data)
    return serialize_entity(serialize_invites, invite.id)


@blueprint.post("/invites/<uuid:invite_id>/accept")
@blueprint.input(InviteAcceptance)
@blueprint.output(ChildEntity)
def accept_invite(invite_id: UUID, json_data: InviteAcceptance) -> ChildEntity:
    child = service.accept_invite(get_session(), get_current_user(), invite_id, json_data.code)
    return serialize_entity(serialize_children, child.id)


@blueprint.post("/invites/<uuid:invite_id>/decline")
@blueprint.output(EmptySchema, status_code=204)
def decline_invite(invite_id: UUID) -> None:
    service.decline_invite(get_session(), get_current_user(), invite_id)


@blueprint.delete("/invites/<uuid:invite_id>")
@blueprint.output(EmptySchema, status_code=204)
def revoke_invite(invite_id: UUID) -> None:
    service.revoke_invite(get_session(), get_current_user(), invite_id)
