from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from dibsbook import health
from dibsbook.account.router import router as account_router
from dibsbook.auth.router import router as auth_router
from dibsbook.sync.router import router as sync_router


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes alone, which is all that the OpenAPI document depends on."""
    api = FastAPI(
        title="Dibsbook API",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        redirect_slashes=False,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in (sync_router, auth_router, account_router, health.router):
        api.include_router(router)
    return api
