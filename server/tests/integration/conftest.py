"""Two API processes and the worker, which reach PostgreSQL and Redis through proxies."""

import os
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from botocore.exceptions import BotoCoreError, ClientError
from redis import Redis, RedisError
from sqlalchemy import make_url

from sopan.adapters.s3_storage import S3Settings, create_s3_client
from sopan.auth.service import issue_tokens
from tests.integration.processes import ApiProcess, WorkerProcess
from tests.integration.tcp_proxy import TcpProxy
from tests.support.sms_gateway import SmsGateway
from tests.support.smtp_server import SmtpServer

S3_VARIABLES = ["TEST_S3_ENDPOINT_URL", "TEST_S3_ACCESS_KEY_ID", "TEST_S3_SECRET_ACCESS_KEY"]


@pytest.fixture(scope="session", autouse=True)
def check_environment():
    if names := [name for name in ["TEST_REDIS_URL", *S3_VARIABLES] if not os.environ.get(name)]:
        pytest.exit(f"Set {', '.join(names)} to run the integration tests.")


@pytest.fixture(scope="session")
def s3_values():
    """The values of `S3Settings` for a new bucket."""
    values = {name.removeprefix("TEST_").lower(): os.environ[name] for name in S3_VARIABLES}
    values["s3_bucket"] = bucket = f"sopan-test-{uuid4().hex[:8]}"
    s3_settings = S3Settings(**values)
    s3_client = create_s3_client(s3_settings, s3_settings.s3_endpoint_url)
    try:
        s3_client.create_bucket(Bucket=bucket)
    except (BotoCoreError, ClientError) as error:
        pytest.exit(f"Cannot create a bucket at TEST_S3_ENDPOINT_URL: {error}")
    yield values
    for item in s3_client.list_objects_v2(Bucket=bucket).get("Contents", []):
        s3_client.delete_object(Bucket=bucket, Key=item["Key"])
    s3_client.delete_bucket(Bucket=bucket)


@pytest.fixture(scope="session")
def database_proxy(database):
    with database.engine.connect() as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port
    with TcpProxy(f"{host}/.s.PGSQL.{port}" if host.startswith("/") else (host, port)) as proxy:
        yield proxy


@pytest.fixture(scope="session")
def redis_url():
    try:
        with Redis.from_url(os.environ["TEST_REDIS_URL"]) as redis:
            redis.ping()
    except RedisError as error:
        pytest.exit(f"Cannot reach Redis at TEST_REDIS_URL: {error}")
    return urlsplit(os.environ["TEST_REDIS_URL"])


@pytest.fixture(scope="session")
def redis_proxy(redis_url):
    with TcpProxy((redis_url.hostname, redis_url.port or 6379)) as proxy:
        yield proxy


@pytest.fixture(scope="session")
def shared_gateway():
    with SmsGateway() as gateway:
        yield gateway


@pytest.fixture
def sms_gateway(shared_gateway):
    shared_gateway.requests.clear()
    shared_gateway.responses.clear()
    return shared_gateway


@pytest.fixture(scope="session")
def smtp_server():
    with SmtpServer() as server:
        yield server


@pytest.fixture(scope="session")
def environment(
    database_url, database_proxy, redis_url, redis_proxy, s3_values, shared_gateway, smtp_server
):
    proxied_database_url = make_url(database_url).set(
        host="127.0.0.1", port=database_proxy.port, query={}
    )
    redis_credentials = redis_url.netloc.rpartition("@")[0]
    return {
        # libpq reads the role and password from these when DATABASE_URL has none.
        **{name: os.environ[name] for name in ["PGUSER", "PGPASSWORD"] if name in os.environ},
        **{name.upper(): value for name, value in s3_values.items()},
        "DATABASE_URL": proxied_database_url.render_as_string(hide_password=False),
        "REDIS_URL": f"redis://{redis_credentials}@127.0.0.1:{redis_proxy.port}{redis_url.path}",
        "SECRET_KEY": "k" * 32,
        # `ApiProcess` replaces it with its own address.
        "PUBLIC_URL": "http://127.0.0.1",
        "PROCESS_COUNT": "1",
        "SMS_GATEWAY_URL": shared_gateway.url,
        "SMS_REQUEST_FORMAT": "query",
        "SMS_PARAMETERS": '{"to": "{phone_digits}", "code": "{code}"}',
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "sopan@example.com",
        "PURGE_INTERVAL_SECONDS": "2",
    }


@pytest.fixture(scope="session")
def processes(environment, tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    with (
        ApiProcess(environment, log_directory) as api,
        ApiProcess(environment | {"TRUSTED_PROXIES": '["127.0.0.1"]'}, log_directory) as other_api,
        WorkerProcess(environment, log_directory) as worker,
    ):
        for process in (api, other_api, worker):
            process.wait_until_ready()
        yield api, other_api, worker


@pytest.fixture
def api(processes, session_factory):
    return processes[0]


@pytest.fixture
def other_api(processes):
    """The second API process, which trusts 127.0.0.1 as its proxy."""
    return processes[1]


@pytest.fixture
def worker(processes):
    return processes[2]


@pytest.fixture
def access_token(settings, factory, agent):
    return issue_tokens(settings, factory.create_auth_session(agent)).access_token


@pytest.fixture
def agent_client(api, access_token):
    return api.create_client(access_token)
