from sopan.activities.router import router as activities_router
from sopan.applications.router import router as applications_router
from sopan.auth.router import router as auth_router
from sopan.catalog.router import router as catalog_router
from sopan.health import router as health_router
from sopan.members.router import router as members_router

ROUTERS = [
    applications_router,
    activities_router,
    members_router,
    catalog_router,
    auth_router,
    health_router,
]
