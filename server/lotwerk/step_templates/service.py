from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.fields import Language
from lotwerk.records.queries import count_visible_records, find_visible_records
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import insert_records
from lotwerk.step_templates.defaults import DEFAULT_STEP_TITLES
from lotwerk.step_templates.models import StepTemplate


async def create_default_step_templates(
    transaction: WriteTransaction, *, language: Language
) -> None:
    templates = [
        StepTemplate(trade=trade, titles=titles_by_language[language])
        for trade, titles_by_language in DEFAULT_STEP_TITLES.items()
    ]
    await insert_records(transaction, templates)


async def require_trade_without_template(transaction: Transaction, *, trade: str) -> None:
    if await count_visible_records(transaction, StepTemplate, StepTemplate.trade == trade):
        raise ConflictError(ErrorCode.STEP_TEMPLATE_EXISTS, f"trade={trade!r} has a step template")


async def list_template_titles(transaction: Transaction, *, trades: list[str]) -> list[str]:
    """Return the step titles of the trades' templates in order, each title once."""
    templates = await find_visible_records(
        transaction, StepTemplate, StepTemplate.trade.in_(trades)
    )
    ordered_templates = sorted(templates, key=lambda template: trades.index(template.trade))
    return list(dict.fromkeys(title for template in ordered_templates for title in template.titles))
