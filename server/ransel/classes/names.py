import re

_CLASS_WORDS = re.compile(r"\b(klasse|klassen|trinn|trinnet|class|grade)\b", re.IGNORECASE)


def normalize_class_name(grade: int | None, text: str) -> str:
    """Return the name without its grade: "3a", "3. A" and "Klasse 3-A" in grade 3 are all "A"."""
    if grade is not None:
        text = _CLASS_WORDS.sub("", text).strip()
        text = re.sub(rf"^{grade}(?!\d)[\s.:-]*", "", text)
    name = " ".join(text.split())
    return name[:1].upper() + name[1:]


def build_name_key(name: str) -> str:
    return "".join(name.casefold().split())
