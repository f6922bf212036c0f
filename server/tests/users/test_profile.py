import pytest

from tests.support.guardian import get_error


@pytest.mark.parametrize(
    ("typed_number", "expected_number"),
    [
        ("912 34 567", "+4791234567"),
        ("0047 91234567", "+4791234567"),
        ("4791234567", "+4791234567"),
        ("47123456", "+4747123456"),
        ("+48 512 345 678", "+48512345678"),
    ],
)
def test_phone_number_is_stored_as_e164(outsider, typed_number, expected_number):
    assert outsider.patch("/me", {"phone": typed_number}).json["phone"] == expected_number


def test_short_phone_number_is_refused_with_the_reason(outsider):
    response = outsider.patch("/me", {"phone": "9123456"})

    assert get_error(response) == (422, "invalid_input")
    assert "digit count" in response.json["fields"]["phone"]


def test_changed_phone_number_is_not_verified(outsider):
    assert not outsider.patch("/me", {"phone": "91234567"}).json["isPhoneVerified"]


def test_renaming_keeps_the_verified_name(outsider):
    assert outsider.patch("/me", {"firstName": "Per"}).json["verifiedName"] == "Ola Berg"


def test_null_clears_the_email_address(outsider):
    assert outsider.patch("/me", {"email": None}).json["email"] is None


def test_choosing_a_share_level_completes_the_profile(outsider):
    assert outsider.patch("/me", {"shareLevel": "class"}).json["isProfileComplete"]


def test_notification_preferences_are_merged(outsider):
    outsider.patch("/me", {"notifPrefs": {"messages": False}})

    preferences = outsider.patch("/me", {"notifPrefs": {"dailyDigest": True}}).json["notifPrefs"]

    assert (preferences["messages"], preferences["dailyDigest"], preferences["events"]) == (False, True, True)
