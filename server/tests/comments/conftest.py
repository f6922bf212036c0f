import pytest

from tests.support.announcements import create_announcement
from tests.support.events import create_event


@pytest.fixture(params=[create_announcement, create_event])
def post(request, guardian):
    return request.param(guardian)
