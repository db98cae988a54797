from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from itertools import pairwise

from dateutil.relativedelta import relativedelta
from sqlalchemy import extract, func, select
from sqlalchemy.orm import Session

from sopan.applications.visibility import is_visible_to
from sopan.clock import get_day_start
from sopan.models import Application, Member
from sopan.reports.schemas import MonthFlow, StartMonth, YearlyFlow

MONTHS_PER_YEAR = 12
SHARE_PRECISION = Decimal("0.1")
ZERO_AMOUNT = Decimal("0.00")


def get_yearly_flow(
    session: Session, manager: Member, year: int, start_month: StartMonth
) -> YearlyFlow:
    """Report the twelve months that begin with `start_month` of `year`."""
    month_boundaries: list[date] = [
        date(year, start_month, 1) + relativedelta(months=offset)
        for offset in range(MONTHS_PER_YEAR + 1)
    ]
    created_counts = _count_created_applications(session, manager, month_boundaries)
    disbursements = _sum_disbursements(session, manager, month_boundaries[0], month_boundaries[-1])
    total_created_count = sum(created_counts)

    months = []
    for first_day, created_count in zip(month_boundaries[:-1], created_counts, strict=True):
        disbursed_count, disbursed_amount = disbursements.get(first_day.month, (0, ZERO_AMOUNT))
        months.append(
            MonthFlow(
                year=first_day.year,
                month=first_day.month,
                created_count=created_count,
                share_percent=_calculate_share_percent(created_count, total_created_count),
                disbursed_count=disbursed_count,
                disbursed_amount=disbursed_amount,
            )
        )
    return YearlyFlow(
        year=year,
        start_month=start_month,
        created_count=total_created_count,
        disbursed_count=sum(month.disbursed_count for month in months),
        disbursed_amount=sum((month.disbursed_amount for month in months), ZERO_AMOUNT),
        months=months,
    )


def _count_created_applications(
    session: Session, manager: Member, month_boundaries: list[date]
) -> list[int]:
    # A range count for each month avoids converting every row's timestamp to the business zone.
    range_counts = [
        select(func.count())
        .where(
            is_visible_to(manager),
            Application.created_at >= get_day_start(start_day),
            Application.created_at < get_day_start(end_day),
        )
        .scalar_subquery()
        for start_day, end_day in pairwise(month_boundaries)
    ]
    return list(session.execute(select(*range_counts)).one())


def _sum_disbursements(
    session: Session, manager: Member, start_day: date, end_day: date
) -> dict[int, tuple[int, Decimal]]:
    """Return the count and amount by month number, from `start_day` up to but not on `end_day`."""
    month_column = extract("month", Application.disbursed_on)
    rows = session.execute(
        select(month_column, func.count(), func.sum(Application.amount_disbursed))
        .where(
            is_visible_to(manager),
            Application.disbursed_on >= start_day,
            Application.disbursed_on < end_day,
        )
        .group_by(month_column)
    )
    return {int(month): (count, amount or ZERO_AMOUNT) for month, count, amount in rows}


def _calculate_share_percent(count: int, total_count: int) -> float | None:
    if total_count == 0:
        return None
    return float((Decimal(count * 100) / total_count).quantize(SHARE_PRECISION, ROUND_HALF_UP))
