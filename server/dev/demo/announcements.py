from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

import time_machine
from sqlalchemy.orm import Session

from dev.demo.announcement_content import ANNOUNCEMENTS, DemoAnnouncement, DemoComment
from dev.demo.context import Demo
from dev.demo.photos import upload_landscape
from dev.demo.schools import SCHOOL_ID
from ransel.announcements.money_collections import set_payment
from ransel.announcements.polls import set_vote
from ransel.announcements.readers import mark_announcements_read
from ransel.announcements.schemas import AnnouncementInput
from ransel.announcements.service import create_announcement, set_pinned
from ransel.comments.reactions import set_reaction
from ransel.comments.schemas import CommentInput
from ransel.comments.service import add_comment
from ransel.core.clock import get_now
from ransel.posts.schemas import AudienceInput

COMMENT_INTERVAL = timedelta(minutes=23)
READER_COUNT = 19


def seed_announcements(session: Session, demo: Demo) -> None:
    random = Random(1)
    announcement_ids = []
    for content in ANNOUNCEMENTS:
        with time_machine.travel((get_now() - timedelta(hours=content.age_in_hours)).timestamp()) as clock:
            announcement_id = _seed_announcement(session, demo, content, random)
            announcement_ids.append(announcement_id)
            guardians = demo.list_guardians(content.class_label or "3A")
            for guardian, option_indexes in zip(guardians, content.votes, strict=False):
                set_vote(session, guardian, announcement_id, option_indexes)
            for guardian, emoji in zip(reversed(guardians), content.reactions, strict=False):
                set_reaction(session, guardian, announcement_id, emoji)
            for comment in content.comments:
                clock.shift(COMMENT_INTERVAL)
                _seed_comment(session, demo, announcement_id, comment, random)
    for guardian in demo.list_guardians("3A")[:READER_COUNT]:
        mark_announcements_read(session, guardian, announcement_ids)


def _seed_announcement(session: Session, demo: Demo, content: DemoAnnouncement, random: Random) -> UUID:
    author = demo.users[content.author_name]
    if content.class_label:
        audience = AudienceInput(class_ids=[demo.classes[content.class_label].id])
    else:
        audience = AudienceInput(school_id=SCHOOL_ID)
    data = AnnouncementInput(
        client_id=str(uuid4()),
        text=content.text,
        audience=audience,
        photo_ids=[upload_landscape(session, author, palette, random) for palette in content.photos],
        poll=content.poll,
        collection=content.collection,
    )
    announcement_id = create_announcement(session, author, data).id
    if content.is_pinned:
        set_pinned(session, author, announcement_id, is_pinned=True)
    if content.collection:
        for name in content.payer_names:
            set_payment(session, demo.users[name], announcement_id, content.collection.vipps_number)
    return announcement_id


def _seed_comment(session: Session, demo: Demo, announcement_id: UUID, comment: DemoComment, random: Random) -> None:
    author = demo.users[comment.author_name]
    photo_id = upload_landscape(session, author, comment.photo, random) if comment.photo else None
    data = CommentInput(client_id=str(uuid4()), text=comment.text, photo_id=photo_id)
    add_comment(session, author, announcement_id, data)
