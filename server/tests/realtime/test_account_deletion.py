from tests.support.guardian import expect_success


def test_account_deletion_closes_socket(connect, guardian):
    client = connect(guardian)

    expect_success(guardian.delete("/me"))

    assert [frame["status"] for frame in client.iterate_frames() if frame["type"] == "error"] == [401]
