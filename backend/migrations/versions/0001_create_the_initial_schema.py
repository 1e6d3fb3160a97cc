"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "attempt_logs",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("action", sa.String(length=16), nullable=False),
        sa.Column("attempt_times", sa.JSON(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.PrimaryKeyConstraint("email", "action", name=op.f("pk_attempt_logs")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_attempt_logs_expires_at"), "attempt_logs", ["expires_at"], unique=False
    )
    op.create_table(
        "deleted_sellers",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_sellers")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "sellers",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("password_hash", sa.String(length=128), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("settings_sequence", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("default_window_min", sa.Integer(), nullable=False),
        sa.Column("message_template", sa.String(length=1000), nullable=True),
        sa.Column("notifications_on", sa.Boolean(), nullable=False),
        sa.Column("phone_region", sa.String(length=2), nullable=True),
        sa.Column("qr_image_hash", sa.String(length=64), nullable=True),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sellers")),
        sa.UniqueConstraint("email", name=op.f("uq_sellers_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("code_hash", sa.String(length=128), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column(
            "seller_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["sellers.id"], name=op.f("fk_auth_sessions_sellers"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_seller_id"), "auth_sessions", ["seller_id"], unique=False
    )
    op.create_table(
        "customers",
        sa.Column(
            "seller_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(length=60), nullable=False),
        sa.Column("phone", sa.String(length=16), nullable=True),
        sa.Column("last_used_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column(
            "merged_into_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=True,
        ),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(["seller_id"], ["sellers.id"], name=op.f("fk_customers_sellers")),
        sa.PrimaryKeyConstraint("seller_id", "id", name=op.f("pk_customers")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_customers_seller_id_sequence"),
        "customers",
        ["seller_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "live_sessions",
        sa.Column(
            "seller_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["sellers.id"], name=op.f("fk_live_sessions_sellers")
        ),
        sa.PrimaryKeyConstraint("seller_id", "id", name=op.f("pk_live_sessions")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_live_sessions_seller_id_sequence"),
        "live_sessions",
        ["seller_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "order_tombstones",
        sa.Column(
            "seller_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["sellers.id"], name=op.f("fk_order_tombstones_sellers")
        ),
        sa.PrimaryKeyConstraint("seller_id", "id", name=op.f("pk_order_tombstones")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_order_tombstones_seller_id_sequence"),
        "order_tombstones",
        ["seller_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column(
            "seller_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "session_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "customer_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("customer_name", sa.String(length=60), nullable=False),
        sa.Column("item_description", sa.String(length=120), nullable=False),
        sa.Column("item_code", sa.String(length=20), nullable=True),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.String(length=16), nullable=False),
        sa.Column("reserved_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("deadline_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("extensions_count", sa.SmallInteger(), nullable=False),
        sa.Column("paid_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("cancelled_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("cancel_reason", sa.String(length=200), nullable=True),
        sa.Column("message_sent_at", mysql.DATETIME(fsp=3), nullable=True),
        sa.Column("updated_at", mysql.DATETIME(fsp=3), nullable=False),
        sa.Column("field_updated_at", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(["seller_id"], ["sellers.id"], name=op.f("fk_orders_sellers")),
        sa.PrimaryKeyConstraint("seller_id", "id", name=op.f("pk_orders")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_orders_seller_id_sequence"), "orders", ["seller_id", "sequence"], unique=False
    )
    op.create_table(
        "qr_images",
        sa.Column(
            "seller_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("png", mysql.MEDIUMBLOB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["sellers.id"], name=op.f("fk_qr_images_sellers"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("seller_id", name=op.f("pk_qr_images")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "order_events",
        sa.Column(
            "seller_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column(
            "id", mysql.CHAR(charset="ascii", collation="ascii_bin", length=36), nullable=False
        ),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "order_id",
            mysql.CHAR(charset="ascii", collation="ascii_bin", length=36),
            nullable=False,
        ),
        sa.Column("type", sa.String(length=16), nullable=False),
        sa.Column("minutes", sa.SmallInteger(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=3), nullable=False),
        sa.ForeignKeyConstraint(
            ["seller_id", "order_id"],
            ["orders.seller_id", "orders.id"],
            name=op.f("fk_order_events_orders"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("seller_id", "id", name=op.f("pk_order_events")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_order_events_seller_id_sequence"),
        "order_events",
        ["seller_id", "sequence"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("order_events")
    op.drop_table("qr_images")
    op.drop_table("orders")
    op.drop_table("order_tombstones")
    op.drop_table("live_sessions")
    op.drop_table("customers")
    op.drop_table("auth_sessions")
    op.drop_table("sign_in_codes")
    op.drop_table("sellers")
    op.drop_table("deleted_sellers")
    op.drop_table("attempt_logs")
