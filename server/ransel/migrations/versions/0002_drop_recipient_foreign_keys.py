"""Drop the foreign keys of notification_recipients."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.drop_constraint(op.f("fk_notification_recipients_notification_id"), "notification_recipients")
    op.drop_constraint(op.f("fk_notification_recipients_user_id"), "notification_recipients")
