INSERT INTO settings DEFAULT VALUES;
--> statement-breakpoint
INSERT INTO sync_state DEFAULT VALUES;
--> statement-breakpoint
INSERT INTO qr_image DEFAULT VALUES;
--> statement-breakpoint
INSERT INTO preferences DEFAULT VALUES;
--> statement-breakpoint
-- The search index. A period is two weeks: reserved_at_seconds / 1209600.
CREATE TABLE order_search_terms (
  period integer NOT NULL,
  term text NOT NULL,
  reserved_at_seconds integer NOT NULL,
  order_row_id integer NOT NULL,
  PRIMARY KEY (period, term, order_row_id)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TRIGGER orders_after_insert AFTER INSERT ON orders BEGIN
  INSERT INTO session_totals (session_id, status, order_count, total_minor)
    VALUES (new.session_id, new.status, 1, new.price_minor)
    ON CONFLICT DO UPDATE SET order_count = order_count + 1, total_minor = total_minor + new.price_minor;
  INSERT INTO order_search_terms (period, term, reserved_at_seconds, order_row_id)
    SELECT unixepoch(new.reserved_at) / 1209600, value, unixepoch(new.reserved_at), new.row_id
    FROM json_each(new.search_terms);
END;
--> statement-breakpoint
CREATE TRIGGER orders_after_delete AFTER DELETE ON orders BEGIN
  UPDATE session_totals SET order_count = order_count - 1, total_minor = total_minor - old.price_minor
    WHERE session_id = old.session_id AND status = old.status;
  DELETE FROM order_search_terms
    WHERE term IN (SELECT value FROM json_each(old.search_terms))
      AND period = unixepoch(old.reserved_at) / 1209600 AND order_row_id = old.row_id;
END;
--> statement-breakpoint
CREATE TRIGGER orders_after_total_change AFTER UPDATE ON orders
WHEN old.status <> new.status OR old.price_minor <> new.price_minor BEGIN
  UPDATE session_totals SET order_count = order_count - 1, total_minor = total_minor - old.price_minor
    WHERE session_id = old.session_id AND status = old.status;
  INSERT INTO session_totals (session_id, status, order_count, total_minor)
    VALUES (new.session_id, new.status, 1, new.price_minor)
    ON CONFLICT DO UPDATE SET order_count = order_count + 1, total_minor = total_minor + new.price_minor;
END;
--> statement-breakpoint
CREATE TRIGGER orders_after_search_change AFTER UPDATE ON orders
WHEN old.search_terms <> new.search_terms OR old.reserved_at <> new.reserved_at BEGIN
  DELETE FROM order_search_terms
    WHERE term IN (SELECT value FROM json_each(old.search_terms))
      AND period = unixepoch(old.reserved_at) / 1209600 AND order_row_id = old.row_id;
  INSERT INTO order_search_terms (period, term, reserved_at_seconds, order_row_id)
    SELECT unixepoch(new.reserved_at) / 1209600, value, unixepoch(new.reserved_at), new.row_id
    FROM json_each(new.search_terms);
END;
--> statement-breakpoint
-- A name contains a text when one of its suffixes starts with that text.
CREATE TABLE customer_name_suffixes (
  suffix text NOT NULL,
  customer_id text NOT NULL,
  PRIMARY KEY (suffix, customer_id)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TRIGGER customers_after_insert AFTER INSERT ON customers BEGIN
  INSERT INTO customer_name_suffixes SELECT value, new.id FROM json_each(new.search_suffixes);
END;
--> statement-breakpoint
CREATE TRIGGER customers_after_name_change AFTER UPDATE ON customers
WHEN old.search_key <> new.search_key BEGIN
  DELETE FROM customer_name_suffixes
    WHERE suffix IN (SELECT value FROM json_each(old.search_suffixes)) AND customer_id = old.id;
  INSERT INTO customer_name_suffixes SELECT value, new.id FROM json_each(new.search_suffixes);
END;
