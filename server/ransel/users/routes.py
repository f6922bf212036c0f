from apiflask import APIBlueprint

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.users import service
from ransel.users.schemas import ProfileEntity, ProfileUpdate
from ransel.users.serializers import serialize_profile

blueprint = APIBlueprint("users", __name__)


@blueprint.get("/me")
@blueprint.output(ProfileEntity)
def get_profile() -> ProfileEntity:
    return serialize_profile(get_current_user())


@blueprint.patch("/me")
@blueprint.input(ProfileUpdate)
@blueprint.output(ProfileEntity)
def update_profile(json_data: ProfileUpdate) -> ProfileEntity:
    return serialize_profile(service.update_profile(get_session(), get_current_user(), json_data))
