"""Setting types that require TLS for every host but this machine."""

from ipaddress import ip_address
from typing import Annotated

from pydantic import AfterValidator, HttpUrl


def is_loopback_host(host: str | None) -> bool:
    try:
        return ip_address(str(host).strip("[]")).is_loopback
    except ValueError:
        return host == "localhost"


def _require_tls(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and not is_loopback_host(url.host):
        raise ValueError("must use https, unless its host is a loopback address")
    return url


def _require_origin(url: HttpUrl) -> HttpUrl:
    if url.path != "/" or url.query:
        raise ValueError("must have no path or query")
    return url


SecureUrl = Annotated[HttpUrl, AfterValidator(_require_tls)]
SecureOrigin = Annotated[SecureUrl, AfterValidator(_require_origin)]
