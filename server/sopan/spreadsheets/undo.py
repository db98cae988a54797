"""Takes back the rows of an import on which nobody has worked."""

from uuid import UUID

from sqlalchemy import and_, exists, select, update
from sqlalchemy.orm import Session

from sopan.applications.visibility import is_visible_to
from sopan.clock import get_now
from sopan.errors import NotFoundError
from sopan.events.publisher import publish_organisation_change
from sopan.models import (
    Activity,
    ActivityKind,
    Application,
    Document,
    FollowUp,
    Member,
    SpreadsheetImport,
)
from sopan.spreadsheets.limits import MAX_LISTED_IMPORT_COUNT
from sopan.spreadsheets.schemas import ImportSummary, ImportUndoResult

IS_UNTOUCHED = and_(
    ~exists().where(
        Activity.application_id == Application.id, Activity.kind != ActivityKind.CREATED
    ),
    ~exists().where(FollowUp.application_id == Application.id),
    ~exists().where(Document.application_id == Application.id),
)


def list_undoable_imports(session: Session, manager: Member) -> list[ImportSummary]:
    has_untouched_row = exists().where(
        Application.import_id == SpreadsheetImport.id, is_visible_to(manager), IS_UNTOUCHED
    )
    imports = session.scalars(
        select(SpreadsheetImport)
        .where(SpreadsheetImport.org_id == manager.org_id, has_untouched_row)
        .order_by(SpreadsheetImport.created_at.desc())
        .limit(MAX_LISTED_IMPORT_COUNT)
    )
    return [ImportSummary.model_validate(spreadsheet_import) for spreadsheet_import in imports]


def undo_import(session: Session, manager: Member, import_id: UUID) -> ImportUndoResult:
    spreadsheet_import = session.get(SpreadsheetImport, import_id)
    if spreadsheet_import is None or spreadsheet_import.org_id != manager.org_id:
        raise NotFoundError(f"import {import_id} not found")

    is_imported = and_(Application.import_id == import_id, is_visible_to(manager))
    # Locking in a statement of its own lets the update see a note that was saved meanwhile.
    # The order is that of `lock_visible_applications`.
    locked_ids = session.scalars(
        select(Application.id)
        .where(is_imported)
        .order_by(Application.id)
        .with_for_update(key_share=True)
    ).all()
    deleted_ids = session.scalars(
        update(Application)
        .where(is_imported, IS_UNTOUCHED)
        .values(deleted_at=get_now())
        .returning(Application.id)
        .execution_options(synchronize_session=False)
    ).all()
    if deleted_ids:
        publish_organisation_change(session, manager.org_id)
    return ImportUndoResult(
        deleted_row_count=len(deleted_ids), kept_row_count=len(locked_ids) - len(deleted_ids)
    )
