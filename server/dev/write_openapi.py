"""Writes openapi.json, from which the app's API types are generated."""

import json

from dev.app import create_dev_app
from dev.databases import SERVER_DIRECTORY

if __name__ == "__main__":
    openapi_json = json.dumps(create_dev_app().openapi(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{openapi_json}\n")
