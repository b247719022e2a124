"""Valid values for each target."""

SAVED_AT = "2026-09-04T18:30:00Z"


def create_receipt(**overrides):
    return {
        "date": "2026-09-04",
        "merchant": "Corner Café",
        "total": "12.30",
        "currency": "USD",
        "tax": "1.00",
        "paymentMethod": "card",
        "items": [{"name": "Latte", "qty": 2, "amount": "11.30"}],
        "savedAt": SAVED_AT,
        **overrides,
    }


def create_card(**overrides):
    return {
        "fullName": "Ada Quill",
        "company": "Quill & Co",
        "title": "Partner",
        "phones": ["+442079460018", "+12025550143"],
        "emails": ["ada@example.com"],
        "address": "1 Mill Lane, London",
        "website": "example.com",
        "savedAt": SAVED_AT,
        **overrides,
    }


def create_message(**overrides):
    return {"sender": "BANK", "receivedAt": SAVED_AT, "body": "You spent $18.40", **overrides}


def create_contact(**overrides):
    return {
        "name": "Ben Ito",
        "phones": ["+12025550143"],
        "emails": [],
        "updatedAt": SAVED_AT,
        **overrides,
    }


def create_transaction(**overrides):
    return {
        "date": "2026-09-04",
        "merchant": "Corner Café",
        "amount": "18.40",
        "currency": "USD",
        "type": "expense",
        "category": "Eating out",
        "account": "0441",
        "business": False,
        "note": "",
        "sourceIds": ["capture-1", "message-1"],
        **overrides,
    }


VALUE_FACTORIES = {
    "Receipts": create_receipt,
    "BusinessCards": create_card,
    "Messages": create_message,
    "Contacts": create_contact,
    "Transactions": create_transaction,
}
