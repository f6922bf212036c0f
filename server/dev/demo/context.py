from dataclasses import dataclass, field

from ransel.children.models import Child
from ransel.classes.models import SchoolClass
from ransel.users.models import User


@dataclass(frozen=True)
class ClassMember:
    child: Child
    guardians: list[User]


@dataclass
class Demo:
    """The demo families. Users and children are keyed by full name, and classes by label, such as "3A"."""

    users: dict[str, User] = field(default_factory=dict)
    children: dict[str, Child] = field(default_factory=dict)
    classes: dict[str, SchoolClass] = field(default_factory=dict)
    # The children on each class list, which excludes the hidden and the pending child.
    members: dict[str, list[ClassMember]] = field(default_factory=dict)

    def list_guardians(self, class_label: str) -> list[User]:
        return list(dict.fromkeys(guardian for member in self.members[class_label] for guardian in member.guardians))
