from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from ransel.access.viewer import load_viewer
from ransel.auth.guard import get_current_user
from ransel.children import guardians, service
from ransel.children.schemas import ChildEntity, ChildInput, ChildUpdate, ChildWithPlacement
from ransel.children.serializers import serialize_children
from ransel.classes.schemas import PlacementEntity, PlacementInput
from ransel.classes.serializers import serialize_placements
from ransel.core.request import get_session
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("children", __name__)


@blueprint.post("/children")
@blueprint.input(ChildInput)
@blueprint.output(ChildWithPlacement, status_code=201)
def add_child(json_data: ChildInput) -> ChildWithPlacement:
    session, user = get_session(), get_current_user()
    placement = service.add_child(session, user, json_data)
    viewer = load_viewer(session, user)
    (child_entity,) = serialize_children(session, viewer, [placement.child_id])
    (placement_entity,) = serialize_placements(session, viewer, [placement.id])
    return ChildWithPlacement(child=child_entity, placement=placement_entity)


@blueprint.patch("/children/<uuid:child_id>")
@blueprint.input(ChildUpdate)
@blueprint.output(ChildEntity)
def update_child(child_id: UUID, json_data: ChildUpdate) -> ChildEntity:
    service.update_child(get_session(), get_current_user(), child_id, json_data)
    return serialize_entity(serialize_children, child_id)


@blueprint.delete("/children/<uuid:child_id>")
@blueprint.output(EmptySchema, status_code=204)
def delete_child(child_id: UUID) -> None:
    """Delete a child that has no other guardian."""
    guardians.delete_child(get_session(), get_current_user(), child_id)


@blueprint.delete("/children/<uuid:child_id>/guardians/me")
@blueprint.output(EmptySchema, status_code=204)
def remove_own_guardianship(child_id: UUID) -> None:
    """Leave a child to its other guardians."""
    guardians.remove_own_guardianship(get_session(), get_current_user(), child_id)


@blueprint.post("/children/<uuid:child_id>/placements")
@blueprint.input(PlacementInput)
@blueprint.output(PlacementEntity, status_code=201)
def change_class(child_id: UUID, json_data: PlacementInput) -> PlacementEntity:
    """Request another class or school. The child stays in its class until the new placement takes effect."""
    placement = service.change_class(get_session(), get_current_user(), child_id, json_data)
    return serialize_entity(serialize_placements, placement.id)
