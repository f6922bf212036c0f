"""Index the large tables that an account's export and deletion read by user."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(op.f("ix_rsvps_responder_id"), "rsvps", ["responder_id"])
    op.create_index(op.f("ix_conversation_states_user_id"), "conversation_states", ["user_id"])
