"""Maps column headers to fields. A header matches as a whole, so "Banker Contact" is no phone."""

from sopan.spreadsheets.amounts import MULTIPLIERS
from sopan.spreadsheets.cells import split_words
from sopan.spreadsheets.schemas import ImportField

# Where a sheet has several headers of one field, the earlier spelling wins.
HEADER_SPELLINGS = {
    ImportField.BORROWER_NAME: (
        "borrower name, customer name, applicant name, client name, full name, name of customer,"
        " name of applicant, name of borrower, borrower, customer, applicant, client, lead name,"
        " contact name, sender name, name, first name, ग्राहक का नाम, नाम"
    ),
    ImportField.BORROWER_PHONE: (
        "borrower mobile, customer mobile, mobile, mobile phone, sender mobile, borrower phone,"
        " customer phone, customer contact, phone, contact, whatsapp, मोबाइल, फोन"
    ),
    ImportField.AMOUNT_REQUESTED: (
        "amount requested, requested amount, loan requested amount, login amount, applied amount,"
        " required amount, loan amount required, loan amount, requested, amount, लोन राशि, राशि"
    ),
    ImportField.LOAN_TYPE_NAME: "loan type, type of loan, loan product, product type, product",
    ImportField.LENDER_NAME: "lender, lender name, bank, bank name, bank nbfc, financier, बैंक",
    ImportField.STATUS: (
        "file status, current status, loan status, case status, status, lead status, stage, स्थिति"
    ),
    ImportField.CREATED_AT: (
        "created, created at, created on, created date, created time, query time, entry date,"
        " lead date, application date, date, login date, timestamp, तारीख, दिनांक"
    ),
    ImportField.ASSIGNEE_NAME: (
        "assigned to, assignee, lead owner, owner, staff name, tme, rm, rm name"
    ),
    ImportField.AMOUNT_SANCTIONED: (
        "amount sanctioned, sanctioned amount, approved amount, sanctioned"
    ),
    ImportField.AMOUNT_DISBURSED: "amount disbursed, disbursed amount, disbursed",
    ImportField.DISBURSED_ON: "disbursed on, disbursed date, date of disbursement",
    ImportField.HOLD_REASON: "hold reason",
    ImportField.BORROWER_LAST_NAME: "last name, surname",
    ImportField.BORROWER_EMAIL: (
        "borrower email, email, email id, email address, mail id, sender email"
    ),
    ImportField.PAN: "pan, pan card",
    ImportField.CITY: "city, sender city, location, शहर",
    ImportField.SOURCE: "source, lead source, platform",
}
WORD_SYNONYMS = {
    "amt": "amount",
    "cust": "customer",
    "dt": "date",
    "mob": "mobile",
    "ph": "phone",
    **dict.fromkeys(["sanc", "sanction"], "sanctioned"),
    **dict.fromkeys(["disb", "disbursal", "disbursement"], "disbursed"),
}
UNIT_WORDS = {"in", *MULTIPLIERS}
# "Mobile No." is the mobile, but "Customer No." is not the customer's name.
NUMBERED_FIELDS = (ImportField.BORROWER_PHONE, ImportField.PAN)
NUMBER_SUFFIXES = ("", "no", "number", "नंबर", "1", "no1")


def normalise_header(header: str) -> str:
    words = split_words(header)
    return "".join(WORD_SYNONYMS.get(word, word) for word in words if word not in UNIT_WORDS)


NORMALISED_SPELLINGS = {
    field: [
        normalise_header(spelling) + suffix
        for spelling in spellings.split(",")
        for suffix in (NUMBER_SUFFIXES if field in NUMBERED_FIELDS else [""])
    ]
    for field, spellings in HEADER_SPELLINGS.items()
}


def detect_mapping(headers: list[str]) -> dict[ImportField, int]:
    """Return the column index of each field that `headers` name."""
    labels = [normalise_header(header) for header in headers]
    mapping = {}
    for field, spellings in NORMALISED_SPELLINGS.items():
        if label := next((spelling for spelling in spellings if spelling in labels), None):
            mapping[field] = labels.index(label)
    return mapping
