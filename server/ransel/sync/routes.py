from apiflask import APIBlueprint

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.sync import service
from ransel.sync.schemas import SyncPage, SyncQuery

blueprint = APIBlueprint("sync", __name__)


@blueprint.url_value_preprocessor
def set_isolation_level(_endpoint: str | None, _values: object) -> None:
    """The level can be set only at the start of a transaction, and this hook runs before authentication starts one."""
    get_session().connection(execution_options={"isolation_level": "REPEATABLE READ"})


@blueprint.get("/sync")
@blueprint.input(SyncQuery, location="query")
@blueprint.output(SyncPage)
def get_sync_page(query_data: SyncQuery) -> SyncPage:
    return service.build_sync_page(get_session(), get_current_user(), query_data.since)
