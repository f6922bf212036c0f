from apiflask import APIBlueprint, EmptySchema

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.feedback import service
from ransel.feedback.schemas import FeedbackInput

blueprint = APIBlueprint("feedback", __name__)


@blueprint.post("/feedback")
@blueprint.input(FeedbackInput)
@blueprint.output(EmptySchema, status_code=204)
def send_feedback(json_data: FeedbackInput) -> None:
    service.store_feedback(get_session(), get_current_user(), json_data)
