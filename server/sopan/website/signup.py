"""Chooses the page that answers a sign-up form. No state is kept between the two forms."""

from fastapi.responses import HTMLResponse
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from sopan.adapters.job_queue import JobQueue
from sopan.auth.codes import request_code
from sopan.error_handlers import get_field_error_code
from sopan.errors import ApiError, ServiceUnavailableError
from sopan.members.uniqueness import PhoneTakenError
from sopan.settings import Settings
from sopan.website import messages
from sopan.website.rendering import render_page
from sopan.website.schemas import SignUpForm
from sopan.website.service import complete_sign_up


def submit_form(
    session: Session,
    settings: Settings,
    job_queue: JobQueue,
    values: dict[str, str],
    client_address: str,
) -> HTMLResponse:
    if values.get("action") == "edit":
        return render_page("signup/details", values=values, errors={})
    try:
        form = SignUpForm.model_validate(values)
    except ValidationError as error:
        codes = {str(entry["loc"][0]): get_field_error_code(entry) for entry in error.errors()}
        errors = messages.describe_field_errors(codes)
        return render_page("signup/details", 422, values=values, errors=errors)

    try:
        is_resend = values.get("action") == "resend"
        if form.code is None or is_resend:
            request_code(session, settings, job_queue, form.phone, client_address)
            return render_page(
                "signup/code", form=form, values=values, errors={}, is_resend=is_resend
            )
        complete_sign_up(session, job_queue, form, form.code)
        return render_page("signup/complete", form=form)
    except PhoneTakenError:
        return render_page("signup/phone_taken", 409, form=form, values=values)
    except ApiError as error:
        return _render_refusal(form, values, error)
    except OperationalError:
        session.rollback()
        return _render_refusal(form, values, ServiceUnavailableError("database is unavailable"))


def _render_refusal(form: SignUpForm, values: dict[str, str], error: ApiError) -> HTMLResponse:
    """Show the submitted form again, with `error` and the typed `values`."""
    response = render_page(
        "signup/details" if form.code is None else "signup/code",
        error.status_code,
        form=form,
        values=values,
        errors=messages.describe_api_error(error),
    )
    response.headers.update(error.headers or {})
    return response
