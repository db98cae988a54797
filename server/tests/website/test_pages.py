import re

import pytest

from tests.support.html import find_elements

PAGE_PATHS = ["/", "/privacy", "/signup"]


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_page_forbids_scripts_and_other_hosts(client, path):
    assert client.get(path).headers["Content-Security-Policy"] == (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self';"
        " form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    )


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_links_and_stylesheets_of_page_exist(client, path):
    page = client.get(path)
    urls = {element["href"] for tag in ["a", "link"] for element in find_elements(page, tag)}

    assert {client.get(url).status_code for url in urls} == {200}


def test_fonts_are_self_hosted(client):
    file_names = re.findall(r'url\("(.+?)"\)', client.get("/static/theme.css").text)

    assert [client.get(f"/static/{name}").status_code for name in file_names] == [200] * 3


@pytest.mark.parametrize("file_name", ["missing.css", "..%2Frouter.py", "%00"])
def test_name_outside_static_directory_gets_404(client, file_name):
    assert client.get(f"/static/{file_name}").status_code == 404


def test_openapi_omits_website(app):
    assert set(app.openapi()["paths"]) & {*PAGE_PATHS, "/static/{file_name}"} == set()
