from sqlalchemy.orm import Session

from sopan.models import LoanType, Member, Organisation, Role

DEFAULT_LOAN_TYPE_NAMES = (
    "Home loan",
    "Personal loan",
    "Business loan",
    "Loan against property",
    "Car loan",
    "Gold loan",
)


def create_organisation(session: Session, name: str, manager_name: str, phone: str) -> Member:
    """Create an organisation with the default loan types, and return its first manager."""
    manager = Member(
        organisation=Organisation(name=name), name=manager_name, phone=phone, role=Role.MANAGER
    )
    session.add(manager)
    session.flush()
    session.add_all(
        LoanType(org_id=manager.org_id, name=loan_type_name)
        for loan_type_name in DEFAULT_LOAN_TYPE_NAMES
    )
    return manager
