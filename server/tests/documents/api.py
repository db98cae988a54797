"""Calls the document routes in the order that the app does."""

PDF = b"%PDF-1.7\nfirst statement\n%%EOF"
OTHER_PDF = b"%PDF-1.7\nsecond statement\n%%EOF"


def create_document(client, application, **values):
    body = {"type": "pan", "mimeType": "application/pdf", "sizeBytes": len(PDF)} | values
    return client.post(f"/applications/{application.id}/documents", json=body)


def upload_file(client, target, content=PDF):
    return client.post(target["uploadUrl"], files={"file": ("pan.jpg", content)})


def confirm_document(client, target):
    return client.post(f"/documents/{target['documentId']}/confirm")


def remove_document(client, target):
    return client.delete(f"/documents/{target['documentId']}")


def get_link(client, target):
    return client.get(f"/documents/{target['documentId']}/link")


def list_documents(client, application):
    return client.get(f"/applications/{application.id}/documents")


def add_document(client, application, content=PDF, **values):
    """Create, upload and confirm a document, and return its upload target."""
    target = create_document(client, application, sizeBytes=len(content), **values).json()
    upload_file(client, target, content).raise_for_status()
    confirm_document(client, target).raise_for_status()
    return target
