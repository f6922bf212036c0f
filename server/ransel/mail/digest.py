from collections import Counter
from datetime import datetime, time, timedelta

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from ransel.access.viewer import load_viewer
from ransel.core.clock import OSLO, get_now, get_today
from ransel.mail.delivery import is_subscribed, mail_each_user, send_summary
from ransel.mail.models import DigestState
from ransel.notifications.preferences import PREFERENCE_BY_KIND, Preference, build_enabled_condition
from ransel.notifications.serializers import list_unread_notifications
from ransel.users.models import User

FIRST_DIGEST_PERIOD = timedelta(days=1)


def send_digests(session: Session) -> None:
    """Send today's digest to the subscribers who have not had it."""
    is_done = exists().where(DigestState.user_id == User.id, DigestState.covered_until >= _get_day_start())
    user_ids = select(User.id).where(build_enabled_condition(Preference.DAILY_DIGEST), ~is_done)
    mail_each_user(session, user_ids, _mail_user)


def _get_day_start() -> datetime:
    return datetime.combine(get_today(), time.min, OSLO)


def _mail_user(session: Session, user: User) -> None:
    now = get_now()
    state = session.get(DigestState, user.id) or DigestState(user_id=user.id, covered_until=now - FIRST_DIGEST_PERIOD)
    if state.covered_until >= _get_day_start():
        return
    if is_subscribed(user, Preference.DAILY_DIGEST):
        notifications = list_unread_notifications(session, load_viewer(session, user), state.covered_until)
        counts = Counter(PREFERENCE_BY_KIND[notification.kind] for notification in notifications)
        rows = [(f"mail.unread_{preference}", str(count)) for preference, count in counts.most_common()]
        send_summary(user, Preference.DAILY_DIGEST, rows)
    state.covered_until = now
    session.add(state)
