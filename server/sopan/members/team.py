"""Changes to an organisation's team. Each holds the organisation's lock, so they run in turn."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from sopan.applications.visibility import is_visible_to
from sopan.errors import ConflictError, ErrorCode, NotFoundError
from sopan.events.publisher import publish_organisation_change
from sopan.members.schemas import MemberCreate, MemberUpdate
from sopan.members.uniqueness import enforce_unique_phone
from sopan.models import Application, AuthSession, Member, Organisation, Role
from sopan.organisations.service import lock_organisation
from sopan.phones import check_country_code
from sopan.settings import Settings


def create_member(
    session: Session, settings: Settings, manager: Member, body: MemberCreate
) -> Member:
    """Add a member, or reactivate the organisation's deactivated member with `body.phone`."""
    lock_organisation(session, manager.org_id)
    if session.get(Member, body.id):
        return _load_member(session, manager.org_id, body.id)
    check_country_code(body.phone, settings.allowed_country_codes)

    deactivated_member = session.scalar(
        select(Member).filter_by(org_id=manager.org_id, phone=body.phone, active=False)
    )
    member = deactivated_member or Member(id=body.id, org_id=manager.org_id, phone=body.phone)
    with enforce_unique_phone(session):
        member.name = body.name
        member.role = body.role
        member.active = True
        session.add(member)
    publish_organisation_change(session, manager.org_id)
    return member


def update_member(
    session: Session, manager: Member, member_id: UUID, update: MemberUpdate
) -> Member:
    lock_organisation(session, manager.org_id)
    member = _load_member(session, manager.org_id, member_id)
    if update.role == Role.AGENT or update.active is False:
        _check_not_last_manager(session, member)

    member.role = update.role or member.role
    if update.active:
        with enforce_unique_phone(session):
            member.active = True
    elif update.active is False:
        _deactivate_member(session, member)
    publish_organisation_change(session, manager.org_id)
    return member


def leave_organisation(session: Session, member: Member) -> None:
    """Deactivate `member`. The only member of an organisation without applications deletes it."""
    lock_organisation(session, member.org_id)
    member = _load_member(session, member.org_id, member.id)
    has_applications = session.scalar(select(exists().where(is_visible_to(member))))
    if has_applications or _get_other_member_roles(session, member):
        _check_not_last_manager(session, member)
        _deactivate_member(session, member)
    elif session.scalar(select(exists().where(Application.org_id == member.org_id))):
        # Soft-deleted applications are retained, and they refer to the organisation's row.
        _deactivate_member(session, member)
    else:
        session.execute(delete(Organisation).where(Organisation.id == member.org_id))
    publish_organisation_change(session, member.org_id)


def _load_member(session: Session, org_id: UUID, member_id: UUID) -> Member:
    # The caller's own row was loaded before the lock, and may have changed since.
    member = session.get(Member, member_id, populate_existing=True)
    if member is None or member.org_id != org_id:
        raise NotFoundError(f"member {member_id} not found")
    return member


def _get_other_member_roles(session: Session, member: Member) -> set[Role]:
    statement = select(Member.role).where(
        Member.org_id == member.org_id, Member.active, Member.id != member.id
    )
    return set(session.scalars(statement.distinct()))


def _check_not_last_manager(session: Session, member: Member) -> None:
    if member.is_manager and Role.MANAGER not in _get_other_member_roles(session, member):
        raise ConflictError(
            ErrorCode.LAST_MANAGER, f"member {member.id} is the last active manager"
        )


def _deactivate_member(session: Session, member: Member) -> None:
    member.active = False
    # Otherwise a reactivation would make the old tokens valid again.
    session.execute(delete(AuthSession).where(AuthSession.member_id == member.id))
