from typing import Self
from uuid import UUID

from pydantic import Field

from ransel.classes.schemas import ClassSummary
from ransel.core.schemas import Grade, Schema, SchoolId
from ransel.posts.models import Post
from ransel.schools.models import SchoolKind


class AudienceInput(Schema):
    """Classes and grades of one school. `schoolId` without classes or grades means the whole school."""

    class_ids: list[UUID] = Field(default_factory=list)
    grades: list[Grade] = Field(default_factory=list)
    school_id: SchoolId | None = Field(None, description="Required unless `classIds` has a class.")
    friend_group_id: UUID | None = Field(None, description="Only for an event. It overrides the other fields.")


class Audience(Schema):
    """Also valid as an AudienceInput with the same meaning."""

    class_ids: list[UUID]
    grades: list[int]
    school_id: str
    is_whole_school: bool
    school_name: str
    school_kind: SchoolKind
    classes: list[ClassSummary]
    friend_group_id: UUID | None = Field(description="If set, the audience is only this group of the class.")
    friend_group_number: int | None

    @classmethod
    def from_post(cls, post: Post) -> Self:
        group = post.friend_group
        targets = [group.round] if group else post.audience_classes
        classes = [ClassSummary.from_class(target.school_class) for target in targets]
        classes.sort(key=lambda summary: (summary.school_year, summary.grade or 0, summary.name))
        return cls(
            class_ids=[summary.id for summary in classes],
            grades=sorted({target.grade for target in post.audience_grades}),
            school_id=post.school_id,
            is_whole_school=post.school_wide_since is not None,
            school_name=post.school.name,
            school_kind=post.school.kind,
            classes=classes,
            friend_group_id=post.friend_group_id,
            friend_group_number=group.number if group else None,
        )


class AudienceSize(Schema):
    family_count: int
