import sys
from contextlib import contextmanager
from threading import Thread

import uvicorn

from dibsbook.config import ProductionSettings
from dibsbook.production import create_production_app
from tests.support.client import Api
from tests.support.processes import (
    find_free_port,
    start_process,
    wait_until,
    wait_until_listening,
)


@contextmanager
def serve_in_thread(app, **uvicorn_options):
    """Serve `app` with Uvicorn in this process, and yield its port."""
    config = uvicorn.Config(app, port=0, log_config=None, timeout_keep_alive=60, **uvicorn_options)
    server = uvicorn.Server(config)
    thread = Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    try:
        yield server.servers[0].sockets[0].getsockname()[1]
    finally:
        server.should_exit = True
        thread.join()


@contextmanager
def serve_api(settings, mailbox, **uvicorn_options):
    """Serve the production app in this process, and yield a client for it."""
    app = create_production_app(ProductionSettings(**settings))
    with serve_in_thread(app, **uvicorn_options) as port, Api(port, mailbox) as api:
        yield api


@contextmanager
def serve_in_process(settings):
    """Start the production entry as its own process, and yield the process and its port."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "dibsbook.main:app", f"--port={port}"]
    with start_process(command, settings) as process:
        wait_until_listening(process, port)
        yield process, port


@contextmanager
def start_redis(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with start_process(command) as process:
        wait_until_listening(process, port)
        yield
