"""Invented values for sample applications."""

# fmt: off
LENDER_NAMES = [
    "Axis Bank", "Bajaj Finance", "Bank of Baroda", "HDFC Bank", "ICICI Bank", "IDFC First Bank",
    "Kotak Mahindra Bank", "Punjab National Bank", "SBI", "Tata Capital",
]
GIVEN_NAMES = [
    "Sunita", "Karthik", "Deepak", "Lakshmi", "Mohan", "Vikram", "Gopal", "Neha", "Bhavna",
    "Suresh", "Priya", "Rahul", "Anjali", "Sanjay", "Divya", "Manoj", "Rekha", "Amit", "Swati",
    "Nitin", "Geeta", "Prakash", "Shalini", "Rohit", "Usha", "Vivek",
]
FAMILY_NAMES = [
    "Verma", "Iyer", "Joshi", "Nair", "Das", "Rao", "Reddy", "Kulkarni", "Patel", "Pawar", "Gupta",
    "Mehta", "Chauhan", "Banerjee", "Shetty", "Mishra", "Agarwal", "Naidu",
]
FULL_NAMES = [
    "Imran Shaikh", "Farida Khan", "Harpreet Kaur", "Joseph Mathew", "Gurdeep Sandhu",
    "Ayesha Qureshi", "Maria Fernandes", "रमेश यादव", "पूजा शर्मा", "दिनेश तिवारी", "सरिता पांडे",
]
CITIES = ["Pune", "Pimpri", "Mumbai", "Thane", "Nashik", "Nagpur", "Satara", "Kolhapur"]
SOURCES = ["Referral", "Walk-in", "Facebook", "Builder tie-up", "Existing customer", "Website"]
NOTES = [
    "Salary slips will come on Monday", "Wants a rate below 9%", "CIBIL score is 762",
    "Spouse will be the co-applicant", "Bank asked for two years of ITR",
    "Prefers calls after 6 pm", "Field verification is done",
]
FOLLOW_UP_PURPOSES = [
    "Collect GST returns", "Confirm bank visit", "Share sanction letter", "Ask for salary slips",
    "Collect KYC", "Property papers", "Call back",
]
# fmt: on

# Lowest and highest requested amount, in lakh.
AMOUNT_RANGES = {
    "Home loan": (18, 90),
    "Personal loan": (1, 12),
    "Business loan": (5, 40),
    "Loan against property": (15, 120),
    "Car loan": (4, 16),
    "Gold loan": (1, 6),
}
