import asyncio
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo_records import build_demo_changes
from dev.demo_timers import restart_demo_timers
from dibsbook.account.models import Seller
from dibsbook.auth.hashing import SecretHasher
from dibsbook.clock import get_utc_now
from dibsbook.config import ApiSettings
from dibsbook.database import create_database_engine
from dibsbook.sync.service import push_changes

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "dibsbook-demo"


def seed_demo_seller(settings: ApiSettings) -> bool:
    """Add the demo seller to a database without sellers. Return whether the demo seller exists."""
    engine = create_database_engine(settings)
    with Session(engine) as session, session.begin():
        seller = session.scalar(select(Seller).where(Seller.email == DEMO_EMAIL).with_for_update())
        if seller:
            restart_demo_timers(session, seller, get_utc_now())
        elif session.scalar(select(Seller.id).limit(1)) is None:
            seller = _create_demo_seller(session, SecretHasher(settings.bcrypt_rounds))
    engine.dispose()
    return seller is not None


def _create_demo_seller(session: Session, hasher: SecretHasher) -> Seller:
    password_hash = asyncio.run(hasher.hash_secret(DEMO_PASSWORD))
    seller = Seller(id=str(uuid4()), email=DEMO_EMAIL, password_hash=password_hash)
    session.add(seller)
    session.flush()
    push_changes(
        session.connection(), seller.id, seller.sequence, build_demo_changes(get_utc_now())
    )
    return seller
