from tests.support.council import claim_seat
from tests.support.factories import create_family
from tests.support.families import set_hidden


def count_claim_notifications(guardian):
    return len(guardian.list_entities("notification", kind="boardSeatClaim"))


def test_claim_notification_is_shown_only_while_the_claimant_is_listed(guardian):
    other_family = create_family(grade=5)
    claim_seat(guardian)
    assert count_claim_notifications(other_family) == 1

    set_hidden(guardian)
    assert count_claim_notifications(other_family) == 0

    set_hidden(guardian, is_hidden=False)
    assert count_claim_notifications(other_family) == 1
