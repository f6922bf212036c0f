import pytest

from tests.support.events import add_kindergarten_child
from tests.support.factories import create_guardian, join_class


@pytest.fixture
def sibling_guardian(guardian):
    """Henrik, who shares Jonas in the kindergarten with Ingrid, and is not Emma's guardian."""
    sibling_guardian = create_guardian("Henrik", "Dahl")
    add_kindergarten_child(guardian, sibling_guardian)
    return sibling_guardian


@pytest.fixture
def hidden_guardian(guardian):
    hidden_guardian = create_guardian("Hanne", "Lund")
    join_class(hidden_guardian, approver=guardian, firstName="Vilde", hidden=True)
    return hidden_guardian
