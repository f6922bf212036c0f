"""`PostAccess.shows_content` in SQL, so that PostgreSQL can count and list what a viewer gets of many posts."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, DateTime, SQLColumnExpression, Uuid, bindparam, func
from sqlalchemy.orm import Bundle

from ransel.access.posts import PostAccess
from ransel.users.models import User

AccessByPostId = Mapping[UUID, PostAccess]

# What `Person.from_user` reads. A post can name hundreds of users, and columns load faster than models.
PERSON_COLUMNS: Bundle[Any] = Bundle("person", User.id, User.first_name, User.last_name)

# A row for each post whose content the viewer gets. `build_access_parameters` returns its parameters.
POST_ACCESS = (
    func.unnest(
        bindparam("post_ids", type_=ARRAY(Uuid)), bindparam("access_end_times", type_=ARRAY(DateTime(timezone=True)))
    )
    .table_valued("post_id", "ended_at")
    .render_derived("post_access")
)


def build_access_parameters(access_by_post_id: AccessByPostId) -> dict[str, object]:
    end_times = {
        post_id: access.ended_at for post_id, access in access_by_post_id.items() if not access.is_sibling_only
    }
    return {"post_ids": list(end_times), "access_end_times": list(end_times.values())}


def build_content_condition(
    post_id: SQLColumnExpression[UUID], created_at: SQLColumnExpression[datetime | None]
) -> ColumnElement[bool]:
    """Return the join condition between POST_ACCESS and the content that the viewer gets."""
    return (POST_ACCESS.c.post_id == post_id) & (
        POST_ACCESS.c.ended_at.is_(None) | (POST_ACCESS.c.ended_at >= created_at)
    )
