"""A client for Udir's registers of schools (NSR) and kindergartens (NBR), which have the same API."""

from typing import TypeVar

import requests
from pydantic import AliasChoices, AliasPath, BaseModel, Field, ValidationError
from requests.adapters import HTTPAdapter, Retry

from ransel.core.schemas import Name
from ransel.schools.models import SchoolKind
from ransel.schools.schemas import SchoolRecord
from ransel.schools.service import RegisterError

PAGE_SIZE = 1000
REQUEST_TIMEOUT_SECONDS = 60
ABROAD_MUNICIPALITY_NUMBER = "2599"

ResponseModel = TypeVar("ResponseModel", bound=BaseModel)


class _ListedUnit(BaseModel):
    id: str = Field(alias="Organisasjonsnummer")
    municipality_number: str | None = Field(alias="Kommunenummer")
    is_active: bool = Field(alias="ErAktiv")
    # False for owners and upper secondary schools.
    is_supported_kind: bool = Field(validation_alias=AliasChoices("ErGrunnskole", "ErBarnehage"))
    version: str = Field(alias="DatoEndret")

    @property
    def is_included(self) -> bool:
        is_in_norway = not self.id.startswith("U") and self.municipality_number != ABROAD_MUNICIPALITY_NUMBER
        return self.is_active and self.is_supported_kind and is_in_norway


class _UnitPage(BaseModel):
    page_count: int = Field(alias="AntallSider")
    units: list[_ListedUnit] = Field(alias="EnhetListe")


class _UnitDetails(BaseModel):
    name: Name = Field(alias="Navn")
    municipality: Name = Field(validation_alias=AliasPath("Kommune", "Navn"))
    min_grade: int | None = Field(None, alias="SkoletrinnGSFra")
    max_grade: int | None = Field(None, alias="SkoletrinnGSTil")


class UdirClient:
    def __init__(self, kind: SchoolKind, base_url: str) -> None:
        self._kind = kind
        self._base_url = base_url
        self._http = requests.Session()
        retry = Retry(total=3, backoff_factor=0.2, status_forcelist=[429, 502, 503, 504])
        self._http.mount(base_url, HTTPAdapter(max_retries=retry))

    def fetch_versions(self) -> dict[str, str]:
        """Return the time of the last change to each open unit, by organization number."""
        first_page = self._fetch_page(1)
        pages = [first_page, *(self._fetch_page(number) for number in range(2, first_page.page_count + 1))]
        versions = {unit.id: unit.version for page in pages for unit in page.units if unit.is_included}
        if not versions:
            raise RegisterError(f"{self._base_url} lists no open {self._kind}.")
        return versions

    def fetch_record(self, school_id: str, departments: list[str]) -> SchoolRecord:
        """Udir lists no departments, so the record gets `departments`."""
        unit = self._fetch_model(f"/v4/enhet/{school_id}", _UnitDetails)
        has_valid_grades = 1 <= (unit.min_grade or 0) <= (unit.max_grade or 0) <= 10
        return SchoolRecord(
            id=school_id,
            name=unit.name,
            kind=self._kind,
            municipality=unit.municipality,
            departments=departments,
            min_grade=unit.min_grade if has_valid_grades else None,
            max_grade=unit.max_grade if has_valid_grades else None,
        )

    def _fetch_page(self, page_number: int) -> _UnitPage:
        return self._fetch_model(f"/v4/enheter?sidenummer={page_number}&antallperside={PAGE_SIZE}", _UnitPage)

    def _fetch_model(self, path: str, model: type[ResponseModel]) -> ResponseModel:
        url = self._base_url + path
        try:
            response = self._http.get(url, timeout=REQUEST_TIMEOUT_SECONDS)
            response.raise_for_status()
            return model.model_validate_json(response.content)
        except (requests.RequestException, ValidationError) as error:
            raise RegisterError(f"GET {url} failed: {error}") from error
