from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.announcements import can_see_vipps_number
from ransel.access.content import (
    PERSON_COLUMNS,
    POST_ACCESS,
    AccessByPostId,
    build_access_parameters,
    build_content_condition,
)
from ransel.access.posts import PostAccess, get_writable_post
from ransel.access.viewer import Viewer
from ransel.announcements.models import Announcement, MoneyCollection, Payment
from ransel.announcements.schemas import CollectionDetails, CollectionInput, CollectionPayment
from ransel.core.clock import get_now
from ransel.core.errors import BusinessRuleError
from ransel.core.statements import match_any
from ransel.posts.models import Post
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User
from ransel.users.schemas import Person

_IS_COLLECTOR = Post.author_id == bindparam("user_id")
_PAYMENT_QUERY = (
    select(Payment.announcement_id, Payment.vipps_number, PERSON_COLUMNS)
    .join_from(Payment, User)
    .join(Post, Post.id == Payment.announcement_id)
    .join(POST_ACCESS, POST_ACCESS.c.post_id == Post.id)
    .where(
        (Payment.user_id == bindparam("user_id")) | _IS_COLLECTOR,
        build_content_condition(Payment.announcement_id, Payment.created_at)
        # Families that have yet to move up can still pay a collector who has.
        | (_IS_COLLECTOR & match_any(Post.school_id, "active_school_ids")),
    )
    .order_by(Payment.created_at, Payment.user_id)
)


def set_collection(session: Session, announcement: Announcement, data: CollectionInput | None) -> None:
    collection = announcement.collection
    if data is None:
        if collection and session.scalar(select(exists().where(Payment.announcement_id == announcement.id))):
            message = "A collection cannot be removed while it has payments."
            raise BusinessRuleError("collection_has_payments", message, field="collection")
        announcement.collection = None
    elif collection is None:
        announcement.collection = MoneyCollection(
            suggested_amount=data.suggested_amount, vipps_number=data.vipps_number
        )
    else:
        collection.suggested_amount = data.suggested_amount
        if collection.vipps_number != data.vipps_number:
            collection.vipps_number = data.vipps_number
            collection.number_changed_at = get_now()


def set_payment(session: Session, user: User, announcement_id: UUID, vipps_number: str | None) -> None:
    announcement = get_writable_post(session, user, Announcement, announcement_id)
    if vipps_number is None:
        session.execute(delete(Payment).filter_by(announcement_id=announcement_id, user_id=user.id))
    elif announcement.collection is None:
        raise BusinessRuleError("collection_missing", f"Announcement {announcement_id} has no collection.")
    else:
        session.execute(
            insert(Payment)
            .values(announcement_id=announcement_id, user_id=user.id, vipps_number=vipps_number)
            .on_conflict_do_update(constraint="pk_payments", set_={"vipps_number": vipps_number})
        )
    record_change(session, EntityType.ANNOUNCEMENT, announcement_id, [user.scope_id, announcement.author.scope_id])


def load_collections(
    session: Session, viewer: Viewer, announcements: Sequence[tuple[Announcement, PostAccess]]
) -> dict[UUID, CollectionDetails]:
    """Return the details by announcement id, for those of `announcements` that have a collection."""
    if not any(post.collection for post, _ in announcements):
        return {}
    payments = _load_payments(session, viewer, {post.id: access for post, access in announcements if post.collection})
    return {
        post.id: CollectionDetails(
            suggested_amount=post.collection.suggested_amount,
            vipps_number=post.collection.vipps_number if can_see_vipps_number(post, access) else None,
            number_changed_at=None if access.is_read_only else post.collection.number_changed_at,
            payments=payments[post.id],
        )
        for post, access in announcements
        if post.collection
    }


def _load_payments(
    session: Session, viewer: Viewer, access_by_post_id: AccessByPostId
) -> defaultdict[UUID, list[CollectionPayment]]:
    parameters = {"user_id": viewer.user.id, "active_school_ids": viewer.active_school_ids}
    payments = defaultdict(list)
    for announcement_id, vipps_number, payer in session.execute(
        _PAYMENT_QUERY, build_access_parameters(access_by_post_id) | parameters
    ):
        payments[announcement_id].append(CollectionPayment(payer=Person.from_user(payer), vipps_number=vipps_number))
    return payments
