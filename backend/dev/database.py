from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.schema import CreateSchema

ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"


def create_database(database_url: str) -> None:
    url = make_url(database_url)
    with create_engine(url.set(database=""), poolclass=NullPool).begin() as connection:
        connection.execute(CreateSchema(url.database or "", if_not_exists=True))


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
