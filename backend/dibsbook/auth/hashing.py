from unicodedata import normalize

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext


class SecretHasher:
    """Hashes codes and passwords, one at a time, so that a burst of sign-ins cannot stall sync.

    Secrets are NFKC-normalized, because keyboards differ in how they compose an accented letter.
    """

    def __init__(self, bcrypt_rounds: int) -> None:
        # Plain bcrypt ignores everything after byte 72.
        self._context = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=bcrypt_rounds)
        self._thread_limiter = CapacityLimiter(1)

    async def hash_secret(self, secret: str) -> str:
        return await to_thread.run_sync(
            self._context.hash, normalize("NFKC", secret), limiter=self._thread_limiter
        )

    async def verify_secret(self, secret: str, secret_hash: str | None) -> bool:
        """A `secret_hash` of None fails as slowly as a mismatch, hiding which accounts exist."""
        return await to_thread.run_sync(
            self._context.verify,
            normalize("NFKC", secret),
            secret_hash,
            limiter=self._thread_limiter,
        )
