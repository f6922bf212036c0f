from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.council import matters, roles, verification
from ransel.council.schemas import (
    ClassVerification,
    ClassVerificationList,
    CouncilMatterEntity,
    CouncilRoleEntity,
    CouncilRoleInput,
    MatterInput,
    MatterStatusUpdate,
    MatterUpdate,
    RoleCandidateList,
)
from ransel.council.serializers import serialize_matters, serialize_roles
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("council", __name__)


@blueprint.post("/council-matters")
@blueprint.input(MatterInput)
@blueprint.output(CouncilMatterEntity, status_code=201)
def propose_matter(json_data: MatterInput) -> CouncilMatterEntity:
    matter = matters.propose_matter(get_session(), get_current_user(), json_data)
    return serialize_entity(serialize_matters, matter.id)


@blueprint.patch("/council-matters/<uuid:matter_id>")
@blueprint.input(MatterUpdate)
@blueprint.output(CouncilMatterEntity)
def update_matter(matter_id: UUID, json_data: MatterUpdate) -> CouncilMatterEntity:
    matters.update_matter(get_session(), get_current_user(), matter_id, json_data)
    return serialize_entity(serialize_matters, matter_id)


@blueprint.delete("/council-matters/<uuid:matter_id>")
@blueprint.output(EmptySchema, status_code=204)
def withdraw_matter(matter_id: UUID) -> None:
    matters.withdraw_matter(get_session(), get_current_user(), matter_id)


@blueprint.put("/council-matters/<uuid:matter_id>/status")
@blueprint.input(MatterStatusUpdate)
@blueprint.output(CouncilMatterEntity)
def set_matter_status(matter_id: UUID, json_data: MatterStatusUpdate) -> CouncilMatterEntity:
    matters.set_matter_status(get_session(), get_current_user(), matter_id, json_data)
    return serialize_entity(serialize_matters, matter_id)


@blueprint.post("/schools/<school_id>/board/claim")
@blueprint.output(CouncilRoleEntity)
def claim_board_seat(school_id: str) -> CouncilRoleEntity:
    role = roles.claim_board_seat(get_session(), get_current_user(), school_id)
    return serialize_entity(serialize_roles, role.id)


@blueprint.get("/schools/<school_id>/role-candidates")
@blueprint.output(RoleCandidateList)
def list_role_candidates(school_id: str) -> RoleCandidateList:
    return RoleCandidateList(candidates=roles.list_role_candidates(get_session(), get_current_user(), school_id))


@blueprint.put("/council-roles")
@blueprint.input(CouncilRoleInput)
@blueprint.output(CouncilRoleEntity)
def grant_role(json_data: CouncilRoleInput) -> CouncilRoleEntity:
    role = roles.grant_role(get_session(), get_current_user(), json_data)
    return serialize_entity(serialize_roles, role.id)


@blueprint.delete("/council-roles/<uuid:role_id>")
@blueprint.output(EmptySchema, status_code=204)
def clear_role(role_id: UUID) -> None:
    roles.clear_role(get_session(), get_current_user(), role_id)


@blueprint.get("/schools/<school_id>/class-verifications")
@blueprint.output(ClassVerificationList)
def list_class_verifications(school_id: str) -> ClassVerificationList:
    classes = verification.list_class_verifications(get_session(), get_current_user(), school_id)
    return ClassVerificationList(classes=classes)


@blueprint.post("/classes/<uuid:class_id>/verify")
@blueprint.output(ClassVerification)
def verify_class(class_id: UUID) -> ClassVerification:
    return verification.verify_class_as_board(get_session(), get_current_user(), class_id)
