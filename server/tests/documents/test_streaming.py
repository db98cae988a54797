"""Sends a body chunk by chunk. `TestClient` would read all of it before calling the app."""

import tracemalloc

import httpx
import pytest

from tests.documents.api import PDF

CHUNK = b" " * 65_536
PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.fixture
def stream_upload(app, client):
    """Return a function that uploads, and returns the status and a sample for each chunk read.

    A sample is the number of database connections in use.
    """

    async def send_chunks(url, chunk_count, headers=None):
        connection_counts = []

        async def generate_body():
            yield PART_HEADER + PDF
            for _ in range(chunk_count):
                connection_counts.append(app.state.database.engine.pool.checkedout())
                yield CHUNK
            yield b"\r\n--boundary--\r\n"

        async with httpx.AsyncClient(
            transport=httpx.ASGITransport(app),
            headers={"Content-Type": "multipart/form-data; boundary=boundary"},
        ) as streaming_client:
            response = await streaming_client.post(url, content=generate_body(), headers=headers)
        return response.status_code, connection_counts

    return lambda *arguments: client.portal.call(send_chunks, *arguments)


def test_no_connection_is_held_while_file_arrives(stream_upload, target):
    assert stream_upload(target["uploadUrl"], 3) == (204, [0, 0, 0])


def test_token_is_checked_before_body_is_read(stream_upload, target):
    assert stream_upload(target["uploadUrl"].replace("token=", "token=A"), 3) == (403, [])


def test_oversized_content_length_is_refused_before_body_is_read(stream_upload, target):
    assert stream_upload(target["uploadUrl"], 240, {"Content-Length": "15728640"}) == (413, [])


def test_oversized_chunked_body_is_read_only_to_the_limit(stream_upload, target):
    status_code, samples = stream_upload(target["uploadUrl"], 1_000)

    assert (status_code, len(samples)) == (413, 161)


def test_large_file_is_not_held_in_memory(stream_upload, document_storage, monkeypatch, target):
    monkeypatch.setattr(document_storage, "save_object", lambda *_arguments: None)
    # The first upload imports modules and compiles statements.
    stream_upload(target["uploadUrl"], 1)

    tracemalloc.start()
    status_code, _ = stream_upload(target["uploadUrl"], 159)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert status_code == 204
    assert peak_bytes < 3_000_000
