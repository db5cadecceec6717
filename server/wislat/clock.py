import time


def get_server_time() -> int:
    """Return milliseconds since the Unix epoch."""
    return time.time_ns() // 1_000_000
