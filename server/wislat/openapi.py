"""Writes openapi.json, or with `--check` fails if the file is out of date."""

import argparse
import json
import sys
from pathlib import Path

from wislat.app import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    document = create_api().openapi()
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
    elif json.loads(OPENAPI_PATH.read_text()) != document:
        sys.exit("server/openapi.json is out of date. Run `npm run api:generate`.")


if __name__ == "__main__":
    main()
