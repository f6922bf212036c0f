from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from click import CommandCollection
from flask.blueprints import BlueprintSetupState

from ransel.auth.guard import allow_anonymous, get_current_user
from ransel.core.request import get_session
from ransel.moderation import blocks, reports
from ransel.moderation.cli import lookups, mutations
from ransel.moderation.schemas import BlockEntity, Operator, ReportInput
from ransel.moderation.serializers import serialize_blocks
from ransel.moderation.settings import get_operator_settings
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("moderation", __name__, cli_group=None)
blueprint.cli.add_command(
    CommandCollection("operator", [lookups.group, mutations.group], help="Read feedback and reports, and act on them.")
)


@blueprint.record_once
def _validate_settings(_state: BlueprintSetupState) -> None:
    """The privacy notice must name the operator, so a missing setting stops the server at startup."""
    get_operator_settings()


@blueprint.get("/operator")
@allow_anonymous
@blueprint.output(Operator)
def get_operator() -> Operator:
    settings = get_operator_settings()
    return Operator(name=settings.operator_name, email=settings.operator_email)


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.output(BlockEntity)
def block_person(user_id: UUID) -> BlockEntity:
    blocks.block_person(get_session(), get_current_user(), user_id)
    return serialize_entity(serialize_blocks, user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.output(EmptySchema, status_code=204)
def unblock_person(user_id: UUID) -> None:
    blocks.unblock_person(get_session(), get_current_user(), user_id)


@blueprint.post("/reports")
@blueprint.input(ReportInput)
@blueprint.output(EmptySchema, status_code=204)
def create_report(json_data: ReportInput) -> None:
    reports.create_report(get_session(), get_current_user(), json_data)
