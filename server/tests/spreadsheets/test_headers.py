import pytest

from sopan.spreadsheets.headers import detect_mapping

HEADERS_BY_FIELD = {
    "borrowerName": "Name|Customer Name|Applicant|Client Name|Lead Name|Contact Name|full_name"
    "|SENDER_NAME|नाम",
    "borrowerPhone": "MOB|Mobile|Mobile No.|Phone|Phone No|phone_number|Contact Number"
    "|Customer Contact|SENDER_MOBILE|MobileNo",
    "amountRequested": "Amount|Loan Amount|Login Amount|LOGIN AMT|Loan Requested Amt"
    "|Loan Amount in Lakhs",
    "amountSanctioned": "Sanction Amount|Sanctioned Amt|Sanc Amt|Sanctioned (₹)",
    "amountDisbursed": "DISB|Disb Amt|Disbursed Amount|Disbursement Amount|Disbursal Amount",
    "loanTypeName": "Loan Type|Product|Product Type",
    "lenderName": "Bank|Bank Name|Lender",
    "status": "Status|File Status|Current Status|Lead Status|Stage",
    "createdAt": "Date|Login Date|Entry Date|Created|created_time|QUERY_TIME",
    "disbursedOn": "Disb Date|Disbursement Date",
    "assigneeName": "Assigned To|Owner|Lead Owner|Staff Name|TME|RM",
    "source": "Source|Lead Source|platform",
    "city": "City|Location|SENDER_CITY",
    "borrowerEmail": "E-mail|Email ID",
    "pan": "PAN|PAN No.",
}


@pytest.mark.parametrize(
    ("header", "field"),
    [
        (header, field)
        for field, headers in HEADERS_BY_FIELD.items()
        for header in headers.split("|")
    ],
)
def test_known_header_is_mapped(header, field):
    assert detect_mapping([header]) == {field: 0}


@pytest.mark.parametrize(
    "header",
    ["Banker Contact", "campaign_name", "Payout Amount", "OTC/PDD Status", "Customer No", "Disb %"],
)
def test_header_that_only_contains_a_known_word_is_not_mapped(header):
    assert detect_mapping([header]) == {}


def test_mobile_is_preferred_to_phone():
    assert detect_mapping(["Phone", "Mobile"]) == {"borrowerPhone": 1}
