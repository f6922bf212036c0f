import pytest

from ransel.core.translations import Translator


@pytest.mark.parametrize(
    ("locales", "expected_language"),
    [(["no-NO", "en"], "nb"), (["nn-NO"], "nn"), (["tl"], "fil"), (["ku"], "ckb"), (["ja", "EN-gb"], "en"), ([], "nb")],
)
def test_selects_the_first_locale_that_has_texts(locales, expected_language):
    assert Translator(*locales).language == expected_language


@pytest.mark.parametrize(("language", "expected_direction"), [("ar", "rtl"), ("ckb", "rtl"), ("pl", "ltr")])
def test_direction_follows_the_language(language, expected_direction):
    assert Translator(language).direction == expected_direction
