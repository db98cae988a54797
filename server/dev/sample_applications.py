"""Generates two years of applications with timelines, dated relative to today."""

from datetime import datetime, timedelta
from decimal import Decimal
from itertools import product
from random import Random

from sqlalchemy.orm import Session

from dev import sample_values
from sopan.activities.recording import record_activity
from sopan.clock import BUSINESS_TIME_ZONE, get_day_start, get_now, get_today
from sopan.models import (
    Activity,
    ActivityKind,
    Application,
    CallOutcome,
    FollowUp,
    HoldReason,
    Lender,
    LoanType,
    Member,
)
from sopan.models import ApplicationStatus as Status

# The statuses passed after new, the number of applications, and their range of ages in days.
COHORTS: list[tuple[list[Status], int, tuple[float, float]]] = [
    ([], 18, (0.1, 5)),
    ([Status.IN_PROGRESS], 32, (3, 30)),
    ([Status.IN_PROGRESS, Status.SANCTIONED], 9, (12, 40)),
    ([Status.IN_PROGRESS, Status.ON_HOLD], 7, (15, 70)),
    ([Status.IN_PROGRESS, Status.SANCTIONED, Status.DISBURSED], 134, (20, 730)),
]


class SampleApplicationGenerator:
    def __init__(
        self,
        session: Session,
        members: list[Member],
        lenders: list[Lender],
        loan_types: list[LoanType],
    ) -> None:
        self._session = session
        self._members = members
        self._lenders = lenders
        self._loan_types = loan_types
        self._random = Random(1)

    def create_applications(self) -> None:
        name_pairs = list(product(sample_values.GIVEN_NAMES, sample_values.FAMILY_NAMES))
        names = [*map(" ".join, self._random.sample(name_pairs, 190)), *sample_values.FULL_NAMES]
        self._random.shuffle(names)
        for statuses, application_count, age_range in COHORTS:
            for _ in range(application_count):
                created_at = get_now() - timedelta(days=self._random.uniform(*age_range))
                weights = [1 if member.is_manager else 2 for member in self._members]
                assignee = self._random.choices(self._members, weights)[0]
                application = self._create_application(names.pop(), assignee, created_at)
                self._create_timeline(application, assignee, statuses)
                if application.status != Status.DISBURSED and self._random.random() < 0.7:
                    self._create_follow_up(application)

    def _create_application(self, name: str, assignee: Member, created_at: datetime) -> Application:
        loan_type = self._random.choice(self._loan_types)
        min_lakh, max_lakh = sample_values.AMOUNT_RANGES[loan_type.name]
        application = Application(
            org_id=assignee.org_id,
            borrower_name=name,
            borrower_phone=f"+9170000{self._random.randrange(100_000):05d}",
            pan=f"ABCPD{self._random.randrange(10_000):04d}K",
            city=self._random.choice(sample_values.CITIES),
            source=self._random.choice(sample_values.SOURCES),
            loan_type_id=loan_type.id,
            amount_requested=Decimal(self._random.randint(min_lakh * 2, max_lakh * 2) * 50_000),
            assignee_id=assignee.id,
            created_by=assignee.id,
            created_at=created_at,
        )
        self._session.add(application)
        self._session.flush()
        return application

    def _create_timeline(
        self, application: Application, actor: Member, statuses: list[Status]
    ) -> None:
        age = get_now() - application.created_at
        duration = age * self._random.uniform(0.85, 1)
        if Status.DISBURSED in statuses:
            duration = min(duration, timedelta(days=self._random.randint(12, 35)))
        interval = duration / (len(statuses) + 1)

        def add_activity(kind: ActivityKind, index: int) -> Activity:
            activity = record_activity(self._session, application, actor, kind)
            activity.created_at = application.created_at + interval * index
            application.last_activity_at = activity.created_at
            return activity

        add_activity(ActivityKind.CREATED, 0)
        note = add_activity(ActivityKind.NOTE, 1)
        note.to_value = self._random.choice([CallOutcome.SPOKE, None])
        note.text = self._random.choice(sample_values.NOTES)
        for index, status in enumerate(statuses, start=2):
            self._apply_status(application, add_activity(ActivityKind.STATUS_CHANGE, index), status)

    def _apply_status(self, application: Application, activity: Activity, status: Status) -> None:
        activity.from_value = application.status
        activity.to_value = application.status = status
        if status == Status.IN_PROGRESS:
            application.lender_id = self._random.choice(self._lenders).id
        elif status == Status.ON_HOLD:
            activity.hold_reason = application.hold_reason = self._random.choice(list(HoldReason))
        elif status == Status.SANCTIONED:
            amount = application.amount_requested * self._random.choice([80, 90, 100]) / 100
            activity.amount = application.amount_sanctioned = amount
        elif status == Status.DISBURSED:
            disbursed_on = activity.created_at.astimezone(BUSINESS_TIME_ZONE).date()
            activity.amount = application.amount_disbursed = application.amount_sanctioned
            activity.disbursed_on = application.disbursed_on = disbursed_on

    def _create_follow_up(self, application: Application) -> None:
        day = get_today() + timedelta(days=self._random.choice([-2, -1, 0, 0, 0, 1, 2, 3, 4, 6]))
        self._session.add(
            FollowUp(
                application_id=application.id,
                assignee_id=application.assignee_id,
                due_at=get_day_start(day) + timedelta(minutes=30 * self._random.randint(20, 37)),
                purpose=self._random.choice(sample_values.FOLLOW_UP_PURPOSES),
            )
        )
