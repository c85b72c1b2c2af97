"""The SQL that merges staged DATANORM entries, which may come in any order, into the articles."""

from sqlalchemy import text

# A price list names no supplier, so its article numbers have to.
FIND_SUPPLIER_OF_PRICES = text("""
    SELECT supplier.name
    FROM (SELECT article_number FROM staged_prices LIMIT 1000) AS price
    JOIN suppliers AS supplier ON supplier.company_id = :company_id
    JOIN supplier_articles AS article
        ON article.supplier_id = supplier.id AND article.article_number = price.article_number
    WHERE NOT EXISTS (SELECT FROM staged_articles)
    GROUP BY supplier.name ORDER BY count(*) DESC LIMIT 1
""")

RENUMBER_ARTICLES = text("""
    UPDATE supplier_articles AS article
    SET article_number = change.new_article_number,
        search_text = lower(change.new_article_number) || ' ' || article.search_text
    FROM (SELECT DISTINCT ON (new_article_number) * FROM staged_renumberings) AS change
    WHERE article.supplier_id = :supplier_id AND article.article_number = change.article_number
        AND NOT EXISTS (
            SELECT FROM supplier_articles
            WHERE supplier_id = :supplier_id AND article_number = change.new_article_number
        )
    RETURNING 1
""")

# One row per article that the file mentions, with its resulting values and what happens to it.
CREATE_MERGED_ARTICLES = text("""
    CREATE TEMPORARY TABLE merged_articles ON COMMIT DROP AS
    WITH article AS (
        SELECT DISTINCT ON (article_number) * FROM staged_articles
        ORDER BY article_number, position DESC
    ), price AS (
        SELECT DISTINCT ON (article_number) * FROM staged_prices
        ORDER BY article_number, is_price_block DESC, list_price IS NULL DESC, position DESC
    ), long_text AS (
        SELECT text_key, is_own_text,
            btrim(left(string_agg(text, E'\\n' ORDER BY text_line_number), :max_text_length),
                E'\\n') AS text
        FROM (
            SELECT DISTINCT ON (text_key, is_own_text, text_line_number) * FROM staged_texts
        ) AS line
        GROUP BY text_key, is_own_text
    ), existing AS NOT MATERIALIZED (
        SELECT * FROM supplier_articles WHERE supplier_id = :supplier_id
    ), mentioned AS (
        SELECT article_number FROM article
        UNION SELECT article_number FROM price
        UNION SELECT article_number FROM existing JOIN long_text USING (text_key)
        UNION SELECT article_number FROM existing
            JOIN long_text ON is_own_text AND long_text.text_key = article_number
    )
    SELECT mentioned.article_number, merged.*,
        coalesce(article.line_number, price.line_number) AS line_number,
        CASE
            WHEN article.is_deleted AND existing.name IS NULL THEN 'unchanged'
            WHEN article.is_deleted THEN 'deleted'
            WHEN merged.name IS NULL THEN 'unknown'
            WHEN existing.name IS NULL THEN 'created'
            WHEN (merged.name, merged.unit_label, merged.text_key, merged.description,
                    merged.price_quantity, merged.list_price, merged.net_price)
                IS DISTINCT FROM (existing.name, existing.unit_label, existing.text_key,
                    existing.description, existing.price_quantity, existing.list_price,
                    existing.net_price) THEN 'updated'
            ELSE 'unchanged'
        END AS outcome
    FROM mentioned
    LEFT JOIN article USING (article_number)
    LEFT JOIN price USING (article_number)
    LEFT JOIN existing USING (article_number)
    LEFT JOIN long_text AS own_text
        ON own_text.is_own_text AND own_text.text_key = mentioned.article_number
    LEFT JOIN long_text AS shared_text ON NOT shared_text.is_own_text
        AND shared_text.text_key = coalesce(article.text_key, existing.text_key)
    CROSS JOIN LATERAL (
        SELECT coalesce(article.name, existing.name) AS name,
            coalesce(article.search_text, existing.search_text) AS search_text,
            coalesce(article.unit_label, existing.unit_label, '') AS unit_label,
            coalesce(article.text_key, existing.text_key) AS text_key,
            coalesce(nullif(concat_ws(E'\\n', shared_text.text, own_text.text), ''),
                existing.description, '') AS description,
            coalesce(price.price_quantity, article.price_quantity, existing.price_quantity, 1)
                AS price_quantity,
            CASE WHEN price.position IS NULL THEN existing.list_price ELSE price.list_price END
                AS list_price,
            CASE
                WHEN price.position IS NULL THEN existing.net_price
                -- An agreed net price stays valid while the list price does not change.
                WHEN price.net_price IS NULL AND price.list_price = existing.list_price
                    THEN existing.net_price
                ELSE round(price.net_price, 2)
            END AS net_price
    ) AS merged
""")

COUNT_PRICE_BLOCKS = text("SELECT count(*) FROM staged_prices WHERE is_price_block")

COUNT_OUTCOMES = text("SELECT outcome, count(*) FROM merged_articles GROUP BY outcome")

SELECT_UNKNOWN_ARTICLES = text("""
    SELECT line_number, article_number FROM merged_articles
    WHERE outcome = 'unknown' ORDER BY line_number LIMIT :row_limit
""")

DELETE_ARTICLES = text("""
    DELETE FROM supplier_articles
    WHERE supplier_id = :supplier_id
        AND article_number IN (SELECT article_number FROM merged_articles WHERE outcome = 'deleted')
""")

UPSERT_ARTICLES = text("""
    INSERT INTO supplier_articles (supplier_id, article_number, name, search_text, unit_label,
        text_key, description, price_quantity, list_price, net_price)
    SELECT :supplier_id, article_number, name, search_text, unit_label,
        text_key, description, price_quantity, list_price, net_price
    FROM merged_articles WHERE outcome IN ('created', 'updated')
    ON CONFLICT (supplier_id, article_number) DO UPDATE
    SET name = excluded.name, search_text = excluded.search_text, unit_label = excluded.unit_label,
        text_key = excluded.text_key, description = excluded.description,
        price_quantity = excluded.price_quantity, list_price = excluded.list_price,
        net_price = excluded.net_price
""")

# A GIN index takes many rows much faster in one batch, but searches slowly until it is flushed.
CONFIGURE_BULK_MERGE = text("""
    SELECT set_config('work_mem', '64MB', true), set_config('gin_pending_list_limit', '64MB', true)
""")
FLUSH_SEARCH_INDEX = text("SELECT gin_clean_pending_list('ix_supplier_articles_search_text')")
