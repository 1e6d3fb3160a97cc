from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dibsbook.auth.service import AuthService
from dibsbook.auth.tokens import Claims
from dibsbook.dependencies import ResourcesDep
from dibsbook.errors import InvalidTokenError

bearer_scheme = HTTPBearer(auto_error=False)


async def get_claims(
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    resources: ResourcesDep,
) -> Claims:
    """Check the token's signature and expiry.

    Revocation is checked by `authenticate_seller`, inside the transaction that uses the claims.
    """
    if bearer is None:
        raise InvalidTokenError
    return resources.token_codec.decode_token(bearer.credentials, "access")


async def get_client_ip(request: Request) -> str:
    """Uvicorn has already applied X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS."""
    return request.client.host if request.client else "unknown"


async def get_auth_service(resources: ResourcesDep) -> AuthService:
    return AuthService(resources)


ClaimsDep = Annotated[Claims, Depends(get_claims)]
ClientIpDep = Annotated[str, Depends(get_client_ip)]
AuthServiceDep = Annotated[AuthService, Depends(get_auth_service)]
