from tests.access.matrix import EVERYONE, SIGNED_IN, access_case
from tests.support.events import enable_calendar_feed


@access_case("GET /me/calendar-feed", SIGNED_IN)
@access_case("PUT /me/calendar-feed", SIGNED_IN)
@access_case("DELETE /me/calendar-feed", SIGNED_IN)
def build_feed_request(scenario):
    return {}


@access_case("GET /calendar.ics", EVERYONE)
def build_feed_download(scenario):
    return {"path": enable_calendar_feed(scenario.owner)}
