from tests.access.matrix import MEMBERS, OWNER_ONLY, access_case
from tests.support.announcements import (
    build_comment_body,
    create_announcement,
    create_comment,
)


def create_comment_path(scenario):
    return f"/comments/{create_comment(scenario.owner, create_announcement(scenario.owner))['id']}"


@access_case("POST /posts/<uuid:post_id>/comments", MEMBERS)
def build_comment_creation(scenario):
    return {"path": f"/posts/{create_announcement(scenario.owner)['id']}/comments", "json": build_comment_body()}


@access_case("PATCH /comments/<uuid:comment_id>", OWNER_ONLY)
def build_comment_update(scenario):
    return {"path": create_comment_path(scenario), "json": {"text": "Rettet"}}


@access_case("DELETE /comments/<uuid:comment_id>", OWNER_ONLY)
def build_comment_deletion(scenario):
    return {"path": create_comment_path(scenario)}


@access_case("PUT /posts/<uuid:post_id>/reaction", MEMBERS)
def build_reaction(scenario):
    return {"path": f"/posts/{create_announcement(scenario.owner)['id']}/reaction", "json": {"emoji": "👍"}}
