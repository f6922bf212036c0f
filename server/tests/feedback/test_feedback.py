from sqlalchemy import select

from ransel.feedback.models import Feedback
from tests.support.guardian import expect_success
from tests.support.moderation import build_feedback_body


def test_repeated_feedback_is_stored_once_with_the_app_version(outsider, session):
    body = build_feedback_body(text=" Ukeplan, takk! ", appVersion="1.2.0")

    for _ in range(2):
        expect_success(outsider.post("/feedback", body))

    feedback = session.scalars(select(Feedback)).one()
    assert (feedback.text, feedback.app_version) == ("Ukeplan, takk!", "1.2.0")


def test_blank_feedback_is_rejected(outsider):
    response = outsider.post("/feedback", build_feedback_body(text=" \n"))

    assert (response.status_code, list(response.json["fields"])) == (422, ["text"])
