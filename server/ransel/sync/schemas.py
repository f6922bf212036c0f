from typing import Annotated
from uuid import UUID

from pydantic import Field

from ransel.announcements.schemas import AnnouncementEntity
from ransel.children.schemas import ChildEntity
from ransel.classes.schemas import ClassEntity, PlacementEntity, PlacementRequestEntity
from ransel.comments.schemas import CommentEntity
from ransel.conversations.schemas import ConversationEntity, MessageEntity
from ransel.core.schemas import Schema
from ransel.council.schemas import CouncilEntity, CouncilMatterEntity, CouncilRoleEntity
from ransel.events.schemas import EventEntity
from ransel.friend_groups.schemas import FriendGroupRoundEntity
from ransel.invites.schemas import InviteEntity
from ransel.moderation.schemas import BlockEntity
from ransel.notifications.schemas import NotificationEntity
from ransel.sync.models import EntityType
from ransel.users.schemas import GuardianEntity, ProfileEntity

Entity = Annotated[
    ProfileEntity
    | GuardianEntity
    | ChildEntity
    | ClassEntity
    | PlacementEntity
    | PlacementRequestEntity
    | InviteEntity
    | EventEntity
    | AnnouncementEntity
    | CommentEntity
    | ConversationEntity
    | MessageEntity
    | NotificationEntity
    | CouncilEntity
    | CouncilMatterEntity
    | CouncilRoleEntity
    | FriendGroupRoundEntity
    | BlockEntity,
    Field(discriminator="type"),
]


class SyncQuery(Schema):
    since: str = ""


class EntityReference(Schema):
    type: EntityType
    id: UUID


class SyncPage(Schema):
    cursor: str
    is_reset: bool
    has_more: bool
    entities: list[Entity]
    removed_entities: list[EntityReference]
