from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.core.database import acquire_lock
from ransel.moderation.models import Report
from ransel.moderation.report_targets import get_report_target
from ransel.moderation.schemas import ReportInput
from ransel.users.models import User


def create_report(session: Session, user: User, data: ReportInput) -> None:
    """A repeated `client_id` updates the reason, which the user can have edited after a lost response."""
    acquire_lock(session, "report", user.id, data.client_id)
    if report := session.scalar(select(Report).filter_by(reporter_id=user.id, client_id=data.client_id)):
        if report.reason != data.reason:
            report.reason = data.reason
            report.resolved_at = None
        return
    target = get_report_target(session, user, data.target_type, data.target_id)
    session.add(Report(reporter_id=user.id, target_user_id=target.user_id, target_text=target.text, **dict(data)))
