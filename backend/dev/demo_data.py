"""The content of the demo seller's notebook. Phone numbers are in the fictional 555-01xx range."""

from typing import NamedTuple

from dibsbook.sync.records import OrderStatus


class DemoClaim(NamedTuple):
    item_code: str
    item_description: str
    price_minor: int
    customer_name: str
    status: OrderStatus
    minutes_after_start: float


class DemoSession(NamedTuple):
    days_ago: int
    order_count: int
    late_order_count: int = 0
    title: str | None = None


PHONES_BY_CUSTOMER_NAME = {
    "Ana": "+12025550101",
    "@lu.thrifts": None,
    "Marisol 🌸": "+12025550102",
    "Dani": None,
    "Bea": "+12025550103",
    "Mateo": "+12025550104",
    "Inés": None,
    "Mara": None,
    "Camila": "+12025550105",
    "@vale.vintage": None,
    "Sofi": "+12025550106",
    "Joana": "+12025550107",
    "Renata": None,
    "Nico": "+12025550108",
    "@closet.de.pau": None,
    "Thiago": "+12025550109",
}

MESSAGED_CUSTOMER_NAMES = {"Ana", "Camila", "Sofi", "@vale.vintage"}
NEVER_PAID_CUSTOMER_NAME = "Mara"

LIVE_ELAPSED_MINUTES = 53
LIVE_CLAIMS = [
    DemoClaim("A1", "Corduroy blazer", 2400, "Camila", "paid", 1),
    DemoClaim("A2", "Striped tee", 650, "Sofi", "paid", 3),
    DemoClaim("A3", "High-waist jeans, size 28", 2000, "Joana", "paid", 4),
    DemoClaim("A4", "Faux fur vest", 1600, "Mara", "cancelled", 6),
    DemoClaim("A5", "Floral midi dress", 1800, "Marisol 🌸", "paid", 8),
    DemoClaim("A6", "Canvas tote", 700, "Bea", "paid", 9),
    DemoClaim("A7", "Suede loafers", 2600, "Renata", "paid", 11),
    DemoClaim("A8", "Beaded clutch", 1100, "Mara", "cancelled", 13),
    DemoClaim("A9", "Pleated skirt", 900, "Inés", "paid", 15),
    DemoClaim("A10", "Cable-knit sweater", 1700, "Camila", "paid", 16),
    DemoClaim("A11", "Denim jacket", 1900, "Mateo", "paid", 18),
    DemoClaim("A12", "Red jacket", 1500, "Ana", "pending", 20),
    DemoClaim("A12", "Red jacket", 1500, "Bea", "waitlisted", 20.5),
    DemoClaim("A13", "Wool beret", 800, "Joana", "paid", 22),
    DemoClaim("A14", "Leather boots", 3000, "Mateo", "paid", 24),
    DemoClaim("A15", "Linen shirt, size M", 850, "@lu.thrifts", "pending", 27),
    DemoClaim("A17", "Silk scarf", 500, "Ana", "pending", 36),
    DemoClaim("A18", "Vintage denim overalls with patches", 2200, "Marisol 🌸", "pending", 44),
    DemoClaim("A19", "Knit cardigan", 1200, "Dani", "pending", 48),
    DemoClaim("A20", "Plaid trousers", 1400, "@lu.thrifts", "pending", 49),
    DemoClaim("A21", "Satin blouse", 1050, "Camila", "pending", 50),
    DemoClaim("A22", "Woven belt", 700, "Sofi", "pending", 51),
    DemoClaim("A23", "Velvet wrap dress", 1800, "@vale.vintage", "pending", 51.5),
    DemoClaim("A24", "Trench coat", 1900, "@lu.thrifts", "pending", 52.5),
]

PAST_SESSIONS = [
    DemoSession(days_ago=17, order_count=63),
    DemoSession(days_ago=10, order_count=56),
    DemoSession(days_ago=6, order_count=19, title="Closet clear-out"),
    DemoSession(days_ago=3, order_count=41, late_order_count=2),
]
PAST_ITEM_STYLES = ["Black", "Cream", "Floral", "Green", "Linen", "Navy", "Striped", "Vintage"]
PAST_ITEM_TYPES = ["blazer", "blouse", "cardigan", "coat", "dress", "scarf", "shirt", "skirt"]
PAST_PRICES_MINOR = [500, 650, 800, 1000, 1200, 1350, 1500, 1800, 2200, 2800]
