from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from sopan.dependencies import AppAdapters, AppSettings, ClientAddress, DatabaseSession
from sopan.website import signup
from sopan.website.rendering import render_page

STATIC_FILES = StaticFiles(packages=[("sopan.website", "static")])

router = APIRouter(include_in_schema=False)


async def read_form_values(request: Request) -> dict[str, str]:
    # A `Form()` parameter would treat an empty `code` as absent, and answer errors in JSON.
    form = await request.form(max_files=0)
    return {name: str(value) for name, value in form.items()}


@router.get("/")
def get_landing_page() -> HTMLResponse:
    return render_page("landing/index")


@router.get("/privacy")
def get_privacy_page() -> HTMLResponse:
    return render_page("privacy")


@router.get("/signup")
def get_sign_up_page() -> HTMLResponse:
    return render_page("signup/details", values={}, errors={})


@router.post("/signup")
def submit_sign_up_form(
    values: Annotated[dict[str, str], Depends(read_form_values)],
    session: DatabaseSession,
    settings: AppSettings,
    adapters: AppAdapters,
    client_address: ClientAddress,
) -> HTMLResponse:
    return signup.submit_form(session, settings, adapters.job_queue, values, client_address)


@router.get("/static/{file_name}")
async def get_static_file(file_name: str, request: Request) -> Response:
    response = await STATIC_FILES.get_response(file_name, request.scope)
    # File names carry no version, so browsers must revalidate them by ETag.
    response.headers["Cache-Control"] = "no-cache"
    return response
