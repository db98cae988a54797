from pydantic import BaseModel

from sopan.auth.schemas import Code
from sopan.fields import Name, OptionalEmail, Phone


class SignUpForm(BaseModel):
    """Both sign-up forms. The second repeats the first in hidden fields, and adds `code`."""

    organisation_name: Name
    manager_name: Name
    phone: Phone
    email: OptionalEmail = None
    code: Code | None = None
