"""Writes openapi.json, from which the app's API types are generated."""

import json

from dev.application import create_dev_app
from dev.databases import API_DIRECTORY

if __name__ == "__main__":
    document = json.dumps(create_dev_app().openapi(), indent=2, ensure_ascii=False)
    (API_DIRECTORY / "openapi.json").write_text(document + "\n", encoding="utf-8")
