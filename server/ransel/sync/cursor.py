"""A cursor holds one version per scope, as hexadecimal `scope-version` pairs joined by dots."""

Versions = dict[int, int]


def encode_cursor(versions: Versions) -> str:
    return ".".join(f"{scope_id:x}-{version:x}" for scope_id, version in sorted(versions.items()))


def decode_cursor(cursor: str) -> Versions | None:
    """Return None for an empty or unreadable `cursor`."""
    try:
        pairs = (pair.split("-") for pair in cursor.split("."))
        return {int(scope_id, 16): int(version, 16) for scope_id, version in pairs}
    except ValueError:
        return None
