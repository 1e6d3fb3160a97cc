"""The development entry: prepares the database, seeds the demo seller and serves the API."""

import logging
import sys
from argparse import ArgumentParser

import uvicorn
from pydantic import ValidationError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import DevSettings, create_dev_app
from dev.database import create_database, migrate_database
from dev.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_seller
from dibsbook.clock import get_utc_now


def load_settings() -> DevSettings:
    try:
        return DevSettings()
    except ValidationError as error:
        violation = error.errors()[0]
        sys.exit(f"{str(violation['loc'][0]).upper()} is invalid: {violation['msg']}")


def prepare_database(database_url: str) -> None:
    try:
        create_database(database_url)
        migrate_database(database_url)
    except DBAPIError as error:
        sys.exit(
            f"Cannot use MySQL at {make_url(database_url)}: start it, or set DATABASE_URL to "
            f"mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE. {error.orig}"
        )


def main() -> None:
    parser = ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    settings = load_settings()
    prepare_database(str(settings.database_url))
    if seed_demo_seller(settings, get_utc_now()):
        print(f"Demo login: {DEMO_EMAIL}, password {DEMO_PASSWORD}", flush=True)

    logging.basicConfig(level=logging.INFO, format="%(message)s")
    uvicorn.run(
        create_dev_app(settings), host=arguments.host, port=arguments.port, access_log=False
    )


if __name__ == "__main__":
    main()
