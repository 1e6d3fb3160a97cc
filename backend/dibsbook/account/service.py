from hashlib import sha256

from anyio import to_thread

from dibsbook.account import repository
from dibsbook.account.qr_image import convert_to_png
from dibsbook.auth.codes import verify_sign_in_code
from dibsbook.auth.sessions import authenticate_seller
from dibsbook.auth.tokens import Claims
from dibsbook.dependencies import Resources
from dibsbook.errors import InvalidCodeError, NotFoundError


class AccountService:
    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._database = resources.database
        self._change_feed = resources.change_feed

    async def set_password(self, claims: Claims, code: str, password: str) -> None:
        hasher = self._resources.hasher
        email = (await self._database.run_with_session(repository.lock_seller, claims)).email
        if email is None or not await verify_sign_in_code(self._database, hasher, email, code):
            raise InvalidCodeError
        password_hash = await hasher.hash_secret(password)
        await self._database.run_with_session(repository.save_password_hash, claims, password_hash)
        self._change_feed.publish(claims.seller_id)

    async def load_qr_image(self, claims: Claims) -> bytes:
        png = await self._database.run_with_session(repository.load_qr_image, claims)
        if png is None:
            raise NotFoundError("The seller has no QR image.")
        return png

    async def save_qr_image(self, claims: Claims, content: bytes) -> str:
        """Store `content` as a PNG and return the hash of that PNG."""
        # Checked first so that a revoked token costs no decoding time.
        await self._database.run_with_connection(authenticate_seller, claims)
        png = await to_thread.run_sync(
            convert_to_png, content, limiter=self._resources.image_thread_limiter
        )
        png_hash = sha256(png).hexdigest()
        await self._database.run_with_session(repository.save_qr_image, claims, png, png_hash)
        self._change_feed.publish(claims.seller_id)
        return png_hash

    async def delete_qr_image(self, claims: Claims) -> None:
        await self._database.run_with_session(repository.delete_qr_image, claims)
        self._change_feed.publish(claims.seller_id)

    async def delete_account(self, claims: Claims) -> None:
        await self._database.run_with_session(repository.mark_seller_deleted, claims)
        self._change_feed.publish(claims.seller_id)

    def queue_erasure(self, seller_id: str) -> None:
        self._resources.queue_erasure(seller_id)
