from sopan.clock import get_now

PHONE = "+918123456789"


def find_duplicates(client):
    return client.get("/applications/duplicates", params={"phone": "081234-56789"}).json()["items"]


def test_assignee_gets_link_to_duplicate(agent_client, factory, agent):
    application = factory.create_application(agent, borrower_phone=PHONE)

    assert find_duplicates(agent_client) == [
        {"applicationId": str(application.id), "assigneeName": "Ravi Kumar"}
    ]


def test_other_agent_learns_only_assignee_name(agent_client, factory, other_agent):
    factory.create_application(other_agent, borrower_phone=PHONE)

    assert find_duplicates(agent_client) == [
        {"applicationId": None, "assigneeName": "Meena Pillai"}
    ]


def test_disbursed_application_is_no_duplicate(agent_client, factory, agent):
    factory.create_application(agent, borrower_phone=PHONE, status="disbursed")

    assert find_duplicates(agent_client) == []


def test_deleted_application_is_no_duplicate(agent_client, factory, agent):
    factory.create_application(agent, borrower_phone=PHONE, deleted_at=get_now())

    assert find_duplicates(agent_client) == []


def test_application_of_other_organisation_is_no_duplicate(agent_client, factory):
    foreign_agent = factory.create_member(factory.create_organisation())
    factory.create_application(foreign_agent, borrower_phone=PHONE)

    assert find_duplicates(agent_client) == []
