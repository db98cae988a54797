"""Seeds the organisations of logins.json. The first gets applications, the second stays empty."""

import json
from itertools import groupby
from operator import itemgetter
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.sample_applications import SampleApplicationGenerator
from dev.sample_values import LENDER_NAMES
from sopan.database import Database
from sopan.models import Lender, LoanType, Member, Organisation, Role
from sopan.organisations.creation import create_organisation

LOGINS_PATH = Path(__file__).with_name("logins.json")


def seed_empty_database(database_url: str) -> None:
    database = Database(database_url, pool_size=1)
    with database.session_factory.begin() as session:
        if session.scalar(select(Organisation.id).limit(1)) is None:
            logins = json.loads(LOGINS_PATH.read_text())
            teams = [
                _create_team(session, name, list(team_logins))
                for name, team_logins in groupby(logins, itemgetter("organisation"))
            ]
            _create_sample_data(session, teams[0])
    database.engine.dispose()


def _create_team(session: Session, name: str, logins: list[dict[str, str]]) -> list[Member]:
    manager = create_organisation(session, name, logins[0]["name"], logins[0]["phone"])
    other_members = [
        Member(
            org_id=manager.org_id,
            name=login["name"],
            phone=login["phone"],
            role=Role(login["role"]),
        )
        for login in logins[1:]
    ]
    session.add_all(other_members)
    return [manager, *other_members]


def _create_sample_data(session: Session, members: list[Member]) -> None:
    org_id = members[0].org_id
    lenders = [Lender(org_id=org_id, name=name) for name in LENDER_NAMES]
    session.add_all(lenders)
    loan_types = session.scalars(
        select(LoanType).where(LoanType.org_id == org_id).order_by(LoanType.name)
    )
    SampleApplicationGenerator(session, members, lenders, list(loan_types)).create_applications()
