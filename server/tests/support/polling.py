from time import monotonic, sleep

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


def wait_until(condition):
    deadline = monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert monotonic() < deadline, f"The condition was not met within {TIMEOUT_SECONDS} seconds."
        sleep(POLL_INTERVAL_SECONDS)
