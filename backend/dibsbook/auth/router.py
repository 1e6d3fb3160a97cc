from fastapi import APIRouter, status

from dibsbook import errors
from dibsbook.auth.dependencies import AuthServiceDep, ClaimsDep, ClientIpDep
from dibsbook.auth.schemas import (
    CodeCredentials,
    CodeRequest,
    PasswordCredentials,
    RefreshRequest,
    TokenPair,
)
from dibsbook.errors import BODY_ERRORS, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(*BODY_ERRORS, errors.RateLimitedError, errors.MailUnavailableError),
)
async def request_code(body: CodeRequest, client_ip: ClientIpDep, service: AuthServiceDep) -> None:
    """Mail a six-digit sign-in code, whether or not the address has an account."""
    await service.send_code(body.email, body.language, client_ip)


@router.post(
    "/verify",
    responses=describe_errors(
        *BODY_ERRORS, errors.InvalidCredentialsError, errors.RateLimitedError
    ),
)
async def verify_credentials(
    body: CodeCredentials | PasswordCredentials, client_ip: ClientIpDep, service: AuthServiceDep
) -> TokenPair:
    """Sign in with a code or a password. The first verified code creates the seller."""
    return await service.sign_in(body, client_ip)


@router.post(
    "/refresh",
    responses=describe_errors(*BODY_ERRORS, errors.InvalidTokenError, errors.AccountDeletedError),
)
async def refresh_tokens(body: RefreshRequest, service: AuthServiceDep) -> TokenPair:
    """Exchange a refresh token for a new pair. It stays valid until its successor is used."""
    return await service.refresh_tokens(body.refresh_token)


@router.post(
    "/sign-out",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(errors.InvalidTokenError),
)
async def sign_out(claims: ClaimsDep, service: AuthServiceDep) -> None:
    """Revoke the tokens of the calling device."""
    await service.sign_out(claims)
