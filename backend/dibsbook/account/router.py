from fastapi import APIRouter, BackgroundTasks, Response, UploadFile, status

from dibsbook import errors
from dibsbook.account.dependencies import AccountServiceDep
from dibsbook.account.schemas import PasswordRequest, QrImageResponse
from dibsbook.auth.dependencies import ClaimsDep
from dibsbook.errors import BODY_ERRORS, describe_errors

router = APIRouter(
    prefix="/account", tags=["account"], responses=describe_errors(errors.InvalidTokenError)
)

PNG_CONTENT = {"image/png": {"schema": {"type": "string", "format": "binary"}}}


@router.put(
    "/password",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(*BODY_ERRORS, errors.InvalidCodeError),
)
async def set_password(
    body: PasswordRequest, claims: ClaimsDep, service: AccountServiceDep
) -> None:
    """Set the password with a fresh sign-in code, and sign out the other devices."""
    await service.set_password(claims, body.code, body.password)


@router.put("/qr-image", responses=describe_errors(*BODY_ERRORS, errors.InvalidImageError))
async def upload_qr_image(
    file: UploadFile, claims: ClaimsDep, service: AccountServiceDep
) -> QrImageResponse:
    """Replace the payment QR image with a PNG, JPEG or WebP file of at most 2 MB."""
    return QrImageResponse(qr_image_hash=await service.save_qr_image(claims, await file.read()))


@router.get(
    "/qr-image",
    response_class=Response,
    responses={200: {"content": PNG_CONTENT}, **describe_errors(errors.NotFoundError)},
)
async def download_qr_image(claims: ClaimsDep, service: AccountServiceDep) -> Response:
    """Return the payment QR image."""
    png = await service.load_qr_image(claims)
    return Response(png, media_type="image/png", headers={"Cache-Control": "no-store"})


@router.delete("/qr-image", status_code=status.HTTP_204_NO_CONTENT)
async def delete_qr_image(claims: ClaimsDep, service: AccountServiceDep) -> None:
    """Remove the payment QR image. Succeeds when there is none, so that a retry is safe."""
    await service.delete_qr_image(claims)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    claims: ClaimsDep, service: AccountServiceDep, background_tasks: BackgroundTasks
) -> None:
    """Revoke all tokens, release the address and queue the erasure of the seller's data."""
    await service.delete_account(claims)
    background_tasks.add_task(service.queue_erasure, claims.seller_id)
