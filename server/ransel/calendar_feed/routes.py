from apiflask import APIBlueprint
from flask import Response, request

from ransel.auth.guard import allow_anonymous, get_current_user
from ransel.calendar_feed import service
from ransel.calendar_feed.schemas import CalendarFeedState
from ransel.calendar_feed.serializers import serialize_calendar
from ransel.core.request import get_session
from ransel.core.translations import Translator

blueprint = APIBlueprint("calendar_feed", __name__)


@blueprint.get("/me/calendar-feed")
@blueprint.output(CalendarFeedState)
def get_feed_state() -> CalendarFeedState:
    return _build_feed_state()


@blueprint.put("/me/calendar-feed")
@blueprint.output(CalendarFeedState)
def enable_feed() -> CalendarFeedState:
    service.enable_feed(get_session(), get_current_user())
    return _build_feed_state()


@blueprint.delete("/me/calendar-feed")
@blueprint.output(CalendarFeedState)
def revoke_feed() -> CalendarFeedState:
    service.revoke_feed(get_session(), get_current_user())
    return _build_feed_state()


@blueprint.get("/calendar.ics")
@allow_anonymous
@blueprint.doc(hide=True)
def download_feed() -> Response:
    user = service.get_feed_owner(get_session(), request.args.get("token", ""))
    content = serialize_calendar(service.list_feed_events(get_session(), user), Translator(user.locale))
    return Response(content, mimetype="text/calendar", headers={"Cache-Control": "no-store", "X-Robots-Tag": "noindex"})


def _build_feed_state() -> CalendarFeedState:
    return CalendarFeedState(url=service.get_feed_url(get_session(), get_current_user()))
