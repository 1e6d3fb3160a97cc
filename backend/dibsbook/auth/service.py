from datetime import timedelta

from dibsbook.auth import codes, sessions
from dibsbook.auth.address_limits import Action, count_attempt, discard_last_attempt
from dibsbook.auth.code_mail import build_code_mail
from dibsbook.auth.models import AuthSession
from dibsbook.auth.schemas import CodeCredentials, PasswordCredentials, TokenPair
from dibsbook.auth.tokens import Claims
from dibsbook.dependencies import Resources
from dibsbook.errors import InvalidCredentialsError, MailUnavailableError


class AuthService:
    """The sign-in flows. Hashing and SMTP run between transactions, never inside one."""

    def __init__(self, resources: Resources) -> None:
        self._resources = resources
        self._settings = resources.settings
        self._database = resources.database
        self._hasher = resources.hasher

    async def send_code(self, email: str, language: str | None, client_ip: str) -> None:
        await self._resources.ip_limiter.count_attempt(
            client_ip, "code", self._settings.code_limit_per_ip_per_hour
        )
        limits = {
            timedelta(hours=1): self._settings.code_limit_per_address_per_hour,
            timedelta(days=1): self._settings.code_limit_per_address_per_day,
        }
        await self._database.run_with_session(count_attempt, email, Action.CODE, limits)

        code = codes.generate_code()
        code_hash = await self._hasher.hash_secret(code)
        try:
            await self._resources.mailer.send_mail(email, build_code_mail(code, language))
        except MailUnavailableError:
            # Retries during an SMTP outage must not lock the seller out afterwards.
            await self._database.run_with_session(discard_last_attempt, email, Action.CODE)
            raise
        await self._database.run_with_session(codes.replace_code, email, code_hash)

    async def sign_in(
        self, credentials: CodeCredentials | PasswordCredentials, client_ip: str
    ) -> TokenPair:
        await self._resources.ip_limiter.count_attempt(
            client_ip, "verify", self._settings.verify_limit_per_ip_per_hour
        )
        if isinstance(credentials, CodeCredentials):
            auth_session = await self._verify_code(credentials.email, credentials.code)
        else:
            auth_session = await self._verify_password(credentials.email, credentials.password)
        return self._resources.token_codec.issue_tokens(
            auth_session.seller_id, auth_session.id, auth_session.generation
        )

    async def refresh_tokens(self, refresh_token: str) -> TokenPair:
        token_codec = self._resources.token_codec
        # A phone must learn that its account was deleted even after its token has expired.
        claims = token_codec.decode_token(refresh_token, "refresh", allow_expired=True)
        await self._database.run_with_session(sessions.renew_auth_session, claims)
        return token_codec.issue_tokens(
            claims.seller_id, claims.auth_session_id, claims.generation + 1
        )

    async def sign_out(self, claims: Claims) -> None:
        await self._database.run_with_session(sessions.revoke_auth_session, claims)
        self._resources.change_feed.publish(claims.seller_id)

    async def _verify_code(self, email: str, code: str) -> AuthSession:
        if not await codes.verify_sign_in_code(self._database, self._hasher, email, code):
            raise InvalidCredentialsError
        return await self._database.run_with_session(sessions.create_auth_session_for_code, email)

    async def _verify_password(self, email: str, password: str) -> AuthSession:
        # The attempt is counted first and discarded on success, so parallel guesses all count.
        limits = {timedelta(minutes=15): self._settings.password_failure_limit_per_address}
        await self._database.run_with_session(count_attempt, email, Action.PASSWORD, limits)

        seller = await self._database.run_with_session(sessions.find_seller, email)
        password_hash = seller.password_hash if seller else None
        if not await self._hasher.verify_secret(password, password_hash) or seller is None:
            raise InvalidCredentialsError

        await self._database.run_with_session(discard_last_attempt, email, Action.PASSWORD)
        return await self._database.run_with_session(
            sessions.create_auth_session_for_password, seller
        )
