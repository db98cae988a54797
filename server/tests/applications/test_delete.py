import pytest

from tests.support.responses import get_item_values


@pytest.fixture(autouse=True)
def delete_application(manager_client, application):
    manager_client.delete(f"/applications/{application.id}").raise_for_status()


def test_deleted_application_keeps_its_row(factory, application):
    assert factory.reload_row(application).deleted_at is not None


def test_deleted_application_gets_404(manager_client, application):
    assert manager_client.get(f"/applications/{application.id}").status_code == 404


def test_deleted_application_leaves_list(manager_client):
    assert manager_client.get("/applications").json()["items"] == []


def test_deleted_application_leaves_counts(manager_client):
    response = manager_client.get("/applications/summary")

    assert get_item_values(response, "applicationCount") == [0, 0, 0, 0, 0]
