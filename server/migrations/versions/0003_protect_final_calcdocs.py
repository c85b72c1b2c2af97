"""Make final quotes and invoices immutable, also for statements that bypass the API."""

from alembic import op

revision = "0003"
down_revision = "0002"

# A cascade has already removed the parent row when it reaches this table. That tells the deletion
# of a company, or of a project with final quotes, from the deletion of the document alone.
CREATE_FUNCTION = """
CREATE FUNCTION protect_final_calcdoc() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    mutable_columns text[] := ARRAY['revision', 'quote_decision', 'settled_by_id'];
BEGIN
    IF TG_OP = 'DELETE' THEN
        IF NOT EXISTS (SELECT FROM companies WHERE id = OLD.company_id)
            OR (OLD.kind = 'quote' AND NOT EXISTS (SELECT FROM projects WHERE id = OLD.project_id))
        THEN
            RETURN OLD;
        END IF;
    ELSE
        IF OLD.pdf_ref IS NULL THEN
            mutable_columns := mutable_columns || ARRAY['pdf_ref', 'xrechnung_ref'];
        END IF;
        IF OLD.cancelled_by_id IS NULL THEN
            mutable_columns := mutable_columns || ARRAY['cancelled_by_id'];
        END IF;
        IF to_jsonb(NEW) - mutable_columns = to_jsonb(OLD) - mutable_columns THEN
            RETURN NEW;
        END IF;
    END IF;
    RAISE integrity_constraint_violation
        USING MESSAGE = TG_OP || ' refused, calcdoc_id=' || OLD.id || ' is final';
END
$$
"""

CREATE_TRIGGER = """
CREATE TRIGGER protect_final_calcdoc BEFORE UPDATE OR DELETE ON calcdocs
FOR EACH ROW WHEN (OLD.status = 'final') EXECUTE FUNCTION protect_final_calcdoc()
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    op.execute(CREATE_TRIGGER)


def downgrade() -> None:
    op.execute("DROP TRIGGER protect_final_calcdoc ON calcdocs")
    op.execute("DROP FUNCTION protect_final_calcdoc")
