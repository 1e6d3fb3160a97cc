import asyncio
from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo_records import build_demo_changes
from dev.demo_timers import restart_demo_timers
from dibsbook.account.models import Seller
from dibsbook.auth.hashing import SecretHasher
from dibsbook.clock import format_timestamp
from dibsbook.config import ApiSettings
from dibsbook.database import create_database_engine
from dibsbook.sync.merge import RecordSet, merge_changes
from dibsbook.sync.writes import ChangeWriter

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "dibsbook-demo"


def seed_demo_seller(settings: ApiSettings, now: datetime) -> bool:
    """Add the demo seller to a database without sellers. Return whether the demo seller exists."""
    engine = create_database_engine(settings)
    with Session(engine) as session, session.begin():
        seller = session.scalar(select(Seller).where(Seller.email == DEMO_EMAIL).with_for_update())
        if seller:
            restart_demo_timers(session, seller, now)
        elif session.scalar(select(Seller.id).limit(1)) is None:
            seller = _create_demo_seller(session, SecretHasher(settings.bcrypt_rounds), now)
    engine.dispose()
    return seller is not None


def _create_demo_seller(session: Session, hasher: SecretHasher, now: datetime) -> Seller:
    seller = Seller(
        id=str(uuid4()),
        email=DEMO_EMAIL,
        password_hash=asyncio.run(hasher.hash_secret(DEMO_PASSWORD)),
        currency="USD",
        phone_region="US",
        field_updated_at=dict.fromkeys(["currency", "phoneRegion"], format_timestamp(now)),
    )
    session.add(seller)
    session.flush()

    stored = RecordSet()
    writer = ChangeWriter()
    merged = merge_changes(stored, build_demo_changes(now))
    writer.add_changes(seller.id, seller.sequence, stored, merged)
    writer.write_changes(session.connection())
    return seller
