import re

from sqlalchemy import ColumnElement

from sopan.applications.schemas import ApplicationFilters, SummaryFilters
from sopan.models import Application
from sopan.phones import INDIA_COUNTRY_CODE, INDIAN_MOBILE_PATTERN, remove_separators

PARTIAL_PHONE_PATTERN = re.compile(r"(?:\+91)?([0-9]+)")


def build_filter_conditions(filters: SummaryFilters) -> list[ColumnElement[bool]]:
    conditions = []
    if isinstance(filters, ApplicationFilters) and filters.status:
        conditions.append(Application.status == filters.status)
    if filters.assignee_id:
        conditions.append(Application.assignee_id == filters.assignee_id)
    if filters.lender_id:
        conditions.append(Application.lender_id == filters.lender_id)
    if filters.loan_type_id:
        conditions.append(Application.loan_type_id == filters.loan_type_id)
    if filters.search:
        conditions.append(_build_search_condition(filters.search))
    return conditions


def _build_search_condition(search: str) -> ColumnElement[bool]:
    compact_search = remove_separators(search)
    if match := INDIAN_MOBILE_PATTERN.fullmatch(compact_search):
        return Application.borrower_phone == INDIA_COUNTRY_CODE + match[1]
    if match := PARTIAL_PHONE_PATTERN.fullmatch(compact_search):
        return Application.national_phone.contains(match[1])
    return Application.borrower_name.icontains(search, autoescape=True)
