import os
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path

BACKEND_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate still false after {timeout_seconds} s"
        time.sleep(0.02)


def wait_until_listening(process, port):
    def is_listening():
        assert process.poll() is None, f"{process.args} exited with {process.returncode}"
        with socket.socket() as client:
            return client.connect_ex(("127.0.0.1", port)) == 0

    wait_until(is_listening)


def map_in_parallel(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def build_environment(settings):
    return os.environ | {name.upper(): str(value) for name, value in settings.items()}


@contextmanager
def start_process(command, settings=None):
    environment = build_environment(settings or {})
    with subprocess.Popen(command, cwd=BACKEND_DIRECTORY, env=environment) as process:
        try:
            yield process
        finally:
            process.terminate()


def run_module(module, *arguments, settings, stdin=""):
    return subprocess.run(
        [sys.executable, "-m", module, *arguments],
        cwd=BACKEND_DIRECTORY,
        env=build_environment(settings),
        input=stdin,
        capture_output=True,
        text=True,
        timeout=60,
    )
