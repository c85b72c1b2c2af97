"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("latest_revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("website", sa.Text(), nullable=False),
        sa.Column("legal_notice", sa.Text(), nullable=False),
        sa.Column("logo_ref", sa.Uuid(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("de", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("tax_number", sa.Text(), nullable=False),
        sa.Column("vat_id", sa.Text(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("is_small_business", sa.Boolean(), nullable=False),
        sa.Column("bank_name", sa.Text(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=False),
        sa.Column("bic", sa.Text(), nullable=False),
        sa.Column("hourly_rate", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("material_markup_pct", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("payment_term_days", sa.Integer(), nullable=False),
        sa.Column("quote_validity_days", sa.Integer(), nullable=False),
        sa.Column("quote_opening_text", sa.Text(), nullable=False),
        sa.Column("quote_closing_text", sa.Text(), nullable=False),
        sa.Column("invoice_opening_text", sa.Text(), nullable=False),
        sa.Column("invoice_closing_text", sa.Text(), nullable=False),
        sa.Column("quote_prefix", sa.Text(), nullable=False),
        sa.Column("invoice_prefix", sa.Text(), nullable=False),
        sa.Column("numbering_year", sa.Integer(), nullable=False),
        sa.Column("next_quote_no", sa.Integer(), nullable=False),
        sa.Column("next_invoice_no", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_companies_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "discarded_objects",
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("object_key", name=op.f("pk_discarded_objects")),
    )
    op.create_table(
        "catalog_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "service", "material", "machine", name="itemkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("trade", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "m", "m2", "m3", "pc", "h", "kg", "l", name="unit", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=5), nullable=False),
        sa.Column("formula", sa.Text(), nullable=False),
        sa.Column("deduction_threshold", sa.Numeric(precision=14, scale=3), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_catalog_items_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_items")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_catalog_items_company_id_id")),
    )
    op.create_index(
        op.f("ix_catalog_items_company_id_code"),
        "catalog_items",
        ["company_id", "code"],
        unique=True,
        postgresql_where=sa.text("code <> ''"),
    )
    op.create_index(
        op.f("ix_catalog_items_company_id_revision_id"),
        "catalog_items",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "customer", "prospect", "supplier", name="contacttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column(
            "phones", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("is_business", sa.Boolean(), nullable=False),
        sa.Column("vat_id", sa.Text(), nullable=False),
        sa.Column("buyer_reference", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_contacts_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_contacts_company_id_id")),
    )
    op.create_index(
        op.f("ix_contacts_company_id_revision_id"),
        "contacts",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "file_links",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("file_ref", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_file_links_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "file_ref", "table_name", "record_id", name=op.f("pk_file_links")
        ),
    )
    op.create_index(op.f("ix_file_links_project_id"), "file_links", ["project_id"], unique=False)
    op.create_index(op.f("ix_file_links_record_id"), "file_links", ["record_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "office", "worker", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_members_company_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_members_company_id_id")),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
    )
    op.create_index(
        op.f("ix_members_company_id_revision_id"),
        "members",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "step_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("trade", sa.Text(), nullable=False),
        sa.Column("titles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_step_templates_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_step_templates")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_step_templates_company_id_id")),
        sa.UniqueConstraint("company_id", "trade", name=op.f("uq_step_templates_company_id_trade")),
    )
    op.create_index(
        op.f("ix_step_templates_company_id_revision_id"),
        "step_templates",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_suppliers_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
        sa.UniqueConstraint("company_id", "name", name=op.f("uq_suppliers_company_id_name")),
    )
    op.create_table(
        "tombstones",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_tombstones_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "revision", "record_id", "table_name", name=op.f("pk_tombstones")
        ),
    )
    op.create_index(
        op.f("ix_tombstones_company_id_scope_id_revision_record_id"),
        "tombstones",
        ["company_id", "scope_id", "revision", "record_id"],
        unique=False,
    )
    op.create_table(
        "absences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "leave",
                "sick",
                "training",
                "other",
                name="absencekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_absences_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_absences_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absences")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_absences_company_id_id")),
    )
    op.create_index(
        op.f("ix_absences_company_id_revision_id"),
        "absences",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_auth_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "office", "worker", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("issued_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invites_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["issued_by"], ["members.id"], name=op.f("fk_invites_issued_by"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
    )
    op.create_index(op.f("ix_invites_company_id"), "invites", ["company_id"], unique=False)
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column("trades", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "planned",
                "active",
                "done",
                "cancelled",
                name="projectstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start", sa.Date(), nullable=True),
        sa.Column("end", sa.Date(), nullable=True),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("chat_channel_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_sequence", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "contact_id"],
            ["contacts.company_id", "contacts.id"],
            name=op.f("fk_projects_company_id_contact_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_projects_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_projects_company_id_id")),
    )
    op.create_index(
        op.f("ix_projects_company_id_revision_id"),
        "projects",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_projects_contact_id"), "projects", ["contact_id"], unique=False)
    op.create_table(
        "reset_codes",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("issued_by", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["issued_by"], ["members.id"], name=op.f("fk_reset_codes_issued_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_reset_codes_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "code_hash", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "stored_files",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("file_ref", sa.Uuid(), nullable=False),
        sa.Column("object_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_stored_files_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"],
            ["members.id"],
            name=op.f("fk_stored_files_uploaded_by"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("company_id", "file_ref", name=op.f("pk_stored_files")),
    )
    op.create_table(
        "stored_responses",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_stored_responses_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "idempotency_key", name=op.f("pk_stored_responses")),
    )
    op.create_index(
        op.f("ix_stored_responses_created_at"), "stored_responses", ["created_at"], unique=False
    )
    op.create_table(
        "supplier_articles",
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("article_number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("unit_label", sa.Text(), nullable=False),
        sa.Column("text_key", sa.Text(), nullable=True),
        sa.Column("price_quantity", sa.BigInteger(), nullable=False),
        sa.Column("list_price", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("net_price", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["supplier_id"],
            ["suppliers.id"],
            name=op.f("fk_supplier_articles_supplier_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("supplier_id", "article_number", name=op.f("pk_supplier_articles")),
    )
    op.create_index(
        op.f("ix_supplier_articles_search_text"),
        "supplier_articles",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("machine_name", sa.Text(), nullable=True),
        sa.Column("material_name", sa.Text(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=14, scale=3), nullable=True),
        sa.Column(
            "unit",
            sa.Enum(
                "m", "m2", "m3", "pc", "h", "kg", "l", name="unit", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(member_id, machine_name, material_name) = 1",
            name=op.f("ck_assignments_one_resource"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_assignments_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_assignments_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_assignments_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assignments")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_assignments_company_id_id")),
    )
    op.create_index(
        op.f("ix_assignments_project_id_revision_id"),
        "assignments",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "calcdocs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("quote", "invoice", name="calcdockind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("draft", "final", name="calcdocstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("original_id", sa.Uuid(), nullable=True),
        sa.Column(
            "invoice_type",
            sa.Enum(
                "standard",
                "progress",
                "final",
                "cancellation",
                name="invoicetype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "language",
            sa.Enum("de", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("opening_text", sa.Text(), nullable=False),
        sa.Column("closing_text", sa.Text(), nullable=False),
        sa.Column(
            "lines", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("discount_pct", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column(
            "tax_treatment",
            sa.Enum(
                "standard",
                "reverse_charge",
                "small_business",
                name="taxtreatment",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tax_rate_pct", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("service_start", sa.Date(), nullable=True),
        sa.Column("service_end", sa.Date(), nullable=True),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("subtotal", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("net", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("gross", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("issue_date", sa.Date(), nullable=True),
        sa.Column("finalised_by", sa.Uuid(), nullable=True),
        sa.Column(
            "snapshot", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("amount_due", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("logo_ref", sa.Uuid(), nullable=True),
        sa.Column("pdf_ref", sa.Uuid(), nullable=True),
        sa.Column("xrechnung_ref", sa.Uuid(), nullable=True),
        sa.Column(
            "quote_decision",
            sa.Enum("accepted", "declined", name="quotedecision", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("cancelled_by_id", sa.Uuid(), nullable=True),
        sa.Column("settled_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_calcdocs_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_calcdocs_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["finalised_by"],
            ["members.id"],
            name=op.f("fk_calcdocs_finalised_by"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calcdocs")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_calcdocs_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "kind", "number", name=op.f("uq_calcdocs_company_id_kind_number")
        ),
    )
    op.create_index(
        op.f("ix_calcdocs_project_id_revision_id"),
        "calcdocs",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_index(
        "ix_calcdocs_unrendered",
        "calcdocs",
        ["id"],
        unique=False,
        postgresql_where=sa.text("number IS NOT NULL AND pdf_ref IS NULL"),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_uid", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("attachment_ref", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_chat_messages_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_chat_messages_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["sender_uid"],
            ["members.id"],
            name=op.f("fk_chat_messages_sender_uid"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_chat_messages_company_id_id")),
        sa.UniqueConstraint(
            "project_id", "sequence", name=op.f("uq_chat_messages_project_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_project_id_revision_id"),
        "chat_messages",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "daily_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("weather", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "submitted", name="dailyreportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "signature", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_daily_reports_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_daily_reports_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_daily_reports_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_daily_reports")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_daily_reports_company_id_id")),
        sa.UniqueConstraint(
            "member_id",
            "project_id",
            "date",
            name=op.f("uq_daily_reports_member_id_project_id_date"),
        ),
    )
    op.create_index(
        op.f("ix_daily_reports_project_id_revision_id"),
        "daily_reports",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("file_ref", sa.Uuid(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_office_only", sa.Boolean(), nullable=False),
        sa.Column("calcdoc_id", sa.Uuid(), nullable=True),
        sa.Column(
            "upload_state",
            sa.Enum("pending", "uploaded", name="uploadstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_documents_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_documents_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_documents_company_id_id")),
    )
    op.create_index(
        op.f("ix_documents_project_id_revision_id"),
        "documents",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_steps_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_steps_company_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_steps")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_steps_company_id_id")),
    )
    op.create_index(
        op.f("ix_steps_project_id_revision_id"),
        "steps",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "structure_nodes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "building", "floor", "room", "other", name="nodekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_structure_nodes_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_structure_nodes_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["structure_nodes.id"],
            name=op.f("fk_structure_nodes_parent_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_structure_nodes")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_structure_nodes_company_id_id")),
    )
    op.create_index(
        op.f("ix_structure_nodes_parent_id"), "structure_nodes", ["parent_id"], unique=False
    )
    op.create_index(
        op.f("ix_structure_nodes_project_id_revision_id"),
        "structure_nodes",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("due", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "doing", "done", name="taskstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("done_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["members.id"], name=op.f("fk_tasks_assignee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_tasks_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_tasks_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["done_by_id"], ["members.id"], name=op.f("fk_tasks_done_by_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_tasks_company_id_id")),
    )
    op.create_index(
        op.f("ix_tasks_project_id_revision_id"),
        "tasks",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("break_min", sa.Integer(), nullable=False),
        sa.Column("break_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "source",
            sa.Enum("timer", "manual", name="timeentrysource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("work", "travel", name="timeentrykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("long_duration_confirmed", sa.Boolean(), nullable=False),
        sa.Column(
            "is_end_automatic", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        postgresql.ExcludeConstraint(
            (sa.column("member_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text('"end" IS NOT NULL'),
            using="gist",
            name="ex_time_entries_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_time_entries_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_time_entries_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_time_entries_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entries")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_time_entries_company_id_id")),
    )
    op.create_index(
        op.f("ix_time_entries_company_id_start"),
        "time_entries",
        ["company_id", "start"],
        unique=False,
        postgresql_include=["end", "break_min", "member_id", "project_id"],
    )
    op.create_index(
        op.f("ix_time_entries_project_id_revision_id"),
        "time_entries",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_index(
        "uq_time_entries_running_timer",
        "time_entries",
        ["member_id"],
        unique=True,
        postgresql_where=sa.text('"end" IS NULL'),
    )
    op.create_table(
        "usages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("material", "machine", name="usagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("free_name", sa.Text(), nullable=True),
        sa.Column("qty", sa.Numeric(precision=14, scale=3), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "m", "m2", "m3", "pc", "h", "kg", "l", name="unit", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("hours", sa.Double(), nullable=True),
        sa.Column("unit_price", sa.Numeric(precision=14, scale=5), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_usages_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_usages_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_usages_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_usages")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_usages_company_id_id")),
    )
    op.create_index(op.f("ix_usages_item_id"), "usages", ["item_id"], unique=False)
    op.create_index(
        op.f("ix_usages_project_id_revision_id"),
        "usages",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "measurements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("free_name", sa.Text(), nullable=True),
        sa.Column(
            "unit",
            sa.Enum(
                "m", "m2", "m3", "pc", "h", "kg", "l", name="unit", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("formula", sa.Text(), nullable=False),
        sa.Column(
            "dims", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "deductions", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("deduction_threshold", sa.Numeric(precision=14, scale=3), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=14, scale=3), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_measurements_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_measurements_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["created_by"],
            ["members.id"],
            name=op.f("fk_measurements_created_by"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["node_id"],
            ["structure_nodes.id"],
            name=op.f("fk_measurements_node_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_measurements")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_measurements_company_id_id")),
    )
    op.create_index(op.f("ix_measurements_group_id"), "measurements", ["group_id"], unique=False)
    op.create_index(op.f("ix_measurements_item_id"), "measurements", ["item_id"], unique=False)
    op.create_index(op.f("ix_measurements_node_id"), "measurements", ["node_id"], unique=False)
    op.create_index(
        op.f("ix_measurements_project_id_revision_id"),
        "measurements",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("calcdoc_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["calcdoc_id"], ["calcdocs.id"], name=op.f("fk_payments_calcdoc_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_payments_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_payments_company_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_payments_company_id_id")),
    )
    op.create_index(op.f("ix_payments_calcdoc_id"), "payments", ["calcdoc_id"], unique=False)
    op.create_index(
        op.f("ix_payments_project_id_revision_id"),
        "payments",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=True),
        sa.Column("file_ref", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "upload_state",
            sa.Enum("pending", "uploaded", name="uploadstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_photos_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_photos_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_photos_created_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["node_id"],
            ["structure_nodes.id"],
            name=op.f("fk_photos_node_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_photos_company_id_id")),
    )
    op.create_index(op.f("ix_photos_node_id"), "photos", ["node_id"], unique=False)
    op.create_index(
        op.f("ix_photos_project_id_revision_id"),
        "photos",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "sketches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("base_file_ref", sa.Uuid(), nullable=True),
        sa.Column("vector_json", sa.Text(), nullable=False),
        sa.Column("png_ref", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "upload_state",
            sa.Enum("pending", "uploaded", name="uploadstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_sketches_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_sketches_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["node_id"],
            ["structure_nodes.id"],
            name=op.f("fk_sketches_node_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sketches")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_sketches_company_id_id")),
    )
    op.create_index(op.f("ix_sketches_node_id"), "sketches", ["node_id"], unique=False)
    op.create_index(
        op.f("ix_sketches_project_id_revision_id"),
        "sketches",
        ["project_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "survey_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("node_id", sa.Uuid(), nullable=False),
        sa.Column(
            "condition",
            sa.Enum("good", "worn", "damaged", name="condition", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("estimate", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "project_id"],
            ["projects.company_id", "projects.id"],
            name=op.f("fk_survey_entries_company_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"],
            ["companies.id"],
            name=op.f("fk_survey_entries_company_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["node_id"],
            ["structure_nodes.id"],
            name=op.f("fk_survey_entries_node_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_survey_entries")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_survey_entries_company_id_id")),
        sa.UniqueConstraint("node_id", name=op.f("uq_survey_entries_node_id")),
    )
    op.create_index(op.f("ix_survey_entries_node_id"), "survey_entries", ["node_id"], unique=False)
    op.create_index(
        op.f("ix_survey_entries_project_id_revision_id"),
        "survey_entries",
        ["project_id", "revision", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_survey_entries_project_id_revision_id"), table_name="survey_entries")
    op.drop_index(op.f("ix_survey_entries_node_id"), table_name="survey_entries")
    op.drop_table("survey_entries")
    op.drop_index(op.f("ix_sketches_project_id_revision_id"), table_name="sketches")
    op.drop_index(op.f("ix_sketches_node_id"), table_name="sketches")
    op.drop_table("sketches")
    op.drop_index(op.f("ix_photos_project_id_revision_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_node_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_payments_project_id_revision_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_calcdoc_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_measurements_project_id_revision_id"), table_name="measurements")
    op.drop_index(op.f("ix_measurements_node_id"), table_name="measurements")
    op.drop_index(op.f("ix_measurements_item_id"), table_name="measurements")
    op.drop_index(op.f("ix_measurements_group_id"), table_name="measurements")
    op.drop_table("measurements")
    op.drop_index(op.f("ix_usages_project_id_revision_id"), table_name="usages")
    op.drop_index(op.f("ix_usages_item_id"), table_name="usages")
    op.drop_table("usages")
    op.drop_index(
        "uq_time_entries_running_timer",
        table_name="time_entries",
        postgresql_where=sa.text('"end" IS NULL'),
    )
    op.drop_index(op.f("ix_time_entries_project_id_revision_id"), table_name="time_entries")
    op.drop_index(
        op.f("ix_time_entries_company_id_start"),
        table_name="time_entries",
        postgresql_include=["end", "break_min", "member_id", "project_id"],
    )
    op.drop_table("time_entries")
    op.drop_index(op.f("ix_tasks_project_id_revision_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_structure_nodes_project_id_revision_id"), table_name="structure_nodes")
    op.drop_index(op.f("ix_structure_nodes_parent_id"), table_name="structure_nodes")
    op.drop_table("structure_nodes")
    op.drop_index(op.f("ix_steps_project_id_revision_id"), table_name="steps")
    op.drop_table("steps")
    op.drop_index(op.f("ix_documents_project_id_revision_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_daily_reports_project_id_revision_id"), table_name="daily_reports")
    op.drop_table("daily_reports")
    op.drop_index(op.f("ix_chat_messages_project_id_revision_id"), table_name="chat_messages")
    op.drop_table("chat_messages")
    op.drop_index(
        "ix_calcdocs_unrendered",
        table_name="calcdocs",
        postgresql_where=sa.text("number IS NOT NULL AND pdf_ref IS NULL"),
    )
    op.drop_index(op.f("ix_calcdocs_project_id_revision_id"), table_name="calcdocs")
    op.drop_table("calcdocs")
    op.drop_index(op.f("ix_assignments_project_id_revision_id"), table_name="assignments")
    op.drop_table("assignments")
    op.drop_index(
        op.f("ix_supplier_articles_search_text"),
        table_name="supplier_articles",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("supplier_articles")
    op.drop_index(op.f("ix_stored_responses_created_at"), table_name="stored_responses")
    op.drop_table("stored_responses")
    op.drop_table("stored_files")
    op.drop_table("reset_codes")
    op.drop_index(op.f("ix_projects_contact_id"), table_name="projects")
    op.drop_index(op.f("ix_projects_company_id_revision_id"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_invites_company_id"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_auth_sessions_member_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_absences_company_id_revision_id"), table_name="absences")
    op.drop_table("absences")
    op.drop_index(
        op.f("ix_tombstones_company_id_scope_id_revision_record_id"), table_name="tombstones"
    )
    op.drop_table("tombstones")
    op.drop_table("suppliers")
    op.drop_index(op.f("ix_step_templates_company_id_revision_id"), table_name="step_templates")
    op.drop_table("step_templates")
    op.drop_index(op.f("ix_members_company_id_revision_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_file_links_record_id"), table_name="file_links")
    op.drop_index(op.f("ix_file_links_project_id"), table_name="file_links")
    op.drop_table("file_links")
    op.drop_index(op.f("ix_contacts_company_id_revision_id"), table_name="contacts")
    op.drop_table("contacts")
    op.drop_index(op.f("ix_catalog_items_company_id_revision_id"), table_name="catalog_items")
    op.drop_index(
        op.f("ix_catalog_items_company_id_code"),
        table_name="catalog_items",
        postgresql_where=sa.text("code <> ''"),
    )
    op.drop_table("catalog_items")
    op.drop_table("discarded_objects")
    op.drop_table("companies")
    op.drop_table("attempt_counters")
