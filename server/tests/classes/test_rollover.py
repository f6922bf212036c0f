from datetime import date, datetime

import pytest

from ransel.classes import tasks
from ransel.classes.rollover import roll_over
from ransel.core.clock import OSLO
from tests.support.database import KINDERGARTEN_ID, OTHER_SCHOOL_ID
from tests.support.factories import build_child_body, create_guardian, join_class, leave_class
from tests.support.families import add_families, change_class, confirm_rollover, list_placements, run_rollover
from tests.support.guardian import get_error


@pytest.fixture(autouse=True)
def set_date(time_machine):
    """Start on 1 June 2027, and return a function that moves the clock to another day of that year."""

    def set_date(month, day):
        time_machine.move_to(datetime(2027, month, day, 0, 5, tzinfo=OSLO).timestamp())

    set_date(6, 1)
    return set_date


@pytest.fixture
def run_job(set_date):
    def run_job(month=8, day=1):
        set_date(month, day)
        tasks.roll_over()

    return run_job


def test_nothing_is_due_before_august(guardian, run_job):
    run_job(7, 31)

    assert list_placements(guardian) == [("3A", "active")]


@pytest.mark.parametrize("days", [[1], [1, 1], [4], [1, 2, 3]])
def test_repeated_and_late_runs_give_the_same_result(guardian, run_job, days):
    guardian.sync()

    for day in days:
        run_job(8, day)

    assert list_placements(guardian) == [("3A", "active"), ("4A", "pending")]
    assert guardian.list_entities("placement", needsNewSchool=True) == []
    assert len(guardian.list_entities("notification", kind="schoolYear")) == 1


def test_confirming_makes_the_old_class_past(guardian, classmate, run_job):
    run_job()

    confirm_rollover(guardian)
    confirm_rollover(classmate)

    assert list_placements(guardian) == list_placements(classmate) == [("3A", "past"), ("4A", "active")]


def test_confirming_is_safe_to_repeat(guardian, run_job):
    run_job()
    placement = confirm_rollover(guardian)

    assert guardian.post(f"/placements/{placement['id']}/confirm").json == placement


def test_rollover_raises_no_approval_card(guardian, classmate, run_job):
    run_job()

    confirm_rollover(guardian)

    assert guardian.list_entities("placementRequest", status="pending") == []


def test_changing_class_replaces_the_rollover(guardian, run_job):
    run_job()

    change_class(guardian, grade=4, className="B")

    assert list_placements(guardian) == [("3A", "past"), ("4B", "active")]


def test_leaving_cancels_the_rollover(guardian, run_job):
    run_job()

    leave_class(guardian)
    run_job(8, 2)

    assert list_placements(guardian) == [("3A", "past")]


@pytest.mark.parametrize(
    "child_fields", [{"grade": 7}, {"schoolId": KINDERGARTEN_ID, "className": "Blåbær", "birthDate": "2021-12-31"}]
)
def test_child_who_outgrows_the_school_needs_a_new_one(outsider, run_job, child_fields):
    school_id = join_class(outsider, **child_fields)["schoolClass"]["schoolId"]
    outsider.sync()

    run_job()

    assert outsider.get_entity("placement")["needsNewSchool"]
    assert outsider.get("/classes", query_string={"schoolId": school_id}).json == {"classes": []}


def test_picking_a_school_ends_the_highest_grade(outsider, run_job):
    join_class(outsider, grade=7)
    run_job()

    change_class(outsider, schoolId=OTHER_SCHOOL_ID, grade=8)

    assert list_placements(outsider) == [("7A", "past"), ("8A", "active")]


def test_grade_ten_ends(outsider, run_job):
    join_class(outsider, schoolId=OTHER_SCHOOL_ID, grade=10)
    outsider.sync()

    run_job()

    assert list_placements(outsider) == [("10A", "past")]


def test_younger_kindergarten_child_is_offered_the_same_department(outsider, run_job):
    join_class(outsider, schoolId=KINDERGARTEN_ID, className="Blåbær", birthDate="2022-01-01")

    run_job()

    assert list_placements(outsider) == [("Blåbær", "active"), ("Blåbær", "pending")]


def test_class_from_august_keeps_the_current_class(guardian, classmate):
    change_class(guardian, grade=4, schoolYear=2027)

    assert list_placements(guardian) == [("3A", "active"), ("4A", "active")]


def test_class_from_august_ends_the_old_class_when_the_year_turns(guardian, run_job):
    change_class(guardian, grade=4, className="B", schoolYear=2027)

    run_job()

    assert list_placements(guardian) == [("3A", "past"), ("4B", "active")]


