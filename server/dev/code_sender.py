from pathlib import Path

from wislat.auth.identity import Channel, Identity


class LoggingCodeSender:
    """Prints each code instead of sending it, and appends the same line to `log_path`."""

    def __init__(self, log_path: Path | None) -> None:
        self._log_path = log_path

    def supports_channel(self, channel: Channel) -> bool:
        return True

    def send_code(self, identity: Identity, code: str) -> None:
        line = f"Sign-in code for {identity.value}: {code}"
        print(line, flush=True)
        if self._log_path is not None:
            self._log_path.parent.mkdir(parents=True, exist_ok=True)
            with self._log_path.open("a", encoding="utf-8") as log_file:
                print(line, file=log_file)
