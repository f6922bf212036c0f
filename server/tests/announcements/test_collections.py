import pytest

from tests.support.announcements import (
    COLLECTION,
    VIPPS_NUMBER,
    WHOLE_SCHOOL,
    create_announcement,
    send_announcement,
    send_payment,
    update_announcement,
)
from tests.support.factories import create_family, join_class, leave_class
from tests.support.families import add_families
from tests.support.guardian import expect_success, get_error


@pytest.fixture
def announcement(guardian):
    return create_announcement(guardian, collection=COLLECTION)


def get_collection(guardian):
    return guardian.get_entity("announcement")["collection"]


def list_payments(guardian):
    return [(payment["payer"]["firstName"], payment["vippsNumber"]) for payment in get_collection(guardian)["payments"]]


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [("912 34 567", VIPPS_NUMBER), ("0047 91234567", VIPPS_NUMBER), ("#12 345", "12345"), ("02345", "02345")],
)
def test_vipps_number_is_normalized(guardian, text, expected_number):
    announcement = create_announcement(guardian, collection=COLLECTION | {"vippsNumber": text})

    assert announcement["collection"]["vippsNumber"] == expected_number


@pytest.mark.parametrize(
    ("field", "value"), [("vippsNumber", "9123456"), ("suggestedAmount", 0), ("suggestedAmount", 100_001)]
)
def test_invalid_collection_names_the_field(guardian, field, value):
    response = send_announcement(guardian, collection=COLLECTION | {field: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [f"collection.{field}"]


def test_collection_requires_text(guardian):
    assert get_error(send_announcement(guardian, text="", collection=COLLECTION)) == (422, "collection_purpose_missing")


def test_repeated_payment_reaches_the_collector_and_the_payer_once(guardian, classmate, announcement):
    expect_success(send_payment(classmate, announcement))
    expect_success(send_payment(classmate, announcement))

    assert list_payments(guardian) == list_payments(classmate) == [("Marte", VIPPS_NUMBER)]


def test_payment_changes_nothing_in_another_guardians_sync(guardian, classmate, announcement):
    other_guardian = create_family(guardian)
    expected_snapshot = other_guardian.get("/sync").json

    expect_success(send_payment(classmate, announcement))

    assert other_guardian.get("/sync").json == expected_snapshot


def test_payment_can_be_removed(guardian, classmate, announcement):
    expect_success(send_payment(classmate, announcement))
    guardian.sync()

    expect_success(send_payment(classmate, announcement, None))

    assert list_payments(guardian) == []


def test_payment_keeps_its_number_when_the_collector_changes_it(guardian, classmate, announcement):
    expect_success(send_payment(classmate, announcement))

    expect_success(update_announcement(guardian, announcement, collection=COLLECTION | {"vippsNumber": "12345"}))

    assert get_collection(classmate)["numberChangedAt"] is not None
    assert list_payments(guardian) == list_payments(classmate) == [("Marte", VIPPS_NUMBER)]


def test_new_amount_is_no_number_change(guardian, announcement):
    collection = COLLECTION | {"suggestedAmount": 200}

    expect_success(update_announcement(guardian, announcement, collection=collection))

    assert get_collection(guardian) == collection | {"numberChangedAt": None, "payments": []}


def test_collection_with_a_payment_cannot_be_removed(guardian, classmate, announcement):
    expect_success(send_payment(classmate, announcement))

    assert get_error(update_announcement(guardian, announcement, collection=None)) == (422, "collection_has_payments")


def test_payment_to_a_removed_collection_is_rejected(guardian, classmate, announcement):
    expect_success(update_announcement(guardian, announcement, collection=None))

    assert get_error(send_payment(classmate, announcement)) == (422, "collection_missing")


@pytest.mark.usefixtures("announcement")
def test_past_family_gets_no_vipps_number(classmate):
    leave_class(classmate)

    assert get_collection(classmate)["vippsNumber"] is None


def test_unverified_class_gets_no_vipps_number_from_another_class(guardian, outsider):
    add_families(guardian, 2)
    join_class(outsider, className="X")

    create_announcement(guardian, audience=WHOLE_SCHOOL, collection=COLLECTION)

    assert get_collection(outsider)["vippsNumber"] is None
