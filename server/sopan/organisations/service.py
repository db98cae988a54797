from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from sopan.events.publisher import publish_organisation_change
from sopan.models import Member, Organisation
from sopan.organisations.schemas import OrganisationUpdate


def lock_organisation(session: Session, org_id: UUID) -> None:
    """Lock the row of `org_id` until commit, to serialise checks that span several rows.

    FOR NO KEY UPDATE does not block inserts of rows that refer to the organisation.
    """
    session.execute(
        select(Organisation.id).where(Organisation.id == org_id).with_for_update(key_share=True)
    )


def update_organisation(session: Session, manager: Member, update: OrganisationUpdate) -> None:
    manager.organisation.unattended_days = update.unattended_days
    publish_organisation_change(session, manager.org_id)
