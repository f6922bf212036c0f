from datetime import timedelta

import pytest
import time_machine

from ransel.core.clock import get_now
from ransel.mail.tasks import send_digests
from tests.support.announcements import create_announcement
from tests.support.conversations import get_class_conversation, send_message
from tests.support.guardian import Guardian
from tests.support.mail import get_content, get_email, get_link
from tests.support.notifications import set_preferences


@pytest.fixture(autouse=True)
def _subscription(guardian, classmate):
    set_preferences(classmate, dailyDigest=True)
    create_announcement(guardian)


def run_task(delay_days=0):
    with Guardian.app.app_context(), time_machine.travel(get_now() + timedelta(days=delay_days)):
        send_digests()


def test_digest_counts_what_is_unread(smtp, guardian):
    create_announcement(guardian)
    send_message(guardian, get_class_conversation(guardian))

    run_task()

    assert {"Oppslag: 2", "Samtaler med nye meldinger: 1"} <= set(get_content(smtp.messages[0]).splitlines())


def test_digest_goes_to_subscribers_once_a_day(smtp, guardian, classmate):
    run_task()
    create_announcement(guardian)

    run_task()

    assert smtp.list_recipients() == [get_email(classmate)]


@pytest.mark.parametrize(("announcement_count", "expected_count"), [(0, 1), (1, 2)])
def test_next_digest_requires_something_new(smtp, guardian, announcement_count, expected_count):
    run_task()
    for _ in range(announcement_count):
        create_announcement(guardian)

    run_task(delay_days=1)

    assert len(smtp.messages) == expected_count


def test_unsubscribing_keeps_event_mail(smtp, client, classmate):
    run_task()

    client.post(get_link(smtp.messages[0]))

    preferences = classmate.get_entity("profile")["notifPrefs"]
    assert (preferences["dailyDigest"], preferences["eventEmail"]) == (False, True)
