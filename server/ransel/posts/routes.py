from apiflask import APIBlueprint

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.posts.audience import count_audience_families
from ransel.posts.schemas import AudienceInput, AudienceSize

blueprint = APIBlueprint("posts", __name__)


@blueprint.post("/audience-size")
@blueprint.input(AudienceInput)
@blueprint.output(AudienceSize)
def get_audience_size(json_data: AudienceInput) -> AudienceSize:
    """Count the families that a post would reach. Hidden families are not counted, and nothing is stored."""
    return AudienceSize(family_count=count_audience_families(get_session(), get_current_user(), json_data))
