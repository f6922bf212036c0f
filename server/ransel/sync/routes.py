from apiflask import APIBlueprint

from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.sync import service
from ransel.sync.schemas import SyncPage, SyncQuery

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/sync")
@blueprint.input(SyncQuery, location="query")
@blueprint.output(SyncPage)
def get_sync_page(query_data: SyncQuery) -> SyncPage:
    session = get_session()
    # The isolation level can be set only at the start of a transaction, and authentication has started one.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return service.build_sync_page(session, get_current_user(), query_data.since)
