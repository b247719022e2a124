import time

POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, timeout_seconds=60):
    """Return the first truthy result of `condition`, which observes another process."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"the condition stayed false for {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
