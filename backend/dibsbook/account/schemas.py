from pydantic import Field

from dibsbook.auth.schemas import MAX_PASSWORD_LENGTH, Code
from dibsbook.schemas import Schema


class PasswordRequest(Schema):
    code: Code
    password: str = Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)


class QrImageResponse(Schema):
    qr_image_hash: str = Field(description="Hexadecimal SHA-256 of the stored PNG.")
