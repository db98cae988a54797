"""Starts the server with stand-ins, on a database that is created, migrated and seeded first."""

import argparse
import os
import sys

import uvicorn

from dev.databases import DatabaseUnreachableError, get_database_url, prepare_database
from dev.seed import seed_empty_database


def run_dev_server(*, reload: bool) -> None:
    database_url = get_database_url()
    prepare_database(database_url)
    seed_empty_database(database_url)
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=os.environ.get("HOST", "127.0.0.1"),
        port=int(os.environ.get("PORT", "8000")),
        reload=reload,
        reload_dirs=["sopan", "dev"] if reload else None,
        access_log=False,
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reload", action="store_true", help="restart when a source file changes")
    try:
        run_dev_server(reload=parser.parse_args().reload)
    except DatabaseUnreachableError as error:
        sys.exit(str(error))
