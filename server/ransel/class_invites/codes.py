import secrets

# Consonants spell no words, and cannot be mistaken for a co-guardian's digits (RFC 8628, section 6.1).
CODE_ALPHABET = "BCDFGHJKLMNPQRSTVWXZ"
CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    return "".join(character for character in text.upper() if character.isalnum())


def format_code(code: str) -> str:
    """Return `code` in two groups: "BCDF GHJK"."""
    group_length = CODE_LENGTH // 2
    return f"{code[:group_length]} {code[group_length:]}"
