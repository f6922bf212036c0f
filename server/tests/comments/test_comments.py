from functools import partial

from tests.support.announcements import (
    create_comment,
    send_comment,
)
from tests.support.events import add_kindergarten_child, create_event
from tests.support.factories import join_class, leave_class, run_concurrently
from tests.support.guardian import expect_success, get_error
from tests.support.photos import upload_photo


def list_comment_notifications(guardian, post):
    return guardian.list_entities("notification", kind=f"{post['type']}Comment")


def test_comment_and_count_reach_other_phones(guardian, classmate, post):
    guardian.sync()

    create_comment(classmate, post, text="Vi kommer")

    assert guardian.get_entity("comment", parentType=post["type"], parentId=post["id"])["text"] == "Vi kommer"
    assert guardian.get_entity(post["type"])["engagement"]["commentCount"] == 1


def test_repeat_after_a_lost_response_gives_one_comment(guardian, post):
    send_request = partial(create_comment, guardian, post, clientId="a", photoId=upload_photo(guardian))

    comments = run_concurrently([send_request] * 3)

    assert comments == guardian.list_entities("comment") * 3


def test_comment_requires_text_or_a_photo(guardian, post):
    assert get_error(send_comment(guardian, post, text=" ")) == (422, "empty_comment")
    assert send_comment(guardian, post, text="", photoId=upload_photo(guardian)).status_code == 201


def test_edit_reaches_other_phones(guardian, classmate, post):
    comment = create_comment(classmate, post)
    guardian.sync()

    expect_success(classmate.patch(f"/comments/{comment['id']}", {"text": "Rettet"}))

    assert guardian.get_entity("comment", isEdited=True, canEdit=False)["text"] == "Rettet"


def test_deletion_reaches_other_phones(guardian, classmate, post):
    comment = create_comment(classmate, post)
    guardian.sync()

    expect_success(classmate.delete(f"/comments/{comment['id']}"))

    assert guardian.list_entities("comment") == []
    assert guardian.get_entity(post["type"])["engagement"]["commentCount"] == 0


def test_commenter_who_left_can_delete_but_not_edit(classmate, post):
    path = f"/comments/{create_comment(classmate, post)['id']}"

    leave_class(classmate)

    assert classmate.patch(path, {"text": "Rettet"}).status_code == 403
    assert classmate.delete(path).status_code == 204


def test_comment_notifies_the_author_but_not_the_whole_audience(guardian, classmate, outsider, post):
    join_class(outsider, approver=guardian)

    create_comment(classmate, post)

    assert len(list_comment_notifications(guardian, post)) == 1
    assert list_comment_notifications(outsider, post) == []


def test_comment_notifies_earlier_commenters(guardian, classmate, post):
    create_comment(classmate, post)

    create_comment(guardian, post)

    assert len(list_comment_notifications(classmate, post)) == 1


def test_comment_notifies_nobody_who_left(guardian, classmate, outsider, post):
    join_class(outsider, approver=guardian)
    create_comment(classmate, post)
    leave_class(classmate)
    leave_class(guardian)
    earlier_notifications = list_comment_notifications(guardian, post)

    create_comment(outsider, post)

    assert list_comment_notifications(guardian, post) == earlier_notifications
    assert list_comment_notifications(classmate, post) == []


def test_sibling_only_guardian_neither_gets_nor_writes_comments(guardian, outsider):
    add_kindergarten_child(guardian, co_guardian=outsider)
    event = create_event(guardian, includeSiblings=True)

    comment = create_comment(guardian, event)

    assert outsider.get_entity("event")["engagement"]["commentCount"] == 0
    assert comment["id"].encode() not in outsider.received_bytes
    assert send_comment(outsider, event).status_code == 403
