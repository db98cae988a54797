def get_item_values(response, field):
    """Return `field` of each item of a list response."""
    return [item[field] for item in response.json()["items"]]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json()["fields"]
