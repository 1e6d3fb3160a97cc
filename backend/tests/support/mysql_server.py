import subprocess
from getpass import getuser

from tests.support.processes import find_free_port, wait_until_listening


class MysqlServer:
    """A private server, run from the `mysqld` on PATH, for tests that kill or restore one."""

    def __init__(self, directory):
        self._port = find_free_port()
        self._options = ["--no-defaults", f"--datadir={directory}", f"--user={getuser()}"]
        self._client_options = ["--no-defaults", "-uroot", "-h127.0.0.1", f"-P{self._port}"]
        self._process = None
        self.database_url = f"mysql+pymysql://root@127.0.0.1:{self._port}/dibsbook_test"

    def initialize_data_directory(self):
        if b"MariaDB" in subprocess.check_output(["mysqld", "--version"]):
            program, option = "mariadb-install-db", "--auth-root-authentication-method=normal"
        else:
            program, option = "mysqld", "--initialize-insecure"
        subprocess.run([program, *self._options, option], check=True)

    def start_process(self):
        network_options = [
            "--bind-address=127.0.0.1",
            f"--port={self._port}",
            "--socket=mysqld.sock",
            "--loose-mysqlx=OFF",
        ]
        self._process = subprocess.Popen(["mysqld", *self._options, *network_options])
        wait_until_listening(self._process, self._port)

    def kill_process(self):
        self._process.kill()
        self._process.wait()

    def dump_database(self):
        dump_options = ["--single-transaction", "--hex-blob", "--no-tablespaces"]
        return subprocess.check_output(
            ["mysqldump", *self._client_options, *dump_options, "dibsbook_test"]
        )

    def restore_database(self, dump):
        subprocess.run(["mysql", *self._client_options, "dibsbook_test"], input=dump, check=True)
