from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import MetaData, NullPool, String, create_engine, make_url, or_, select
from sqlalchemy.schema import DropSchema

from dev.app import DevSettings


@contextmanager
def reserve_database_url():
    """Yield the URL of an unused database on the server of DATABASE_URL, then drop it."""
    url = make_url(str(DevSettings().database_url))
    name = f"dibsbook_test_{uuid4().hex[:8]}"
    try:
        yield url.set(database=name).render_as_string(hide_password=False)
    finally:
        with create_engine(url.set(database=""), poolclass=NullPool).begin() as connection:
            connection.execute(DropSchema(name, if_exists=True))


def find_tables_containing(engine, *values):
    """Search the reflected schema, so that a table added later is covered too."""
    metadata = MetaData()
    table_names = set()
    with engine.begin() as connection:
        metadata.reflect(connection)
        for table in metadata.tables.values():
            matches = [column.in_(values) for column in table.c if isinstance(column.type, String)]
            if connection.execute(select(table).where(or_(*matches)).limit(1)).first():
                table_names.add(table.name)
    return table_names
