"""An open application is unattended when it is stale or its assignee is deactivated."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Select, case, func, or_, select
from sqlalchemy.orm import Session

from sopan.applications.filters import build_filter_conditions
from sopan.applications.queries import SORT_COLUMNS, select_visible_rows
from sopan.applications.schemas import ApplicationFilters
from sopan.clock import get_now
from sopan.models import IS_OPEN, Application, Member
from sopan.pagination import fetch_page
from sopan.reports.schemas import UnattendedParameters, UnattendedReason, UnattendedRow
from sopan.schemas import Page


def list_unattended_applications(
    session: Session, manager: Member, parameters: UnattendedParameters
) -> Page[UnattendedRow]:
    filters = ApplicationFilters(status=parameters.status, assignee_id=parameters.assignee_id)
    statement = _select_unattended_rows(session, manager).where(*build_filter_conditions(filters))
    return fetch_page(
        session, statement, parameters, UnattendedRow, SORT_COLUMNS, newest_first=False
    )


def count_unattended_applications(session: Session, manager: Member) -> int:
    statement = _select_unattended_rows(session, manager).with_only_columns(func.count())
    return session.scalars(statement).one()


def _select_unattended_rows(session: Session, manager: Member) -> Select[*tuple[Any, ...]]:
    deactivated_member_ids = session.scalars(
        select(Member.id).where(Member.org_id == manager.org_id, ~Member.active)
    ).all()
    has_deactivated_assignee = Application.assignee_id.in_(deactivated_member_ids)
    threshold = timedelta(days=manager.organisation.unattended_days)
    is_stale = Application.last_activity_at <= get_now() - threshold
    reason = case(
        (has_deactivated_assignee, UnattendedReason.ASSIGNEE_DEACTIVATED.value),
        else_=UnattendedReason.NO_ACTIVITY.value,
    )
    return (
        select_visible_rows(manager)
        .add_columns(reason.label("reason"))
        .where(IS_OPEN, or_(is_stale, has_deactivated_assignee))
    )
