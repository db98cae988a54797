from collections import Counter
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from sopan.applications.visibility import is_visible_to
from sopan.clock import get_day_start, get_today
from sopan.members.service import list_members
from sopan.models import IS_OPEN, Application, ApplicationStatus, FollowUp, Member
from sopan.reports.schemas import MemberWorkload, StatusCount

OPEN_STATUSES = [status for status in ApplicationStatus if status != ApplicationStatus.DISBURSED]


def list_workloads(session: Session, manager: Member) -> list[MemberWorkload]:
    """List active members, and deactivated ones with open applications, busiest first."""
    members = list_members(session, manager)
    open_counts = _count_open_applications(session, manager)
    overdue_counts = _count_overdue_follow_ups(session, manager, [member.id for member in members])
    workloads = [
        MemberWorkload(
            member_id=member.id,
            name=member.name,
            role=member.role,
            active=member.active,
            open_count=sum(open_counts[member.id, status] for status in OPEN_STATUSES),
            status_counts=[
                StatusCount(status=status, application_count=open_counts[member.id, status])
                for status in OPEN_STATUSES
            ],
            overdue_follow_up_count=overdue_counts[member.id],
        )
        for member in members
    ]
    return sorted(
        (workload for workload in workloads if workload.active or workload.open_count),
        key=lambda workload: -workload.open_count,
    )


def _count_open_applications(
    session: Session, manager: Member
) -> Counter[tuple[UUID, ApplicationStatus]]:
    rows = session.execute(
        select(Application.assignee_id, Application.status, func.count())
        .where(is_visible_to(manager), IS_OPEN)
        .group_by(Application.assignee_id, Application.status)
    )
    return Counter({(assignee_id, status): count for assignee_id, status, count in rows})


def _count_overdue_follow_ups(
    session: Session, manager: Member, member_ids: list[UUID]
) -> Counter[UUID]:
    # For a join, PostgreSQL overestimates the overdue rows and so reads every application.
    has_visible_application = (
        select(is_visible_to(manager))
        .where(Application.id == FollowUp.application_id)
        .scalar_subquery()
    )
    rows = session.execute(
        select(FollowUp.assignee_id, func.count())
        .where(
            FollowUp.assignee_id.in_(member_ids),
            ~FollowUp.done,
            FollowUp.due_at < get_day_start(get_today()),
            has_visible_application,
        )
        .group_by(FollowUp.assignee_id)
    )
    return Counter(dict(rows.all()))
