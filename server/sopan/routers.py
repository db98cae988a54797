from sopan.activities.router import router as activities_router
from sopan.applications.router import router as applications_router
from sopan.auth.router import router as auth_router
from sopan.catalog.router import router as catalog_router
from sopan.documents.router import router as documents_router
from sopan.events.router import router as events_router
from sopan.follow_ups.router import router as follow_ups_router
from sopan.health import router as health_router
from sopan.members.router import router as members_router
from sopan.organisations.router import router as organisations_router
from sopan.reports.router import router as reports_router
from sopan.spreadsheets.router import router as spreadsheets_router
from sopan.website.router import router as website_router

ROUTERS = [
    applications_router,
    activities_router,
    members_router,
    catalog_router,
    follow_ups_router,
    events_router,
    documents_router,
    reports_router,
    spreadsheets_router,
    organisations_router,
    website_router,
    auth_router,
    health_router,
]
