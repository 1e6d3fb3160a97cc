from typing import Annotated

from fastapi import Depends

from dibsbook.account.service import AccountService
from dibsbook.dependencies import ResourcesDep


async def get_account_service(resources: ResourcesDep) -> AccountService:
    return AccountService(resources)


AccountServiceDep = Annotated[AccountService, Depends(get_account_service)]
