"""The routers of all features. Importing this module also registers all models."""

from lotwerk.absences.router import router as absences_router
from lotwerk.accounts.router import router as accounts_router
from lotwerk.assignments.router import router as assignments_router
from lotwerk.auth.router import router as auth_router
from lotwerk.calcdocs.router import router as calcdocs_router
from lotwerk.catalog_items.router import router as catalog_items_router
from lotwerk.chat.router import router as chat_router
from lotwerk.companies.router import router as companies_router
from lotwerk.contacts.router import router as contacts_router
from lotwerk.daily_reports.router import router as daily_reports_router
from lotwerk.documents.router import router as documents_router
from lotwerk.exports.router import router as exports_router
from lotwerk.files.router import router as files_router
from lotwerk.geocoding.router import router as geocoding_router
from lotwerk.health.router import router as health_router
from lotwerk.imports.router import router as imports_router
from lotwerk.invites.router import router as invites_router
from lotwerk.measurements.router import router as measurements_router
from lotwerk.members.router import router as members_router
from lotwerk.payments.router import router as payments_router
from lotwerk.photos.router import router as photos_router
from lotwerk.projects.router import router as projects_router
from lotwerk.sketches.router import router as sketches_router
from lotwerk.step_templates.router import router as step_templates_router
from lotwerk.steps.router import router as steps_router
from lotwerk.structure_nodes.router import router as structure_nodes_router
from lotwerk.supplier_articles.router import router as supplier_articles_router
from lotwerk.survey_entries.router import router as survey_entries_router
from lotwerk.sync.router import router as sync_router
from lotwerk.tasks.router import router as tasks_router
from lotwerk.time_entries.router import router as time_entries_router
from lotwerk.time_evaluation.router import router as time_evaluation_router
from lotwerk.usages.router import router as usages_router

ROUTERS = [
    # Routers are tried in this order, so those of the daily work on site come first.
    sync_router,
    time_entries_router,
    tasks_router,
    files_router,
    photos_router,
    measurements_router,
    projects_router,
    time_evaluation_router,
    absences_router,
    accounts_router,
    assignments_router,
    auth_router,
    calcdocs_router,
    catalog_items_router,
    chat_router,
    companies_router,
    contacts_router,
    daily_reports_router,
    documents_router,
    exports_router,
    geocoding_router,
    health_router,
    imports_router,
    invites_router,
    members_router,
    payments_router,
    sketches_router,
    step_templates_router,
    steps_router,
    structure_nodes_router,
    supplier_articles_router,
    survey_entries_router,
    usages_router,
]
