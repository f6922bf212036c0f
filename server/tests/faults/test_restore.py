import os
import shutil
import subprocess

import pytest

from ransel.core.database import get_engine
from tests.support.conversations import get_class_conversation, list_message_texts, send_message
from tests.support.photos import get_download_status, send_photo_message


class Backup:
    def __init__(self, directory):
        self._dump_path, self._photo_directory = directory / "database.dump", directory / "photos"
        self._database_option = f"--dbname={os.environ['DATABASE_URL']}"

    def create(self):
        subprocess.run(["pg_dump", self._database_option, "--format=custom", f"--file={self._dump_path}"], check=True)
        shutil.copytree(os.environ["PHOTO_STORAGE_URL"], self._photo_directory)

    def restore(self):
        get_engine().dispose()
        options = [self._database_option, "--clean", "--single-transaction"]
        subprocess.run(["pg_restore", *options, self._dump_path], check=True)
        shutil.rmtree(os.environ["PHOTO_STORAGE_URL"])
        shutil.copytree(self._photo_directory, os.environ["PHOTO_STORAGE_URL"])


@pytest.fixture
def backup(tmp_path):
    return Backup(tmp_path)


def test_restored_backup_serves_its_photos(backup, guardian, classmate):
    photo_id = send_photo_message(guardian)
    backup.create()

    backup.restore()

    assert get_download_status(classmate, photo_id) == 200


def test_phone_that_was_ahead_of_the_backup_recovers_after_the_server_has_passed_it(backup, guardian, classmate):
    conversation = get_class_conversation(guardian)
    send_message(guardian, conversation, "in the backup")
    backup.create()
    send_message(guardian, conversation, "lost")
    classmate.sync()

    backup.restore()
    send_message(guardian, conversation, "new")
    send_message(guardian, conversation, "newer")

    assert list_message_texts(classmate, conversation) == ["in the backup", "new", "newer"]
