from fastapi import APIRouter

from sopan.auth.dependencies import CurrentMember
from sopan.catalog import service
from sopan.catalog.schemas import CatalogEntryResponse
from sopan.dependencies import DatabaseSession
from sopan.models import Lender, LoanType
from sopan.schemas import ItemList

router = APIRouter(tags=["catalog"])


@router.get("/lenders")
def list_lenders(session: DatabaseSession, member: CurrentMember) -> ItemList[CatalogEntryResponse]:
    return ItemList(items=service.list_entries(session, member, Lender))


@router.get("/loan-types")
def list_loan_types(
    session: DatabaseSession, member: CurrentMember
) -> ItemList[CatalogEntryResponse]:
    return ItemList(items=service.list_entries(session, member, LoanType))
