from html.parser import HTMLParser


def find_elements(response, tag_name):
    """Return the attributes of each `tag_name` element of an HTML response."""
    elements = []

    class ElementCollector(HTMLParser):
        def handle_starttag(self, tag, attributes):
            if tag == tag_name:
                elements.append(dict(attributes))

    ElementCollector().feed(response.text)
    return elements


def get_form_values(response):
    return {element["name"]: element["value"] for element in find_elements(response, "input")}


def get_invalid_field_names(response):
    inputs = find_elements(response, "input")
    return [element["name"] for element in inputs if "aria-invalid" in element]
