from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sopan.events.publisher import publish_organisation_change
from sopan.models import Member, Organisation
from sopan.organisations.schemas import OrganisationUpdate


def lock_organisation(session: Session, org_id: UUID) -> None:
    """Serialise changes to the team, lenders and loan types of `org_id` until commit.

    FOR NO KEY UPDATE does not block inserts of rows that refer to the organisation.
    """
    session.execute(
        select(Organisation.id).where(Organisation.id == org_id).with_for_update(key_share=True)
    )


def update_organisation(session: Session, manager: Member, update: OrganisationUpdate) -> None:
    manager.organisation.unattended_days = update.unattended_days
    publish_organisation_change(session, manager.org_id)
