from sqlalchemy import Engine, delete, select
from sqlalchemy.dialects.mysql import limit
from sqlalchemy.orm import Session

from dibsbook.account.models import DeletedSeller, Seller
from dibsbook.account.repository import remove_credentials
from dibsbook.sync.models import Customer, LiveSession, Order, OrderTombstone, SyncedModel

# Each batch is its own transaction, so a large account holds no lock for long.
ERASURE_BATCH_SIZE = 5000


def erase_seller(engine: Engine, seller_id: str) -> None:
    """Erase the rows of a deleted account. Safe to repeat, and a no-op for any other account."""
    with Session(engine) as session, session.begin():
        seller = session.get(Seller, seller_id, with_for_update=True)
        if seller is None or session.get(DeletedSeller, seller_id) is None:
            return
        # A restored backup can bring back the credentials of a deleted account.
        remove_credentials(session, seller)

    # Events cascade from their order, and the QR image from the seller.
    for model in (Order, OrderTombstone, Customer, LiveSession):
        while _delete_batch(engine, model, seller_id) == ERASURE_BATCH_SIZE:
            pass
    with engine.begin() as connection:
        connection.execute(delete(Seller).where(Seller.id == seller_id))


def erase_deleted_sellers(engine: Engine) -> None:
    """Finish each erasure that was never queued or was interrupted."""
    with engine.begin() as connection:
        statement = select(Seller.id).join(DeletedSeller, DeletedSeller.id == Seller.id)
        seller_ids = connection.scalars(statement).all()
    for seller_id in seller_ids:
        erase_seller(engine, seller_id)


def _delete_batch(engine: Engine, model: type[SyncedModel], seller_id: str) -> int:
    statement = delete(model).where(model.seller_id == seller_id).ext(limit(ERASURE_BATCH_SIZE))
    with engine.begin() as connection:
        return connection.execute(statement).rowcount
