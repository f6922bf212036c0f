from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.feedback.models import Feedback
from ransel.feedback.schemas import FeedbackInput
from ransel.users.models import User


def store_feedback(session: Session, user: User, data: FeedbackInput) -> None:
    session.execute(insert(Feedback).values(user_id=user.id, **dict(data)).on_conflict_do_nothing())
