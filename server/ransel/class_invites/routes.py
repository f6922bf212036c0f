"""The code and the link token travel in query strings, which the access log omits."""

from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from flask import render_template, request

from ransel.access.class_invites import find_valid_invite
from ransel.auth.guard import allow_anonymous, get_current_user
from ransel.class_invites import service
from ransel.class_invites.codes import format_code
from ransel.class_invites.models import ClassInvite
from ransel.class_invites.schemas import ClassInviteQuery
from ransel.classes.schemas import ClassEntity, ClassSummary
from ransel.classes.serializers import serialize_classes
from ransel.core.pages import add_security_headers
from ransel.core.request import get_session
from ransel.core.translations import Translator
from ransel.sync.responses import serialize_entity

pages = APIBlueprint("pages", __name__, enable_openapi=False)
pages.after_request(add_security_headers)

blueprint = APIBlueprint("class_invites", __name__)
blueprint.register_blueprint(pages)


@blueprint.put("/classes/<uuid:class_id>/invite")
@blueprint.output(ClassEntity)
def create_class_invite(class_id: UUID) -> ClassEntity:
    service.create_class_invite(get_session(), get_current_user(), class_id)
    return serialize_entity(serialize_classes, class_id)


@blueprint.delete("/classes/<uuid:class_id>/invite")
@blueprint.output(ClassEntity)
def revoke_class_invite(class_id: UUID) -> ClassEntity:
    service.revoke_class_invite(get_session(), get_current_user(), class_id)
    return serialize_entity(serialize_classes, class_id)


@blueprint.get("/class-invite")
@blueprint.input(ClassInviteQuery, location="query")
@blueprint.output(ClassSummary)
def get_class_by_code(query_data: ClassInviteQuery) -> ClassSummary:
    return ClassSummary.from_class(service.get_class_by_code(get_session(), get_current_user(), query_data.code))


@pages.get("/join")
@allow_anonymous
def render_invite_page() -> tuple[str, HTTPStatus]:
    t = Translator(*request.accept_languages.values())
    # A link that is copied from a sentence often ends in its punctuation.
    link_token = "".join(filter(str.isalnum, request.args.get("token", "")))
    invite = find_valid_invite(get_session(), ClassInvite.link_token == link_token)
    if invite is None:
        return render_template("class_invites/invalid.html", t=t), HTTPStatus.NOT_FOUND
    page = render_template("class_invites/join.html", t=t, invite=invite, formatted_code=format_code(invite.code))
    return page, HTTPStatus.OK
