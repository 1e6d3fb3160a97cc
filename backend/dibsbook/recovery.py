"""Exports the list of accounts, and applies such a list to a database restored from a backup."""

import sys
from argparse import ArgumentParser

from pydantic import BaseModel
from sqlalchemy import Engine, delete, select, update
from sqlalchemy.orm import Session

from dibsbook.account.models import DeletedSeller, Seller
from dibsbook.account.tasks import erase_deleted_sellers
from dibsbook.auth.models import AuthSession, SignInCode
from dibsbook.config import DatabaseSettings
from dibsbook.database import create_database_engine


class AccountList(BaseModel):
    emails_by_seller_id: dict[str, str] = {}
    deleted_seller_ids: set[str] = set()


def export_accounts(engine: Engine) -> AccountList:
    with engine.begin() as connection:
        sellers = connection.execute(select(Seller.id, Seller.email))
        return AccountList(
            emails_by_seller_id={seller_id: email for seller_id, email in sellers if email},
            deleted_seller_ids=set(connection.scalars(select(DeletedSeller.id))),
        )


def apply_accounts(engine: Engine, accounts: AccountList) -> None:
    restored = export_accounts(engine)
    with Session(engine) as session, session.begin():
        # The backup can hold sessions, codes and passwords that were revoked after it was taken.
        session.execute(delete(AuthSession))
        session.execute(delete(SignInCode))
        session.execute(update(Seller).values(password_hash=None))
        session.add_all(
            DeletedSeller(id=seller_id)
            for seller_id in accounts.deleted_seller_ids - restored.deleted_seller_ids
        )
    erase_deleted_sellers(engine)

    # A phone keeps its data by seller id, so a seller newer than the backup needs the same id.
    known_ids = {
        *restored.emails_by_seller_id,
        *restored.deleted_seller_ids,
        *accounts.deleted_seller_ids,
    }
    with Session(engine) as session, session.begin():
        session.add_all(
            Seller(id=seller_id, email=email)
            for seller_id, email in accounts.emails_by_seller_id.items()
            if seller_id not in known_ids
        )


def main() -> None:
    parser = ArgumentParser(prog="python -m dibsbook.recovery", description=__doc__)
    parser.add_argument(
        "command", choices=["export", "apply"], help="export writes to stdout, apply reads stdin"
    )
    command = parser.parse_args().command
    engine = create_database_engine(DatabaseSettings())
    if command == "export":
        print(export_accounts(engine).model_dump_json())
    else:
        apply_accounts(engine, AccountList.model_validate_json(sys.stdin.read()))


if __name__ == "__main__":
    main()
