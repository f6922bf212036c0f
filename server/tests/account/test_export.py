import json
from io import BytesIO
from zipfile import ZipFile

from sqlalchemy.sql.util import find_tables

from ransel.account.export_queries import EXPORT_QUERIES
from ransel.core.models import Base
from ransel.users.models import User
from tests.support.conversations import get_class_conversation
from tests.support.council import propose_matter
from tests.support.families import add_co_guardian, post_invite, set_hidden
from tests.support.friend_groups import publish_round
from tests.support.guardian import expect_success
from tests.support.moderation import CONTENT_TYPES, create_content
from tests.support.photos import upload_photo

EXEMPT_TABLES = {
    # Holds only the id of another family's invite, until that invite expires.
    "invite_declines",
    # Holds only the position of the digest job.
    "digest_states",
}


def download_archive(user):
    response = user.get("/me/export")
    assert response.mimetype == "application/zip", response.text
    return ZipFile(BytesIO(response.data))


def download_data(user):
    return json.loads(download_archive(user).read("data.json"))


def test_every_table_that_refers_to_users_is_exported_or_exempt():
    user_tables = {
        name
        for name, table in Base.metadata.tables.items()
        if any(key.references(User.__table__) for key in table.foreign_keys)
    }
    exported_tables = {
        table.name
        for query in EXPORT_QUERIES.values()
        for table in find_tables(query, check_columns=True)
        if table is not None
    }

    assert user_tables - exported_tables == EXEMPT_TABLES


def test_export_has_the_users_data_from_every_feature(user):
    publish_round(user, [[user]])
    set_hidden(user)
    expect_success(post_invite(user, phone="+4791234567"))
    expect_success(user.put(f"/conversations/{get_class_conversation(user)['id']}/mute", {"isMuted": True}))

    data = download_data(user)

    assert [name for name, section in data.items() if not section] == []
    assert (data["profile"]["address"], data["children"][0]["birthDate"]) == ("Granstien 7", "2018-05-04")
    assert all(f"Own {content_type}" in str(data) for content_type in CONTENT_TYPES)


def test_export_has_only_the_users_own_photos(guardian, classmate):
    photo_id = upload_photo(guardian)
    upload_photo(classmate)

    archive = download_archive(guardian)

    assert archive.namelist() == ["data.json", f"photos/{photo_id}.jpg"]
    assert archive.read(f"photos/{photo_id}.jpg") == guardian.get(f"/photos/{photo_id}").data


def test_export_has_nothing_of_a_co_guardian(guardian):
    co_guardian = add_co_guardian(guardian)
    for author in (guardian, co_guardian):
        for content_type in CONTENT_TYPES:
            create_content(author, content_type, f"Written by {author.id}")

    for exporter, other in ((guardian, co_guardian), (co_guardian, guardian)):
        exported_text, profile = str(download_data(exporter)), expect_success(other.get("/me"))
        assert [field for field in ("id", "firstName", "phone", "email") if profile[field] in exported_text] == []


def test_text_is_exported_as_typed(guardian):
    text = '=1+1 <b>x</b> {{count}} "Blåbær"\n100 %'
    propose_matter(guardian, description=text)

    assert download_data(guardian)["councilMatters"][0]["description"] == text
