from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from ransel.auth.guard import get_current_user
from ransel.classes import admission, placements, removal
from ransel.classes.schemas import ClassOptionList, ClassOptionQuery, PlacementDecision, PlacementEntity
from ransel.classes.serializers import serialize_placements
from ransel.core.clock import get_school_year, get_today
from ransel.core.request import get_session
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("classes", __name__)


@blueprint.get("/classes")
@blueprint.input(ClassOptionQuery, location="query")
@blueprint.output(ClassOptionList)
def list_classes(query_data: ClassOptionQuery) -> ClassOptionList:
    """List a school's classes, which names no person."""
    school_year = query_data.school_year or get_school_year(get_today())
    options = admission.list_class_options(get_session(), get_current_user(), query_data.school_id, school_year)
    return ClassOptionList(classes=options)


@blueprint.post("/placements/<uuid:placement_id>/approve")
@blueprint.output(PlacementDecision)
def approve_placement(placement_id: UUID) -> PlacementDecision:
    placement = placements.decide_placement(get_session(), get_current_user(), placement_id, is_approved=True)
    return PlacementDecision.model_validate(placement, from_attributes=True)


@blueprint.post("/placements/<uuid:placement_id>/reject")
@blueprint.output(PlacementDecision)
def reject_placement(placement_id: UUID) -> PlacementDecision:
    placement = placements.decide_placement(get_session(), get_current_user(), placement_id, is_approved=False)
    return PlacementDecision.model_validate(placement, from_attributes=True)


@blueprint.post("/placements/<uuid:placement_id>/leave")
@blueprint.output(PlacementEntity)
def leave_class(placement_id: UUID) -> PlacementEntity:
    placements.leave_class(get_session(), get_current_user(), placement_id)
    return serialize_entity(serialize_placements, placement_id)


@blueprint.post("/placements/<uuid:placement_id>/confirm")
@blueprint.output(PlacementEntity)
def confirm_rollover(placement_id: UUID) -> PlacementEntity:
    placements.confirm_rollover(get_session(), get_current_user(), placement_id)
    return serialize_entity(serialize_placements, placement_id)


@blueprint.post("/placements/<uuid:placement_id>/undo-approval")
@blueprint.output(PlacementDecision)
def undo_approval(placement_id: UUID) -> PlacementDecision:
    placement = removal.undo_approval(get_session(), get_current_user(), placement_id)
    return PlacementDecision.model_validate(placement, from_attributes=True)


@blueprint.delete("/placements/<uuid:placement_id>")
@blueprint.output(EmptySchema, status_code=204)
def withdraw_placement(placement_id: UUID) -> None:
    """Withdraw a pending placement, or dismiss a rejected one."""
    removal.withdraw_placement(get_session(), get_current_user(), placement_id)
