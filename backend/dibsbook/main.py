"""The production entry: `uvicorn dibsbook.main:app`."""

import gc
import logging

from dibsbook.config import ProductionSettings
from dibsbook.production import create_production_app

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")

app = create_production_app(ProductionSettings())

# Otherwise each full collection during a large push rescans every imported module.
gc.freeze()
