"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from sopan.database import parse_database_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEFAULT_DATABASE_URL = "postgresql:///sopan"

# Trigram search skips Devanagari in locale C, and the name of a UTF-8 locale differs by system.
SELECT_UTF8_LOCALE = text(
    "SELECT collname FROM pg_collation WHERE collname ~* '^(C|en_US|en_IN)[.]utf-?8$'"
    " ORDER BY collname LIMIT 1"
)


class DatabaseUnreachableError(Exception):
    pass


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL, with `name_suffix` appended to the name of its database."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply all migrations."""
    _create_missing_database(database_url)
    config = Config(toml_file=SERVER_DIRECTORY / "pyproject.toml")
    config.attributes["database_url"] = database_url
    command.upgrade(config, "head")


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        quoted_name = _quote_database_name(connection, database_url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def _create_missing_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        database_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if make_url(database_url).database in database_names:
            return
        quoted_name = _quote_database_name(connection, database_url)
        statement = f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
        if locale := connection.scalar(SELECT_UTF8_LOCALE):
            statement += f" LOCALE '{locale}'"
        connection.execute(text(statement))


def _connect_to_server(database_url: str) -> Connection:
    url = parse_database_url(database_url).set(database="postgres")
    try:
        return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition("failed:")[2].strip()
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({cause}):"
            " start PostgreSQL, or set DATABASE_URL to a server and role that may create databases."
        ) from None


def _quote_database_name(connection: Connection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote(str(make_url(database_url).database))
