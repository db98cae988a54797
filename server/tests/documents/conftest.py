import pytest

from tests.documents.api import create_document, get_link


@pytest.fixture
def target(agent_client, application):
    """The upload target of a PDF document that has no file yet."""
    return create_document(agent_client, application).json()


@pytest.fixture
def download_file(agent_client, document_storage):
    def fetch_content(target):
        return document_storage.fetch_link(get_link(agent_client, target).json()["url"]).content

    return fetch_content
