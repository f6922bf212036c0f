from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from ransel.auth.guard import allow_anonymous
from ransel.core.redis import get_redis
from ransel.core.request import get_session
from ransel.core.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class Health(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(Health)
def get_health() -> Health:
    get_session().execute(select(1))
    get_redis().ping()
    return Health(status="ok")
