"""File storage at PHOTO_STORAGE_URL: a directory, or any URL that fsspec supports, such as s3://bucket."""

from collections.abc import Iterable
from contextlib import suppress
from functools import cache

import fsspec
from pydantic_settings import BaseSettings


class StorageSettings(BaseSettings):
    photo_storage_url: str


@cache
def _get_files() -> fsspec.FSMap:
    return fsspec.get_mapper(StorageSettings().photo_storage_url)


def write_file(key: str, content: bytes) -> None:
    _get_files()[key] = content


def read_file(key: str) -> bytes:
    content: bytes = _get_files()[key]
    return content


def delete_files(keys: Iterable[str]) -> None:
    """Delete those of `keys` that exist."""
    files = _get_files()
    for key in keys:
        # Deleting through the mapping would report every storage error as a missing key.
        with suppress(FileNotFoundError):
            files.fs.rm_file(f"{files.root}/{key}")
