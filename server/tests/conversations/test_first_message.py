from unittest.mock import patch
from uuid import UUID

import pytest

from tests.support.conversations import send_message, start_conversation
from tests.support.notifications import set_preferences


@pytest.mark.parametrize("is_enabled", [True, False])
def test_first_direct_message_follows_the_recipients_toggle(guardian, classmate, is_enabled):
    set_preferences(classmate, messages=is_enabled)
    conversation = start_conversation(guardian, [classmate])

    with patch("ransel.conversations.messages.notify_message_recipients") as notify_recipients:
        send_message(guardian, conversation)

    _, notified_ids, _ = notify_recipients.call_args.args
    assert (UUID(classmate.id) in notified_ids) == is_enabled
