from urllib.parse import urlsplit

from tests.support.guardian import expect_success


def create_class_invite(guardian, class_id):
    return expect_success(guardian.put(f"/classes/{class_id}/invite"))["invite"]


def get_page_path(invite):
    url = urlsplit(invite["url"])
    return f"{url.path}?{url.query}"
