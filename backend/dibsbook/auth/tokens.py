from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

import jwt

from dibsbook.auth.schemas import TokenPair
from dibsbook.clock import get_utc_now
from dibsbook.errors import InvalidTokenError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"

# The role is the JWT audience, so neither token is accepted in place of the other.
TokenRole = Literal["access", "refresh"]


@dataclass(frozen=True)
class Claims:
    seller_id: str
    auth_session_id: str
    generation: int
    expiry_time: int

    @property
    def seconds_until_expiry(self) -> float:
        return self.expiry_time - get_utc_now().timestamp()


class TokenCodec:
    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, ALGORITHM)

    def issue_tokens(self, seller_id: str, auth_session_id: str, generation: int) -> TokenPair:
        now = get_utc_now()
        payload = {"sub": seller_id, "sid": auth_session_id, "gen": generation}

        def encode_token(role: TokenRole, lifetime: timedelta) -> str:
            role_payload = {**payload, "aud": role, "exp": now + lifetime}
            return jwt.encode(role_payload, self._key, ALGORITHM)

        return TokenPair(
            access_token=encode_token("access", ACCESS_TOKEN_LIFETIME),
            refresh_token=encode_token("refresh", REFRESH_TOKEN_LIFETIME),
        )

    def decode_token(self, token: str, role: TokenRole, *, allow_expired: bool = False) -> Claims:
        try:
            payload = jwt.decode(
                token,
                self._key,
                [ALGORITHM],
                audience=role,
                options={"verify_exp": not allow_expired, "require": ["sub", "sid", "gen", "exp"]},
            )
        except jwt.InvalidTokenError as error:
            raise InvalidTokenError from error
        return Claims(payload["sub"], payload["sid"], payload["gen"], payload["exp"])
