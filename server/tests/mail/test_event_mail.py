from datetime import timedelta

import pytest
import time_machine

from ransel.core.clock import get_now
from ransel.mail.tasks import send_event_mail
from tests.support.events import create_event, send_rsvp, send_rsvp_reminder, update_event
from tests.support.families import add_co_guardian
from tests.support.guardian import Guardian, expect_success
from tests.support.mail import get_content, get_email, get_link
from tests.support.notifications import mark_read, set_preferences

SCHEDULE = {"start": "2090-06-17T10:00:00Z", "end": "2090-06-17T12:00:00Z"}


@pytest.fixture(autouse=True)
def event(guardian, classmate):
    return create_event(guardian, title="Emma feirer på Solbakken", **SCHEDULE)


def run_task(delay_minutes=16):
    with Guardian.app.app_context(), time_machine.travel(get_now() + timedelta(minutes=delay_minutes)):
        send_event_mail()


def test_unread_invitation_is_mailed_once(smtp, classmate):
    run_task()
    run_task()

    assert smtp.list_recipients() == [get_email(classmate)]


def test_nothing_is_mailed_within_15_minutes(smtp):
    run_task(delay_minutes=13)

    assert smtp.messages == []


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_has_the_oslo_time_and_no_names(smtp, subtype):
    run_task()

    content = get_content(smtp.messages[0], subtype)
    assert "17.06.2090 12:00" in content
    assert [name for name in ("Emma", "Sofie", "Solbakken", "Ingrid") if name in content] == []


def test_cancellation_is_mailed_in_the_users_language(smtp, guardian, classmate, event):
    expect_success(classmate.patch("/me", {"locale": "en"}))
    expect_success(guardian.delete(f"/events/{event['id']}"))

    run_task()

    assert "Cancelled event: 17.06.2090 12:00" in get_content(smtp.messages[0])


def test_change_is_mailed_to_a_family_that_has_answered(smtp, guardian, classmate, event):
    expect_success(send_rsvp(classmate, event))
    expect_success(update_event(guardian, event, place="Gymsalen"))

    run_task()

    assert "nytt sted: 17.06.2090 12:00" in get_content(smtp.messages[0])


@pytest.mark.parametrize(
    "action",
    [
        pytest.param(lambda user, event: mark_read(user), id="read"),
        pytest.param(lambda user, event: set_preferences(user, eventEmail=False), id="toggle off"),
        pytest.param(lambda user, event: user.patch("/me", {"email": "new@example.com"}), id="unverified"),
        pytest.param(lambda user, event: send_rsvp(add_co_guardian(user), event), id="co-guardian answered"),
    ],
)
def test_invitation_is_not_mailed(smtp, classmate, event, action):
    action(classmate, event)

    run_task()

    assert smtp.messages == []


def test_failing_address_stops_no_other_and_is_retried(smtp, guardian, classmate, caplog):
    create_event(classmate)
    smtp.refusals = {get_email(classmate): "450 Mailbox busy"}
    run_task()
    smtp.refusals = {}

    run_task()

    assert smtp.list_recipients() == [get_email(guardian), get_email(classmate)]
    assert not any("@" in record.getMessage() for record in caplog.records if record.name.startswith("ransel"))


def test_permanently_refused_address_is_not_retried(smtp, classmate):
    smtp.refusals = {get_email(classmate): "550 No such user"}
    run_task()
    smtp.refusals = {}

    run_task()

    assert smtp.messages == []


def test_one_click_header_unsubscribes(smtp, client, classmate):
    run_task()
    raw_headers = dict(smtp.messages[0].raw_items())

    client.post(raw_headers["List-Unsubscribe"].strip("<>"), data=raw_headers["List-Unsubscribe-Post"])

    assert not classmate.get_entity("profile")["notifPrefs"]["eventEmail"]


def test_opening_the_unsubscribe_link_only_shows_a_form(smtp, client, classmate):
    run_task()

    assert "Stopp e-postene" in client.get(get_link(smtp.messages[0])).text
    assert classmate.get_entity("profile")["notifPrefs"]["eventEmail"]


def test_rsvp_reminder_is_mailed(smtp, guardian, event):
    expect_success(send_rsvp_reminder(guardian, event))

    run_task()

    assert "Påminnelse om å svare" in get_content(smtp.messages[0], "plain")


def test_all_day_event_is_mailed_without_a_time(smtp, guardian, event):
    expect_success(update_event(guardian, event, allDayDates={"first": "2090-05-17", "last": "2090-05-17"}))

    run_task()

    content = get_content(smtp.messages[0], "plain")
    assert ("17.05.2090" in content, "00:00" in content) == (True, False)
