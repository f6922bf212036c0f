from datetime import datetime, time, timedelta
from uuid import uuid4

import time_machine
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo import threads
from dev.demo.context import Demo
from dev.demo.threads import DemoMessage
from ransel.access.scopes import list_scope_user_ids
from ransel.conversations.messages import send_message
from ransel.conversations.models import Conversation
from ransel.conversations.schemas import ConversationInput, MessageInputBody
from ransel.conversations.service import start_conversation
from ransel.conversations.states import mark_read
from ransel.core.clock import OSLO, get_now, get_today
from ransel.users.models import User


def seed_conversations(session: Session, demo: Demo) -> None:
    class_conversations = {
        label: session.scalars(select(Conversation).filter_by(class_id=school_class.id)).one()
        for label, school_class in demo.classes.items()
    }
    send_thread(session, demo, class_conversations["3A"], threads.CLASS_3A, unread_count=3)
    send_thread(session, demo, class_conversations["Blåbær"], threads.KINDERGARTEN)
    _seed_thread(session, demo, threads.COMMITTEE, name="17. mai-komiteen")
    _seed_thread(session, demo, threads.DIRECT_WITH_ANNA)
    _seed_thread(session, demo, threads.DIRECT_WITH_MARTE, unread_count=1)


def _seed_thread(
    session: Session, demo: Demo, thread: list[DemoMessage], name: str | None = None, unread_count: int = 0
) -> None:
    """Create a conversation whose members are the senders in `thread`."""
    members = [demo.users[sender_name] for _, _, sender_name, _ in thread]
    data = ConversationInput(client_id=str(uuid4()), member_ids=[member.id for member in members], name=name)
    with time_machine.travel(_get_timestamp(thread[0]), tick=False):
        conversation = start_conversation(session, members[0], data)
    send_thread(session, demo, conversation, thread, unread_count)


def send_thread(
    session: Session, demo: Demo, conversation: Conversation, thread: list[DemoMessage], unread_count: int = 0
) -> None:
    for sequence_number, message in enumerate(thread, start=1):
        _, _, sender_name, text = message
        with time_machine.travel(_get_timestamp(message), tick=False):
            data = MessageInputBody(client_id=str(uuid4()), text=text)
            send_message(session, demo.users[sender_name], conversation.id, data)
        if sequence_number == len(thread) - unread_count:
            for user_id in list_scope_user_ids(session, [conversation.scope_id]):
                mark_read(session, session.get_one(User, user_id), conversation.id, sequence_number)


def _get_timestamp(message: DemoMessage) -> float:
    days_ago, time_of_day, _, _ = message
    sent_at = datetime.combine(get_today() - timedelta(days=days_ago), time.fromisoformat(time_of_day), OSLO)
    return min(sent_at, get_now()).timestamp()
