"""Add the reason for which a guardian was taken out of a friend group's conversation."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    leave_reason = sa.Enum("CHILD_HIDDEN", "PLACEMENT_ENDED", name="leavereason", native_enum=False, length=40)
    op.add_column("conversation_members", sa.Column("leave_reason", leave_reason, nullable=True))
    # The guardians of hidden members keep their way back into the conversation.
    op.execute("""
        UPDATE conversation_members SET leave_reason = 'CHILD_HIDDEN'
        WHERE left_at IS NOT NULL AND (conversation_id, user_id) IN (
            SELECT friend_groups.conversation_id, guardianships.user_id
            FROM friend_groups
            JOIN friend_group_members ON friend_group_members.group_id = friend_groups.id
            JOIN placements ON placements.id = friend_group_members.placement_id
            JOIN children ON children.id = placements.child_id
            JOIN guardianships ON guardianships.child_id = children.id
            WHERE children.is_hidden AND placements.status = 'ACTIVE'
        )
    """)
