from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from sopan.phones import INDIA_COUNTRY_CODE

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self';"
        " form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def format_phone(phone: str) -> str:
    """Group an Indian E.164 number as +91 81234 56789. Other numbers stay unchanged."""
    if not phone.startswith(INDIA_COUNTRY_CODE):
        return phone
    return f"{INDIA_COUNTRY_CODE} {phone[-10:-5]} {phone[-5:]}"


TEMPLATES = Environment(
    loader=PackageLoader("sopan.website"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters["format_phone"] = format_phone


def render_page(template_name: str, status_code: int = 200, **context: object) -> HTMLResponse:
    html = TEMPLATES.get_template(f"{template_name}.html.jinja").render(context)
    return HTMLResponse(html, status_code, SECURITY_HEADERS)
