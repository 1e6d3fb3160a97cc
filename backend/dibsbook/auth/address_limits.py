"""Per-address rate limits. They are counted in MySQL, so they hold while Redis is down."""

from collections.abc import Mapping
from datetime import timedelta
from enum import StrEnum, auto

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from dibsbook.auth.models import AttemptLog
from dibsbook.clock import get_utc_now
from dibsbook.errors import RateLimitedError


class Action(StrEnum):
    CODE = auto()
    PASSWORD = auto()


def count_attempt(
    session: Session, email: str, action: Action, limits_by_window: Mapping[timedelta, int]
) -> None:
    """Record an attempt, or raise RateLimitedError if a moving window is full."""
    # The upsert locks the row, new or not, so parallel attempts are counted one after another.
    session.execute(
        insert(AttemptLog)
        .values(email=email, action=action, attempt_times=[], expires_at=get_utc_now())
        .on_duplicate_key_update(action=action)
    )
    log = session.get_one(AttemptLog, (email, action))
    now = get_utc_now()

    retry_times = [
        log.attempt_times[-limit] + window.total_seconds()
        for window, limit in limits_by_window.items()
        if len(log.attempt_times) >= limit
    ]
    retry_after_seconds = max(retry_times, default=0) - now.timestamp()
    if retry_after_seconds > 0:
        raise RateLimitedError(retry_after_seconds)

    largest_limit = max(limits_by_window.values())
    log.attempt_times = [*log.attempt_times, int(now.timestamp())][-largest_limit:]
    log.expires_at = now + max(limits_by_window)


def discard_last_attempt(session: Session, email: str, action: Action) -> None:
    if log := session.get(AttemptLog, (email, action), with_for_update=True):
        log.attempt_times = log.attempt_times[:-1]
