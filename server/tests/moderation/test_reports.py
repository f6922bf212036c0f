import os

import pytest

from tests.support.council import propose_matter
from tests.support.guardian import expect_success, get_error
from tests.support.moderation import CONTENT_TYPES, create_content, list_operator_rows, post_report


@pytest.mark.parametrize("content_type", CONTENT_TYPES)
def test_report_gives_the_operator_the_author_and_the_text(guardian, classmate, content_type):
    content = create_content(classmate, content_type, "Kjøp billige klokker")

    expect_success(post_report(guardian, content_type, content["id"], reason="Reklame"))

    (report,) = list_operator_rows("list-reports")
    assert (report["target_user_id"], report["reason"]) == (classmate.id, "Reklame")
    assert "Kjøp billige klokker" in report["target_text"]


@pytest.mark.parametrize("content_type", CONTENT_TYPES)
def test_outsider_cannot_report_content(guardian, outsider, content_type):
    content = create_content(guardian, content_type, "Hei")

    assert get_error(post_report(outsider, content_type, content["id"])) == (403, "forbidden")


def test_person_can_be_reported_only_by_those_who_see_them(guardian, classmate, outsider):
    assert post_report(guardian, "person", classmate.id).status_code == 204
    assert post_report(outsider, "person", classmate.id).status_code == 403


def test_report_repeated_after_the_deletion_of_its_target_keeps_one_copy_of_the_text(guardian, classmate):
    matter = propose_matter(classmate, title="Stygg tittel", description="Stygg tekst")
    expect_success(post_report(guardian, "councilMatter", matter["id"], clientId="1"))
    expect_success(classmate.delete(f"/council-matters/{matter['id']}"))

    expect_success(post_report(guardian, "councilMatter", matter["id"], clientId="1"))

    assert [report["target_text"] for report in list_operator_rows("list-reports")] == ["Stygg tittel\nStygg tekst"]


def test_report_repeated_with_an_edited_reason_replaces_the_reason(guardian, classmate):
    expect_success(post_report(guardian, "person", classmate.id, clientId="1", reason="Reklame"))

    expect_success(post_report(guardian, "person", classmate.id, clientId="1", reason="Reklame og trusler"))

    assert [report["reason"] for report in list_operator_rows("list-reports")] == ["Reklame og trusler"]


def test_operator_contact_is_readable_before_sign_in(client):
    assert client.get("/operator").json == {"name": os.environ["OPERATOR_NAME"], "email": os.environ["OPERATOR_EMAIL"]}
