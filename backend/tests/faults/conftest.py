import pytest

from dev.database import create_database, migrate_database
from tests.support.mysql_server import MysqlServer


@pytest.fixture(scope="package")
def mysql_server(tmp_path_factory):
    server = MysqlServer(tmp_path_factory.mktemp("mysql"))
    server.initialize_data_directory()
    server.start_process()
    try:
        create_database(server.database_url)
        migrate_database(server.database_url)
        yield server
    finally:
        server.kill_process()
