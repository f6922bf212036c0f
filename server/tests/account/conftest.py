from uuid import UUID

import pytest

from ransel.auth.models import Identity, Provider
from tests.support.announcements import (
    COLLECTION,
    create_announcement,
    send_payment,
    send_reaction,
    send_read_marker,
    send_vote,
)
from tests.support.conversations import send_message, start_conversation
from tests.support.council import claim_seat
from tests.support.events import build_taker_path, create_event, send_rsvp
from tests.support.factories import create_guardian, join_class
from tests.support.families import add_co_guardian
from tests.support.guardian import expect_success
from tests.support.moderation import CONTENT_TYPES, build_feedback_body, create_content, post_report
from tests.support.photos import upload_photo


@pytest.fixture
def user(guardian, classmate, session):
    """Tyra Ødegård, a guardian in 3A who has used every feature."""
    user = create_guardian("Tyra", "Ødegård")
    session.add(Identity(user_id=UUID(user.id), provider=Provider.VIPPS, national_id_hash="hash of Tyra"))
    session.commit()
    expect_success(user.patch("/me", {"address": "Granstien 7", "shareLevel": "school"}))
    join_class(user, approver=guardian, firstName="Vilde")
    claim_seat(user)
    for content_type in CONTENT_TYPES:
        create_content(user, content_type, f"Own {content_type}")

    event = create_event(guardian, title="Dugnad", coOrganizerIds=[user.id])
    expect_success(user.put("/me/calendar-feed"))
    expect_success(send_rsvp(user, event))
    expect_success(user.put(build_taker_path(event)))
    poll = create_announcement(guardian, text="Hvilken dag?", poll={"options": ["Mandag", "Tirsdag"]})
    expect_success(send_vote(user, poll, [1]))
    expect_success(send_reaction(user, poll, "👍"))
    expect_success(send_read_marker(user, poll))
    create_announcement(user, collection=COLLECTION)
    expect_success(send_payment(user, create_announcement(guardian, collection=COLLECTION)))

    for members in ([guardian], [guardian, classmate]):
        conversation = start_conversation(user, members)
        send_message(user, conversation, "Hilsen Tyra", photoId=upload_photo(user))
    send_message(guardian, conversation, "Takk!")

    for actor, target in ((user, classmate), (classmate, user)):
        expect_success(actor.put(f"/blocks/{target.id}"))
        expect_success(post_report(actor, "person", target.id, reason="Tyra og Marte krangler"))
    expect_success(user.post("/feedback", build_feedback_body(text="Bra app. Hilsen Tyra")))
    return user


@pytest.fixture
def co_guardian(user):
    return add_co_guardian(user)
