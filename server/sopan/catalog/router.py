from uuid import UUID

from fastapi import APIRouter

from sopan.auth.dependencies import CurrentManager, CurrentMember
from sopan.catalog import service
from sopan.catalog.schemas import CatalogEntryCreate, CatalogEntryResponse, CatalogEntryUpdate
from sopan.dependencies import DatabaseSession
from sopan.models import Lender, LoanType
from sopan.schemas import ItemList

router = APIRouter(tags=["catalog"])


@router.get("/lenders")
def list_lenders(session: DatabaseSession, member: CurrentMember) -> ItemList[CatalogEntryResponse]:
    return ItemList(items=service.list_entries(session, member, Lender))


@router.post("/lenders", status_code=201)
def create_lender(
    body: CatalogEntryCreate, session: DatabaseSession, manager: CurrentManager
) -> CatalogEntryResponse:
    return service.create_entry(session, manager, Lender, body)


@router.patch("/lenders/{lender_id}")
def update_lender(
    lender_id: UUID, body: CatalogEntryUpdate, session: DatabaseSession, manager: CurrentManager
) -> CatalogEntryResponse:
    return service.update_entry(session, manager, Lender, lender_id, body)


@router.get("/loan-types")
def list_loan_types(
    session: DatabaseSession, member: CurrentMember
) -> ItemList[CatalogEntryResponse]:
    return ItemList(items=service.list_entries(session, member, LoanType))


@router.post("/loan-types", status_code=201)
def create_loan_type(
    body: CatalogEntryCreate, session: DatabaseSession, manager: CurrentManager
) -> CatalogEntryResponse:
    return service.create_entry(session, manager, LoanType, body)


@router.patch("/loan-types/{loan_type_id}")
def update_loan_type(
    loan_type_id: UUID, body: CatalogEntryUpdate, session: DatabaseSession, manager: CurrentManager
) -> CatalogEntryResponse:
    return service.update_entry(session, manager, LoanType, loan_type_id, body)
