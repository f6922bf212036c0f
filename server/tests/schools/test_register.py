import json

import pytest

from tests.support.database import SCHOOL_ID
from tests.support.factories import create_guardian, join_class, leave_class

RECORD = {"id": "912345678", "name": "Øyvika skole", "kind": "school", "municipality": "Bærum", "departments": []}


@pytest.fixture
def import_records(run_command, tmp_path):
    def run_import(records, encoding="utf-8"):
        path = tmp_path / "register.json"
        path.write_text(json.dumps(records, ensure_ascii=False), encoding=encoding)
        return run_command("import", path)

    return run_import


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_import_adds_a_school_and_deletes_none(import_records, get_schools, encoding):
    previous_schools = get_schools()

    result = import_records([RECORD], encoding)

    assert result.output == "Register: 1 added, 0 updated, 0 deleted.\n"
    assert get_schools() == previous_schools | {RECORD["id"]: RECORD | {"minGrade": None, "maxGrade": None}}


def test_import_normalizes_whitespace_in_names(import_records, get_schools):
    import_records([RECORD | {"name": " Øyvika\N{NO-BREAK SPACE}\nskole"}])

    assert get_schools()[RECORD["id"]]["name"] == "Øyvika skole"


def test_export_writes_the_imported_record(import_records, run_command, tmp_path):
    record = RECORD | {"kind": "kindergarten", "departments": ["Blåbær"]}
    import_records([record])

    run_command("export", tmp_path / "export.json")

    assert record in json.loads((tmp_path / "export.json").read_bytes())


def test_importing_an_export_changes_nothing(import_records, run_command):
    result = import_records(json.loads(run_command("export").stdout))

    assert result.output == "Register: 0 added, 0 updated, 0 deleted.\n"


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"id": "12"}, "$[1].id"),
        ({"name": " "}, "$[1].name"),
        ({"kind": "university"}, "$[1].kind"),
        ({"maxGrade": 13}, "$[1].maxGrade"),
        ({"maxgrade": 7}, "$[1].maxgrade"),
        ({}, "912345678 is in 2 records"),
    ],
)
def test_invalid_record_is_named_and_nothing_is_imported(import_records, get_schools, fields, expected_message):
    result = import_records([RECORD, RECORD | fields])

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert RECORD["id"] not in get_schools()


def test_malformed_json_is_reported_with_its_line(run_command, tmp_path):
    (tmp_path / "register.json").write_text('[\n{"id":')

    assert "line 2" in run_command("import", tmp_path / "register.json").stderr


def test_missing_file_is_named(run_command, tmp_path):
    assert "missing.json" in run_command("import", tmp_path / "missing.json").stderr


def test_etag_matches_until_the_register_changes(import_records, outsider):
    headers = {"If-None-Match": outsider.get("/schools").headers["ETag"]}
    assert outsider.get("/schools", headers=headers).status_code == 304

    import_records([RECORD | {"id": SCHOOL_ID}])

    assert outsider.get("/schools", headers=headers).json["schools"][0]["name"] == "Øyvika skole"


def test_new_name_reaches_active_past_and_pending_families(import_records, guardian, classmate):
    applicant = create_guardian()
    join_class(applicant)
    leave_class(classmate)
    users = [guardian, classmate, applicant]
    for user in users:
        user.sync()

    import_records([RECORD | {"id": SCHOOL_ID}])

    assert {user.get_entity("placement")["schoolClass"]["schoolName"] for user in users} == {"Øyvika skole"}
