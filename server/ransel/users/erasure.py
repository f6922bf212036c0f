from ransel.core.clock import get_now
from ransel.users.models import User


def erase_personal_data(user: User) -> None:
    """Mark the account as deleted. The row stays, because other rows refer to it."""
    user.first_name = user.last_name = user.verified_name = ""
    user.phone = user.verified_phone = user.email = user.verified_email = user.address = None
    user.deleted_at = get_now()
