from ransel.announcements import sync as announcements
from ransel.children import sync as children
from ransel.classes import sync as classes
from ransel.comments import sync as comments
from ransel.conversations import sync as conversations
from ransel.council import sync as council
from ransel.events import sync as events
from ransel.friend_groups import sync as friend_groups
from ransel.invites import sync as invites
from ransel.moderation import sync as moderation
from ransel.notifications import sync as notifications
from ransel.users import sync as users

SOURCES = [
    *users.SOURCES,
    *children.SOURCES,
    *classes.SOURCES,
    *invites.SOURCES,
    *events.SOURCES,
    *announcements.SOURCES,
    *comments.SOURCES,
    *conversations.SOURCES,
    *notifications.SOURCES,
    *council.SOURCES,
    *friend_groups.SOURCES,
    *moderation.SOURCES,
]
