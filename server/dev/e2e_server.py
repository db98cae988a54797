"""The dev server for browser tests, on a database and a directory that it deletes on exit."""

import os
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from dev.app import create_dev_app
from dev.databases import drop_database, get_database_url, prepare_database


def run_e2e_server(port: int) -> None:
    database_url = get_database_url(f"_e2e_{port}")
    drop_database(database_url)
    prepare_database(database_url)
    try:
        with TemporaryDirectory() as data_directory:
            app = create_dev_app(database_url, Path(data_directory))
            uvicorn.run(app, port=port, access_log=False)
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    run_e2e_server(int(os.environ["PORT"]))