def test_job_skips_a_child_with_a_request_for_the_new_year(guardian, outsider, run_job):
    join_class(outsider, className="B")
    change_class(guardian, grade=4, className="B", schoolYear=2027)

    run_job()

    assert list_placements(guardian) == [("3A", "active"), ("4B", "pending")]


def test_next_school_year_is_closed_before_april(set_date):
    set_date(3, 31)

    response = create_guardian().post("/children", build_child_body(schoolYear=2027))

    assert get_error(response) == (422, "invalid_school_year")


def test_stranger_is_pending_and_cannot_confirm(guardian, outsider, run_job):
    run_job()

    placement = join_class(outsider, grade=4)

    assert placement["status"] == "pending"
    assert get_error(outsider.post(f"/placements/{placement['id']}/confirm")) == (403, "forbidden")


@pytest.mark.parametrize("month", [6, 8])
def test_stranger_cannot_be_first_in_next_years_class_before_the_job(guardian, outsider, set_date, run_job, month):
    set_date(month, 2)
    join_class(outsider, grade=4, schoolYear=2027)

    run_job(month, 3)

    assert list_placements(outsider) == [("4A", "pending")]


def test_first_family_to_confirm_gets_the_waiting_request(guardian, outsider, run_job):
    run_job()
    placement = join_class(outsider, grade=4)

    confirm_rollover(guardian)

    assert guardian.get_entity("placementRequest")["id"] == placement["id"]


def test_invented_class_does_not_roll_into_another_familys_class(outsider, run_job):
    join_class(create_guardian(), grade=4, schoolYear=2027)
    join_class(outsider)
    run_job()

    placement = confirm_rollover(outsider)

    assert (placement["status"], placement["origin"]) == ("pending", "request")


def test_successor_of_a_verified_class_is_verified(guardian, run_job):
    add_families(guardian, 2)
    run_job()

    confirm_rollover(guardian)

    school_class = guardian.get_entity("class", label="4A")
    assert (school_class["isVerified"], school_class["isRestricted"]) == (True, False)


@pytest.mark.parametrize(
    ("day", "expected_placements"), [(29, [("3A", "active"), ("4A", "pending")]), (30, [("3A", "past")])]
)
def test_unanswered_rollover_expires_on_30_september(guardian, run_job, day, expected_placements):
    run_job()

    run_job(9, day)

    assert list_placements(guardian) == expected_placements


def test_expiry_removes_stored_contact_details(guardian, classmate, run_job):
    run_job()
    guardian.sync()

    run_job(9, 30)

    assert guardian.get_entity("guardian", id=classmate.id)["phone"] is None


def test_oldest_request_is_activated_when_the_rollovers_expire(guardian, outsider, run_job):
    run_job()
    second_newcomer = create_guardian()
    join_class(outsider, grade=4)
    join_class(second_newcomer, grade=4)

    run_job(9, 30)

    assert list_placements(outsider) == [("4A", "active")]
    assert list_placements(second_newcomer) == [("4A", "pending")]


def test_request_for_last_years_class_is_never_activated(guardian, outsider, run_job):
    join_class(outsider)
    run_job()
    confirm_rollover(guardian)

    run_job(8, 2)
    run_job(9, 30)

    assert list_placements(outsider) == [("3A", "rejected")]


@pytest.mark.parametrize("year_field", [{}, {"schoolYear": 2027}])
def test_school_can_be_changed_after_a_rollover_ahead_of_the_clock(set_date, year_field):
    set_date(1, 10)
    guardian = create_guardian()
    join_class(guardian)
    run_rollover()

    change_class(guardian, schoolId=OTHER_SCHOOL_ID, grade=4, className="B", **year_field)

    assert list_placements(guardian) == [("3A", "past"), ("4B", "active")]


def test_rollover_can_be_limited_to_one_school(session, guardian):
    roll_over(session, date(2027, 8, 1), OTHER_SCHOOL_ID)

    assert list_placements(guardian) == [("3A", "active")]


def test_query_count_does_not_grow_with_the_children(session, guardian, outsider, count_queries):
    add_families(guardian, 4)
    join_class(outsider, schoolId=OTHER_SCHOOL_ID)

    small_class_count = count_queries(lambda: roll_over(session, date(2027, 8, 1), OTHER_SCHOOL_ID))

    assert count_queries(lambda: roll_over(session, date(2027, 8, 1))) == small_class_count
