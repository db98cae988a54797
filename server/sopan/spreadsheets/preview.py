from sqlalchemy.orm import Session

from sopan.models import Member
from sopan.spreadsheets.limits import MAX_LISTED_NAME_COUNT
from sopan.spreadsheets.planning import plan_import
from sopan.spreadsheets.schemas import FieldMapping, ImportField, ImportPreview
from sopan.spreadsheets.upload import ParsedUpload


def preview_import(session: Session, manager: Member, upload: ParsedUpload) -> ImportPreview:
    plan = plan_import(session, manager, upload)
    table, validation = upload.table, upload.validation
    mapping = {field: table.mapping.get(field) for field in ImportField}
    effective_options = {
        "sheet_name": table.sheet_name,
        "mapping": mapping,
        "date_order": validation.date_order,
        "default_assignee_id": plan.assignees.default_id,
    }
    return ImportPreview(
        options=upload.options.model_copy(update=effective_options),
        sheet_names=table.sheet_names,
        sheet_name=table.sheet_name,
        columns=table.columns,
        mapping=[FieldMapping(field=field, column_index=index) for field, index in mapping.items()],
        date_order=validation.date_order,
        is_date_order_ambiguous=validation.is_date_order_ambiguous,
        total_row_count=len(table.rows),
        valid_row_count=len(plan.ready_rows),
        duplicate_row_numbers=plan.duplicate_row_numbers,
        error_row_count=validation.error_row_count,
        errors=validation.errors,
        needs_default_loan_type=ImportField.LOAN_TYPE_NAME in validation.missing_fields,
        needs_default_amount=ImportField.AMOUNT_REQUESTED in validation.missing_fields,
        new_lender_names=plan.new_lender_names[:MAX_LISTED_NAME_COUNT],
        new_loan_type_names=plan.new_loan_type_names[:MAX_LISTED_NAME_COUNT],
        unmatched_assignee_names=plan.unmatched_assignee_names[:MAX_LISTED_NAME_COUNT],
    )
