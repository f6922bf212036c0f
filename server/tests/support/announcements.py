from tests.support.database import SCHOOL_ID
from tests.support.events import get_class_id
from tests.support.factories import create_client_id
from tests.support.guardian import expect_success

POLL = {"options": ["Grilling", "Skolegården", "Bowling"], "multi": False}
VIPPS_NUMBER = "+4791234567"
COLLECTION = {"suggestedAmount": 150, "vippsNumber": VIPPS_NUMBER}
WHOLE_SCHOOL = {"schoolId": SCHOOL_ID}


def build_announcement_body(class_id, **fields):
    return {"clientId": create_client_id(), "text": "Takk for turen", "audience": {"classIds": [class_id]}, **fields}


def send_announcement(author, **fields):
    return author.post("/announcements", build_announcement_body(get_class_id(author), **fields))


def create_announcement(author, **fields):
    """Create an announcement, for 3A by default."""
    return expect_success(send_announcement(author, **fields))


def update_announcement(author, announcement, **fields):
    body = {"text": announcement["text"], "audience": announcement["audience"], **fields}
    return author.put(f"/announcements/{announcement['id']}", body)


def send_vote(guardian, announcement, option_indexes):
    return guardian.put(f"/announcements/{announcement['id']}/vote", {"optionIndexes": option_indexes})


def send_payment(guardian, announcement, vipps_number=VIPPS_NUMBER):
    return guardian.put(f"/announcements/{announcement['id']}/payment", {"vippsNumber": vipps_number})


def send_pin(guardian, announcement, is_pinned=True):
    return guardian.put(f"/announcements/{announcement['id']}/pin", {"isPinned": is_pinned})


def send_read_marker(guardian, *announcements):
    return guardian.post("/announcements/read", {"ids": [announcement["id"] for announcement in announcements]})


def build_comment_body(**fields):
    return {"clientId": create_client_id(), "text": "Så fint!", **fields}


def send_comment(guardian, post, **fields):
    return guardian.post(f"/posts/{post['id']}/comments", build_comment_body(**fields))


def create_comment(guardian, post, **fields):
    return expect_success(send_comment(guardian, post, **fields))


def send_reaction(guardian, post, emoji):
    return guardian.put(f"/posts/{post['id']}/reaction", {"emoji": emoji})
