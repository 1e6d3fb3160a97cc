from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import NullPool, create_engine

import dibsbook.auth.models  # noqa: F401  (registers its tables)
from dibsbook.config import DatabaseSettings
from dibsbook.models import Base, UtcDateTime
from dibsbook.sync.models import TimestampString


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render the application's column types as plain ones, so migrations do not import it."""
    if isinstance(item, UtcDateTime | TimestampString):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=3)"
    return False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(str(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
