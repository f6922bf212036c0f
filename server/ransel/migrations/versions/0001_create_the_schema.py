"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE SEQUENCE scope_id_sequence AS integer")
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator", sa.Text(), nullable=False),
        sa.Column("command", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_table(
        "changes",
        sa.Column("scope_id", sa.Integer(), nullable=False),
        sa.Column(
            "entity_type",
            sa.Enum(
                "PROFILE",
                "GUARDIAN",
                "CHILD",
                "CLASS",
                "PLACEMENT",
                "PLACEMENT_REQUEST",
                "INVITE",
                "EVENT",
                "ANNOUNCEMENT",
                "COMMENT",
                "CONVERSATION",
                "MESSAGE",
                "NOTIFICATION",
                "COUNCIL",
                "COUNCIL_MATTER",
                "COUNCIL_ROLE",
                "BLOCK",
                "FRIEND_GROUP_ROUND",
                name="entitytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("scope_id", "entity_type", "entity_id", name=op.f("pk_changes")),
    )
    op.create_index(op.f("ix_changes_scope_id_version"), "changes", ["scope_id", "version"], unique=False)
    op.create_table(
        "schools",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind", sa.Enum("SCHOOL", "KINDERGARTEN", name="schoolkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("municipality", sa.Text(), nullable=False),
        sa.Column("min_grade", sa.Integer(), nullable=True),
        sa.Column("max_grade", sa.Integer(), nullable=True),
        sa.Column("departments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("udir_version", sa.Text(), nullable=True),
        sa.Column("has_verified_class", sa.Boolean(), nullable=False),
        sa.Column("scope_id", sa.Integer(), server_default=sa.text("nextval('scope_id_sequence')"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schools")),
        sa.UniqueConstraint("scope_id", name=op.f("uq_schools_scope_id")),
    )
    op.create_table(
        "scopes",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("reset_version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scopes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("verified_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("verified_phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("verified_email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column(
            "share_level",
            sa.Enum("HIDDEN", "CLASS", "SCHOOL", name="sharelevel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column(
            "theme", sa.Enum("LIGHT", "DARK", "SYSTEM", name="theme", native_enum=False, length=40), nullable=False
        ),
        sa.Column("notif_prefs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_profile_complete", sa.Boolean(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scope_id", sa.Integer(), server_default=sa.text("nextval('scope_id_sequence')"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("scope_id", name=op.f("uq_users_scope_id")),
    )
    op.create_index(op.f("ix_users_phone"), "users", ["phone"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_different_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "calendar_feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_calendar_feeds_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("user_id", name=op.f("uq_calendar_feeds_user_id")),
    )
    op.create_table(
        "children",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_children_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_children")),
        sa.UniqueConstraint("creator_id", "client_id", name=op.f("uq_children_creator_id_client_id")),
    )
    op.create_table(
        "classes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Text(), nullable=False),
        sa.Column("school_year", sa.Integer(), nullable=False),
        sa.Column("grade", sa.Integer(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scope_id", sa.Integer(), server_default=sa.text("nextval('scope_id_sequence')"), nullable=False),
        sa.CheckConstraint("grade BETWEEN 1 AND 10", name=op.f("ck_classes_grade_range")),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_classes_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_classes")),
        sa.UniqueConstraint(
            "school_id",
            "school_year",
            "grade",
            "name_key",
            name=op.f("uq_classes_school_id_school_year_grade_name_key"),
            postgresql_nulls_not_distinct=True,
        ),
        sa.UniqueConstraint("scope_id", name=op.f("uq_classes_scope_id")),
    )
    op.create_table(
        "council_matters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Text(), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("PROPOSED", "ACTIVE", "CLOSED", name="matterstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("decision", sa.Text(), nullable=True),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["proposer_id"], ["users.id"], name=op.f("fk_council_matters_proposer_id")),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_council_matters_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_council_matters")),
        sa.UniqueConstraint("proposer_id", "client_id", name=op.f("uq_council_matters_proposer_id_client_id")),
    )
    op.create_table(
        "digest_states",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("covered_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_digest_states_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_digest_states")),
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("app_version", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_feedback_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
        sa.UniqueConstraint("user_id", "client_id", name=op.f("uq_feedback_user_id_client_id")),
    )
    op.create_table(
        "identities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider", sa.Enum("VIPPS", "BANKID", name="provider", native_enum=False, length=40), nullable=False
        ),
        sa.Column("national_id_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identities_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_identities")),
        sa.UniqueConstraint("national_id_hash", name=op.f("uq_identities_national_id_hash")),
        sa.UniqueConstraint("user_id", "provider", name=op.f("uq_identities_user_id_provider")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "MESSAGE",
                "ANNOUNCEMENT",
                "ANNOUNCEMENT_COMMENT",
                "EVENT_INVITATION",
                "EVENT_REMINDER",
                "EVENT_CHANGE",
                "EVENT_CANCELLATION",
                "EVENT_COMMENT",
                "PLACEMENT_REQUEST",
                "PLACEMENT_APPROVAL",
                "PLACEMENT_REJECTION",
                "PLACEMENT_REMOVAL",
                "GUARDIAN_INVITE",
                "GUARDIAN_JOINED",
                "SCHOOL_YEAR",
                "FRIEND_GROUPS",
                "COUNCIL_MATTER",
                "COUNCIL_MATTER_STATUS",
                "BOARD_SEAT_CLAIM",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("event_school_id", sa.Text(), nullable=True),
        sa.Column("event_starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_photos_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("uploader_id", "client_id", name=op.f("uq_photos_uploader_id_client_id")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "EVENT",
                "ANNOUNCEMENT",
                "COMMENT",
                "MESSAGE",
                "COUNCIL_MATTER",
                "PERSON",
                name="reporttargettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_user_id", sa.Uuid(), nullable=False),
        sa.Column("target_text", sa.Text(), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["target_user_id"], ["users.id"], name=op.f("fk_reports_target_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("reporter_id", "client_id", name=op.f("uq_reports_reporter_id_client_id")),
    )
    op.create_index(op.f("ix_reports_target_user_id"), "reports", ["target_user_id"], unique=False)
    op.create_table(
        "school_affiliations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_school_affiliations_school_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_school_affiliations_user_id")),
        sa.PrimaryKeyConstraint("user_id", "school_id", name=op.f("pk_school_affiliations")),
    )
    op.create_index(op.f("ix_school_affiliations_school_id"), "school_affiliations", ["school_id"], unique=False)
    op.create_table(
        "class_invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("link_token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["class_id"], ["classes.id"], name=op.f("fk_class_invites_class_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_invites")),
        sa.UniqueConstraint("class_id", name=op.f("uq_class_invites_class_id")),
        sa.UniqueConstraint("code", name=op.f("uq_class_invites_code")),
        sa.UniqueConstraint("link_token", name=op.f("uq_class_invites_link_token")),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("DIRECT", "GROUP", "CLASS", name="conversationkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("class_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scope_id", sa.Integer(), server_default=sa.text("nextval('scope_id_sequence')"), nullable=False),
        sa.CheckConstraint(
            "(kind = 'CLASS') = (class_id IS NOT NULL)", name=op.f("ck_conversations_class_kind_has_class")
        ),
        sa.CheckConstraint(
            "(kind = 'DIRECT') = (first_user_id < second_user_id IS TRUE)",
            name=op.f("ck_conversations_direct_has_sorted_pair"),
        ),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_conversations_class_id")),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_conversations_creator_id")),
        sa.ForeignKeyConstraint(["first_user_id"], ["users.id"], name=op.f("fk_conversations_first_user_id")),
        sa.ForeignKeyConstraint(["second_user_id"], ["users.id"], name=op.f("fk_conversations_second_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("class_id", name=op.f("uq_conversations_class_id")),
        sa.UniqueConstraint("creator_id", "client_id", name=op.f("uq_conversations_creator_id_client_id")),
        sa.UniqueConstraint(
            "first_user_id", "second_user_id", name=op.f("uq_conversations_first_user_id_second_user_id")
        ),
        sa.UniqueConstraint("scope_id", name=op.f("uq_conversations_scope_id")),
    )
    op.create_table(
        "council_roles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("BOARD", "MEMBER", "CLASS_CONTACT", name="councilrolekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("class_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'CLASS_CONTACT') = (class_id IS NOT NULL)", name=op.f("ck_council_roles_contact_has_class")
        ),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_council_roles_class_id")),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_council_roles_school_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_council_roles_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_council_roles")),
        sa.UniqueConstraint(
            "user_id",
            "school_id",
            "class_id",
            name=op.f("uq_council_roles_user_id_school_id_class_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_council_roles_school_id"), "council_roles", ["school_id"], unique=False)
    op.create_table(
        "friend_group_rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_friend_group_rounds_class_id")),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_friend_group_rounds_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friend_group_rounds")),
        sa.UniqueConstraint("creator_id", "client_id", name=op.f("uq_friend_group_rounds_creator_id_client_id")),
    )
    op.create_index(op.f("ix_friend_group_rounds_class_id"), "friend_group_rounds", ["class_id"], unique=False)
    op.create_table(
        "guardianships",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_guardianships_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_guardianships_user_id")),
        sa.PrimaryKeyConstraint("child_id", "user_id", name=op.f("pk_guardianships")),
    )
    op.create_index(op.f("ix_guardianships_user_id"), "guardianships", ["user_id"], unique=False)
    op.create_table(
        "hide_flags",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_hide_flags_child_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_hide_flags_user_id")),
        sa.PrimaryKeyConstraint("child_id", "user_id", name=op.f("pk_hide_flags")),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(phone IS NULL) <> (invitee_id IS NULL)", name=op.f("ck_invites_one_recipient")),
        sa.CheckConstraint("(phone IS NULL) = (code IS NULL)", name=op.f("ck_invites_phone_has_code")),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_invites_child_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["invitee_id"], ["users.id"], name=op.f("fk_invites_invitee_id")),
        sa.ForeignKeyConstraint(["inviter_id"], ["users.id"], name=op.f("fk_invites_inviter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("child_id", "client_id", name=op.f("uq_invites_child_id_client_id")),
    )
    op.create_index(op.f("ix_invites_expires_at"), "invites", ["expires_at"], unique=False)
    op.create_index(op.f("ix_invites_invitee_id"), "invites", ["invitee_id"], unique=False)
    op.create_index(op.f("ix_invites_phone"), "invites", ["phone"], unique=False)
    op.create_table(
        "notification_recipients",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("is_mail_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_notification_recipients_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notification_recipients_user_id")),
        sa.PrimaryKeyConstraint("notification_id", "user_id", name=op.f("pk_notification_recipients")),
    )
    op.create_index(
        op.f("ix_notification_recipients_notification_id"),
        "notification_recipients",
        ["notification_id"],
        unique=False,
        postgresql_where=sa.text("is_mail_pending"),
    )
    op.create_index(op.f("ix_notification_recipients_user_id"), "notification_recipients", ["user_id"], unique=False)
    op.create_table(
        "placements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("PENDING", "ACTIVE", "REJECTED", "PAST", name="placementstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "origin",
            sa.Enum("REQUEST", "ROLLOVER", name="placementorigin", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("decider_id", sa.Uuid(), nullable=True),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undo_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("admission_id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("is_rolled_over", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(status = 'PAST') = (ended_at IS NOT NULL)", name=op.f("ck_placements_past_has_end")),
        sa.CheckConstraint(
            "status NOT IN ('ACTIVE', 'PAST') OR activated_at IS NOT NULL", name=op.f("ck_placements_member_has_start")
        ),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_placements_child_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_placements_class_id")),
        sa.ForeignKeyConstraint(["decider_id"], ["users.id"], name=op.f("fk_placements_decider_id")),
        sa.ForeignKeyConstraint(["requester_id"], ["users.id"], name=op.f("fk_placements_requester_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_placements")),
        sa.UniqueConstraint("child_id", "client_id", name=op.f("uq_placements_child_id_client_id")),
    )
    op.create_index(op.f("ix_placements_admission_id"), "placements", ["admission_id"], unique=False)
    op.create_index(op.f("ix_placements_child_id"), "placements", ["child_id"], unique=False)
    op.create_index(op.f("ix_placements_class_id"), "placements", ["class_id"], unique=False)
    op.create_index(op.f("ix_placements_undo_deadline"), "placements", ["undo_deadline"], unique=False)
    op.create_index(
        "uq_placements_open",
        "placements",
        ["child_id", "class_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('PENDING', 'ACTIVE')"),
    )
    op.create_table(
        "push_devices",
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("shown_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"], ["auth_sessions.id"], name=op.f("fk_push_devices_auth_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("auth_session_id", name=op.f("pk_push_devices")),
    )
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("first_sequence_number", sa.Integer(), nullable=False),
        sa.Column("left_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_conversation_members_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_members")),
    )
    op.create_index(op.f("ix_conversation_members_user_id"), "conversation_members", ["user_id"], unique=False)
    op.create_table(
        "conversation_states",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_conversation_states_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_conversation_states_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_states")),
    )
    op.create_table(
        "friend_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scope_id", sa.Integer(), server_default=sa.text("nextval('scope_id_sequence')"), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_friend_groups_conversation_id")
        ),
        sa.ForeignKeyConstraint(["round_id"], ["friend_group_rounds.id"], name=op.f("fk_friend_groups_round_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_friend_groups")),
        sa.UniqueConstraint("conversation_id", name=op.f("uq_friend_groups_conversation_id")),
        sa.UniqueConstraint("round_id", "number", name=op.f("uq_friend_groups_round_id_number")),
        sa.UniqueConstraint("scope_id", name=op.f("uq_friend_groups_scope_id")),
    )
    op.create_table(
        "invite_declines",
        sa.Column("invite_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invite_id"], ["invites.id"], name=op.f("fk_invite_declines_invite_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_invite_declines_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("invite_id", "user_id", name=op.f("pk_invite_declines")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_messages_photo_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence_number", name=op.f("uq_messages_conversation_id_sequence_number")
        ),
        sa.UniqueConstraint(
            "sender_id", "client_id", "conversation_id", name=op.f("uq_messages_sender_id_client_id_conversation_id")
        ),
    )
    op.create_index(
        op.f("ix_messages_conversation_id_created_at"), "messages", ["conversation_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_messages_photo_id"), "messages", ["photo_id"], unique=False)
    op.create_table(
        "friend_group_members",
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("placement_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("host_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["group_id"], ["friend_groups.id"], name=op.f("fk_friend_group_members_group_id")),
        sa.ForeignKeyConstraint(
            ["placement_id"], ["placements.id"], name=op.f("fk_friend_group_members_placement_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["round_id"], ["friend_group_rounds.id"], name=op.f("fk_friend_group_members_round_id")
        ),
        sa.PrimaryKeyConstraint("round_id", "placement_id", name=op.f("pk_friend_group_members")),
    )
    op.create_index(op.f("ix_friend_group_members_group_id"), "friend_group_members", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_friend_group_members_placement_id"), "friend_group_members", ["placement_id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("EVENT", "ANNOUNCEMENT", name="postkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("school_id", sa.Text(), nullable=False),
        sa.Column("school_wide_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("friend_group_id", sa.Uuid(), nullable=True),
        sa.Column("friend_group_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("include_siblings", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "friend_group_id IS NULL OR kind = 'EVENT'", name=op.f("ck_posts_friend_group_only_for_event")
        ),
        sa.CheckConstraint(
            "(friend_group_id IS NULL) = (friend_group_since IS NULL)", name=op.f("ck_posts_friend_group_has_time")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["friend_group_id"], ["friend_groups.id"], name=op.f("fk_posts_friend_group_id")),
        sa.ForeignKeyConstraint(["school_id"], ["schools.id"], name=op.f("fk_posts_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("author_id", "kind", "client_id", name=op.f("uq_posts_author_id_kind_client_id")),
    )
    op.create_index(op.f("ix_posts_friend_group_id"), "posts", ["friend_group_id"], unique=False)
    op.create_index(op.f("ix_posts_school_id"), "posts", ["school_id"], unique=False)
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["posts.id"], name=op.f("fk_announcements_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
    )
    op.create_table(
        "audience_classes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["class_id"], ["classes.id"], name=op.f("fk_audience_classes_class_id")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_audience_classes_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "class_id", name=op.f("pk_audience_classes")),
    )
    op.create_index(op.f("ix_audience_classes_class_id"), "audience_classes", ["class_id"], unique=False)
    op.create_table(
        "audience_grades",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("school_year", sa.Integer(), nullable=False),
        sa.Column("grade", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("grade BETWEEN 1 AND 10", name=op.f("ck_audience_grades_grade_range")),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_audience_grades_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("post_id", "school_year", "grade", name=op.f("pk_audience_grades")),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_comments_photo_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_comments_author_id_client_id")),
        sa.UniqueConstraint("photo_id", name=op.f("uq_comments_photo_id")),
    )
    op.create_index(op.f("ix_comments_post_id"), "comments", ["post_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("place", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("is_all_day", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("rsvp_deadline", sa.Date(), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_events_end_after_start")),
        sa.ForeignKeyConstraint(["id"], ["posts.id"], name=op.f("fk_events_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_table(
        "post_photos",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_post_photos_photo_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_post_photos_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("photo_id", name=op.f("pk_post_photos")),
    )
    op.create_index(op.f("ix_post_photos_post_id"), "post_photos", ["post_id"], unique=False)
    op.create_table(
        "reactions",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "emoji",
            sa.Enum(
                "HEART",
                "THUMBS_UP",
                "LAUGHING",
                "PARTY",
                "THANKS",
                "SAD",
                name="reactionemoji",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_reactions_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reactions_user_id")),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_reactions")),
    )
    op.create_index(op.f("ix_reactions_user_id"), "reactions", ["user_id"], unique=False)
    op.create_table(
        "announcement_reads",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["announcements.id"],
            name=op.f("fk_announcement_reads_announcement_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_announcement_reads_user_id")),
        sa.PrimaryKeyConstraint("announcement_id", "user_id", name=op.f("pk_announcement_reads")),
    )
    op.create_index(op.f("ix_announcement_reads_user_id"), "announcement_reads", ["user_id"], unique=False)
    op.create_table(
        "co_organizers",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_co_organizers_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_co_organizers_user_id")),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_co_organizers")),
    )
    op.create_index(op.f("ix_co_organizers_user_id"), "co_organizers", ["user_id"], unique=False)
    op.create_table(
        "money_collections",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("suggested_amount", sa.Integer(), nullable=False),
        sa.Column("vipps_number", sa.Text(), nullable=False),
        sa.Column("number_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("suggested_amount > 0", name=op.f("ck_money_collections_positive_amount")),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["announcements.id"],
            name=op.f("fk_money_collections_announcement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("announcement_id", name=op.f("pk_money_collections")),
    )
    op.create_table(
        "polls",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("is_multiple_choice", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"], ["announcements.id"], name=op.f("fk_polls_announcement_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("announcement_id", name=op.f("pk_polls")),
    )
    op.create_table(
        "rsvps",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("responder_id", sa.Uuid(), nullable=False),
        sa.Column("answer", sa.Enum("YES", "NO", name="rsvpanswer", native_enum=False, length=40), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_rsvps_child_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_rsvps_event_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["responder_id"], ["users.id"], name=op.f("fk_rsvps_responder_id")),
        sa.PrimaryKeyConstraint("event_id", "child_id", name=op.f("pk_rsvps")),
    )
    op.create_index(op.f("ix_rsvps_child_id"), "rsvps", ["child_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("slots", sa.Integer(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(starts_at IS NULL) = (ends_at IS NULL)", name=op.f("ck_tasks_has_both_times_or_none")),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_tasks_end_after_start")),
        sa.CheckConstraint("slots > 0", name=op.f("ck_tasks_has_slots")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_tasks_event_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
    )
    op.create_index(op.f("ix_tasks_event_id"), "tasks", ["event_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("vipps_number", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["money_collections.announcement_id"],
            name=op.f("fk_payments_announcement_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("announcement_id", "user_id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_user_id"), "payments", ["user_id"], unique=False)
    op.create_table(
        "poll_options",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("option_index", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["polls.announcement_id"],
            name=op.f("fk_poll_options_announcement_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("announcement_id", "option_index", name=op.f("pk_poll_options")),
    )
    op.create_table(
        "task_takers",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_task_takers_task_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_task_takers_user_id")),
        sa.PrimaryKeyConstraint("task_id", "user_id", name=op.f("pk_task_takers")),
    )
    op.create_index(op.f("ix_task_takers_user_id"), "task_takers", ["user_id"], unique=False)
    op.create_table(
        "votes",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("option_index", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id", "option_index"],
            ["poll_options.announcement_id", "poll_options.option_index"],
            name=op.f("fk_votes_announcement_id_option_index"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_votes_user_id")),
        sa.PrimaryKeyConstraint("announcement_id", "option_index", "user_id", name=op.f("pk_votes")),
    )
    op.create_index(op.f("ix_votes_user_id"), "votes", ["user_id"], unique=False)
