import copy
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev.databases import (
    DatabaseUnreachableError,
    drop_database,
    get_database_url,
    prepare_database,
)
from dev.stand_ins import InlineJobQueue
from sopan.adapters import Adapters
from sopan.app import create_app
from sopan.auth.service import issue_tokens
from sopan.database import Database
from sopan.jobs import JobContext
from sopan.models import Base, Role
from sopan.settings import Settings
from tests.support.factory import Factory
from tests.support.fakes import InMemoryDocumentStorage, RecordingMailSender, RecordingSmsSender
from tests.support.sms_gateway import SmsGateway

pytest.register_assert_rewrite("tests.adapters.storage_contract")

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"_test_{uuid4().hex[:8]}")
    try:
        prepare_database(url)
    except DatabaseUnreachableError as error:
        pytest.exit(str(error))
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def database(database_url):
    database = Database(database_url, pool_size=2)
    yield database
    database.engine.dispose()


@pytest.fixture
def session_factory(database):
    """Sessions that really commit. Every table is emptied after the test."""
    yield database.session_factory
    with database.session_factory.begin() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, secret_key="k" * 32)


@pytest.fixture
def sms_sender():
    return RecordingSmsSender()


@pytest.fixture
def sms_gateway():
    with SmsGateway() as gateway:
        yield gateway


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def job_queue(session_factory, sms_sender, mail_sender):
    return InlineJobQueue(JobContext(session_factory, sms_sender, mail_sender))


@pytest.fixture
def document_storage():
    return InMemoryDocumentStorage()


@pytest.fixture
def adapters(job_queue, document_storage):
    return Adapters(job_queue=job_queue, document_storage=document_storage)


@pytest.fixture
def app(settings, adapters):
    return create_app(settings, adapters)


@pytest.fixture
def client(app):
    """A client without a token."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_client(client, factory, settings):
    """Return a function that creates a client signed in as the given member."""

    def create_member_client(member):
        tokens = issue_tokens(settings, factory.create_auth_session(member))
        member_client = copy.copy(client)
        member_client.headers = {"Authorization": f"Bearer {tokens.access_token}"}
        return member_client

    return create_member_client


@pytest.fixture
def factory(session_factory):
    return Factory(session_factory)


@pytest.fixture
def organisation(factory):
    return factory.create_organisation(name="Shree Finserv")


@pytest.fixture
def manager(factory, organisation):
    return factory.create_member(organisation, name="Anita Desai", role=Role.MANAGER)


@pytest.fixture
def agent(factory, organisation):
    return factory.create_member(organisation, name="Ravi Kumar")


@pytest.fixture
def other_agent(factory, organisation):
    return factory.create_member(organisation, name="Meena Pillai")


@pytest.fixture
def manager_client(create_client, manager):
    return create_client(manager)


@pytest.fixture
def agent_client(create_client, agent):
    return create_client(agent)


@pytest.fixture
def application(factory, agent):
    return factory.create_application(agent)
