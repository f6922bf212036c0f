from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.account.export_queries import EXPORT_QUERIES
from ransel.core.rate_limits import consume_daily_limit
from ransel.core.storage import read_file
from ransel.photos.models import Photo
from ransel.users.models import User
from ransel.users.serializers import serialize_profile


def build_archive(session: Session, user: User) -> IO[bytes]:
    """Return an open, rewound zip file. It is on disk, because a user's photos can exceed the worker's memory."""
    consume_daily_limit("exports", user.id)
    archive_file = TemporaryFile()  # noqa: SIM115
    with ZipFile(archive_file, "w") as archive:
        archive.writestr("data.json", to_json(_collect_data(session, user), indent=2), ZIP_DEFLATED)
        for photo in session.scalars(select(Photo).where(Photo.uploader_id == user.id)):
            archive.writestr(f"photos/{photo.id}.jpg", read_file(photo.image_key))
    archive_file.seek(0)
    return archive_file


def _collect_data(session: Session, user: User) -> dict[str, object]:
    data: dict[str, object] = {"profile": serialize_profile(user)}
    for name, query in EXPORT_QUERIES.items():
        result = session.execute(query, {"user_id": user.id})
        keys = list(map(to_camel, result.keys()))
        data[name] = [dict(zip(keys, row, strict=True)) for row in result.all()]
    return data
