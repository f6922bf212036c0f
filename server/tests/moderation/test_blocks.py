from tests.support.conversations import get_class_conversation, send_message
from tests.support.council import propose_matter
from tests.support.factories import create_family
from tests.support.guardian import expect_success, get_error


def test_block_reaches_only_the_blocker(guardian, classmate):
    classmate.sync()

    block = expect_success(guardian.put(f"/blocks/{classmate.id}"))

    assert guardian.get_entity("block", id=classmate.id) == block
    assert [page["entities"] + page["removedEntities"] for page in classmate.sync()] == [[]]


def test_repeated_block_returns_the_same_entity(guardian, classmate):
    path = f"/blocks/{classmate.id}"

    assert expect_success(guardian.put(path)) == expect_success(guardian.put(path))


def test_unblocking_removes_the_entity(guardian, classmate):
    expect_success(guardian.put(f"/blocks/{classmate.id}"))
    guardian.sync()

    expect_success(guardian.delete(f"/blocks/{classmate.id}"))

    assert guardian.list_entities("block") == []


def test_id_of_a_hidden_classmate_reveals_no_name(guardian, classmate):
    hidden_family = create_family(approver=classmate, hidden=True)

    assert get_error(guardian.put(f"/blocks/{hidden_family.id}")) == (403, "forbidden")


def test_hidden_classmate_can_be_blocked_after_sending_a_message(guardian, classmate):
    hidden_family = create_family(approver=classmate, hidden=True)
    send_message(hidden_family, get_class_conversation(hidden_family))

    assert guardian.put(f"/blocks/{hidden_family.id}").status_code == 200


def test_proposer_from_another_class_can_be_blocked(guardian):
    other_family = create_family(grade=5)
    propose_matter(other_family)

    assert guardian.put(f"/blocks/{other_family.id}").status_code == 200


def test_user_cannot_block_themselves(guardian):
    assert get_error(guardian.put(f"/blocks/{guardian.id}")) == (403, "forbidden")
