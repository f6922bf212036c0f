import json
import math
import re

import pytest
from werkzeug import Response

from ransel.schools.tasks import refresh_register
from tests.support.database import SCHOOL_ID

PAGE_SIZE = 2
NEW_SCHOOL_ID = "910000001"
NEW_KINDERGARTEN_ID = "920000001"


class MockRegister:
    def __init__(self, httpserver, name, kind_field):
        self.url = httpserver.url_for(f"/{name}")
        self.kind_field = kind_field
        self.units = {}
        self.details = {}
        # A response that replaces the regular one for the URLs that contain its key.
        self.failures = {}
        httpserver.expect_request(re.compile(f"/{name}/v4/")).respond_with_handler(self.handle_request)

    def set_unit(self, unit_id, details=None, **fields):
        self.units[unit_id] = {
            "Organisasjonsnummer": unit_id,
            "Navn": "Øyvika",
            "Kommunenummer": "3201",
            "ErAktiv": True,
            self.kind_field: True,
            "DatoEndret": "2026-01-01T01:00:00.1+00:00",
            **fields,
        }
        self.details[unit_id] = {**self.units[unit_id], "Kommune": {"Navn": "Bærum"}, **(details or {})}

    def handle_request(self, request):
        for url_part, response in self.failures.items():
            if url_part in request.url:
                return response
        if "/enhet/" in request.path:
            return Response(json.dumps(self.details[request.path.rpartition("/")[2]]))
        offset = (int(request.args["sidenummer"]) - 1) * PAGE_SIZE
        units = list(self.units.values())
        page = {"AntallSider": math.ceil(len(units) / PAGE_SIZE), "EnhetListe": units[offset : offset + PAGE_SIZE]}
        return Response(json.dumps(page))


@pytest.fixture(autouse=True)
def schools(httpserver, monkeypatch):
    register = MockRegister(httpserver, "nsr", "ErGrunnskole")
    register.set_unit(NEW_SCHOOL_ID, {"SkoletrinnGSFra": 1, "SkoletrinnGSTil": 7})
    monkeypatch.setenv("UDIR_SCHOOL_URL", register.url)
    return register


@pytest.fixture(autouse=True)
def kindergartens(httpserver, monkeypatch):
    register = MockRegister(httpserver, "nbr", "ErBarnehage")
    register.set_unit(NEW_KINDERGARTEN_ID)
    monkeypatch.setenv("UDIR_KINDERGARTEN_URL", register.url)
    return register


def test_refresh_stores_the_full_record(get_schools):
    refresh_register.delay()

    assert get_schools()[NEW_KINDERGARTEN_ID]["kind"] == "kindergarten"
    assert get_schools()[NEW_SCHOOL_ID] == {
        "id": NEW_SCHOOL_ID,
        "name": "Øyvika",
        "kind": "school",
        "municipality": "Bærum",
        "departments": [],
        "minGrade": 1,
        "maxGrade": 7,
    }


def test_refresh_reads_every_page(schools, run_command):
    for index in range(4):
        schools.set_unit(f"93000000{index}")

    assert run_command("refresh").output == "Register: 6 added, 0 updated, 3 deleted.\n"


def test_refresh_skips_closed_foreign_and_unsupported_units(schools, get_schools):
    schools.set_unit("930000001", ErAktiv=False)
    schools.set_unit("930000002", Kommunenummer="2599")
    schools.set_unit("930000003", ErGrunnskole=False)
    schools.set_unit("U30000004")

    refresh_register.delay()

    assert get_schools().keys() == {NEW_SCHOOL_ID, NEW_KINDERGARTEN_ID}


def test_closed_school_with_a_class_is_kept(schools, guardian, get_schools):
    schools.set_unit(SCHOOL_ID, ErAktiv=False)

    refresh_register.delay()

    assert get_schools().keys() == {SCHOOL_ID, NEW_SCHOOL_ID, NEW_KINDERGARTEN_ID}


def test_number_in_both_registers_is_a_school(kindergartens, get_schools):
    kindergartens.set_unit(NEW_SCHOOL_ID)

    refresh_register.delay()

    assert get_schools()[NEW_SCHOOL_ID]["kind"] == "school"


def test_invalid_grade_range_is_stored_as_unknown(schools, get_schools):
    schools.set_unit(NEW_SCHOOL_ID, {"SkoletrinnGSFra": 0, "SkoletrinnGSTil": 13})

    refresh_register.delay()

    assert get_schools()[NEW_SCHOOL_ID]["maxGrade"] is None


def test_refresh_keeps_imported_departments(run_command, get_schools, tmp_path):
    record = {"id": NEW_KINDERGARTEN_ID, "name": "Tusse", "kind": "kindergarten", "municipality": "Oslo"}
    register_path = tmp_path / "register.json"
    register_path.write_text(json.dumps([record | {"departments": ["Blåbær"]}]))
    run_command("import", register_path)

    refresh_register.delay()

    kindergarten = get_schools()[NEW_KINDERGARTEN_ID]
    assert (kindergarten["name"], kindergarten["departments"]) == ("Øyvika", ["Blåbær"])


def test_second_refresh_downloads_only_changed_units(schools, kindergartens, get_schools):
    refresh_register.delay()
    schools.set_unit(NEW_SCHOOL_ID, Navn="Nyvika", DatoEndret="2026-02-02T01:00:00+00:00")
    kindergartens.failures["/enhet/"] = Response(status=500)

    refresh_register.delay()

    assert get_schools()[NEW_SCHOOL_ID]["name"] == "Nyvika"


@pytest.mark.parametrize(
    ("url_part", "response"),
    [
        ("sidenummer=2", Response(status=503)),
        ("sidenummer=1", Response("<html>Maintenance</html>")),
        ("sidenummer=1", Response('{"AntallSider": 0, "EnhetListe": []}')),
        ("/enhet/", Response(status=404)),
        ("/enhet/", Response("{}")),
    ],
)
def test_failed_refresh_keeps_the_register(kindergartens, run_command, get_schools, url_part, response):
    for index in range(PAGE_SIZE):
        kindergartens.set_unit(f"93000000{index}")
    kindergartens.failures[url_part] = response
    previous_schools = get_schools()

    result = run_command("refresh")

    assert result.exit_code == 1
    assert kindergartens.url in result.stderr
    assert get_schools() == previous_schools
