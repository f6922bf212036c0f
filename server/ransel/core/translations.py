"""Texts that the server shows to users, from locales/<language>/<area>.json."""

import json
from functools import cache
from pathlib import Path

DEFAULT_LANGUAGE = "nb"
LANGUAGE_ALIASES = {"no": "nb", "tl": "fil", "ku": "ckb"}
RIGHT_TO_LEFT_LANGUAGES = {"ar", "ckb", "fa", "ps", "ur"}
LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"


@cache
def _load_catalogs() -> dict[str, dict[str, str]]:
    catalogs: dict[str, dict[str, str]] = {}
    for path in LOCALES_DIRECTORY.glob("*/*.json"):
        texts = json.loads(path.read_text(encoding="utf-8"))
        catalogs.setdefault(path.parent.name, {}).update({f"{path.stem}.{key}": text for key, text in texts.items()})
    return catalogs


class Translator:
    """Translates to the first of `locales`, such as "en" or "nb-NO", that has texts. Templates get it as `t`."""

    def __init__(self, *locales: str) -> None:
        codes = (locale.partition("-")[0].lower() for locale in locales)
        languages = (LANGUAGE_ALIASES.get(code, code) for code in codes)
        self.language = next((language for language in languages if language in _load_catalogs()), DEFAULT_LANGUAGE)
        self.direction = "rtl" if self.language in RIGHT_TO_LEFT_LANGUAGES else "ltr"

    def __call__(self, key: str, /, **values: object) -> str:
        """Return the text for `key` ("<area>.<name>"), with `values` in its `{name}` placeholders."""
        catalogs = _load_catalogs()
        return (catalogs[self.language].get(key) or catalogs[DEFAULT_LANGUAGE][key]).format(**values)
