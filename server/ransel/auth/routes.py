from uuid import UUID

from apiflask import APIBlueprint

from ransel.access.auth import get_own_auth_session
from ransel.auth import browser_routes, identities, service, sessions
from ransel.auth.guard import allow_anonymous, get_current_auth_session, get_current_user
from ransel.auth.login_store import consume_code
from ransel.auth.schemas import (
    CodeExchange,
    DeviceSession,
    DeviceSessionList,
    ProviderLink,
    ProviderLinkList,
    SignInInput,
    SignInResult,
)
from ransel.auth.settings import get_auth_settings
from ransel.core.request import get_session

blueprint = APIBlueprint("auth", __name__)
blueprint.register_blueprint(browser_routes.blueprint)


@blueprint.record_once
def _validate_settings(_state: object) -> None:
    """Make missing settings stop the server at start-up rather than at the first sign-in."""
    get_auth_settings()


@blueprint.post("/auth/session")
@allow_anonymous
@blueprint.input(SignInInput)
@blueprint.output(SignInResult, status_code=201)
def create_session(json_data: SignInInput) -> SignInResult:
    return service.sign_in(get_session(), consume_code(json_data), json_data.device_name, json_data.locale)


@blueprint.delete("/auth/session")
@blueprint.output({}, status_code=204)
def delete_session() -> str:
    sessions.revoke_auth_session(get_session(), get_current_auth_session())
    return ""


@blueprint.get("/auth/sessions")
@blueprint.output(DeviceSessionList)
def list_device_sessions() -> DeviceSessionList:
    return DeviceSessionList(
        sessions=[
            DeviceSession(
                id=auth_session.id,
                device_name=auth_session.device_name,
                created_at=auth_session.created_at,
                is_current=auth_session.id == get_current_auth_session().id,
            )
            for auth_session in sessions.list_auth_sessions(get_session(), get_current_user())
        ]
    )


@blueprint.delete("/auth/sessions/<uuid:session_id>")
@blueprint.output({}, status_code=204)
def delete_device_session(session_id: UUID) -> str:
    sessions.revoke_auth_session(get_session(), get_own_auth_session(get_session(), get_current_user(), session_id))
    return ""


@blueprint.get("/auth/identities")
@blueprint.output(ProviderLinkList)
def list_provider_links() -> ProviderLinkList:
    return _serialize_provider_links()


@blueprint.post("/auth/identities")
@blueprint.input(CodeExchange)
@blueprint.output(ProviderLinkList)
def link_provider(json_data: CodeExchange) -> ProviderLinkList:
    identities.link_identity(get_session(), get_current_user(), consume_code(json_data))
    return _serialize_provider_links()


def _serialize_provider_links() -> ProviderLinkList:
    linked_providers = identities.list_linked_providers(get_session(), get_current_user())
    return ProviderLinkList(
        providers=[
            ProviderLink(provider=provider, is_linked=provider in linked_providers)
            for provider in get_auth_settings().providers
        ]
    )
