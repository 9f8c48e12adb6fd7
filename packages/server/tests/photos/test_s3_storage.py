import pytest
from moto.server import ThreadedMotoServer

from vozi.errors.requests import NotFoundError, ServiceUnavailableError
from vozi.gateways.storage import S3StorageGateway
from vozi.settings import S3Settings


def start_s3_server():
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    return server


def build_storage(server):
    host, port = server.get_host_and_port()
    settings = S3Settings(
        endpoint_url=f"http://{host}:{port}",
        bucket="vozi",
        access_key_id="test-key",
        secret_access_key="test-secret",
    )
    return S3StorageGateway(settings)


@pytest.fixture(scope="module")
def storage():
    server = start_s3_server()
    storage = build_storage(server)
    storage.client.create_bucket(Bucket="vozi")
    yield storage
    server.stop()


def test_get_file_returns_the_latest_content(storage):
    storage.put_file("photos/1", b"original")
    storage.put_file("photos/1", b"\xff\xd8converted")

    assert storage.get_file("photos/1") == b"\xff\xd8converted"


def test_deleted_file_is_not_found(storage):
    storage.put_file("photos/2", b"content")

    storage.delete_file("photos/2")

    with pytest.raises(NotFoundError):
        storage.get_file("photos/2")


def test_deleting_an_unknown_key_keeps_other_files(storage):
    storage.put_file("photos/30", b"content")

    storage.delete_file("photos/3")

    assert storage.get_file("photos/30") == b"content"


def test_stopped_server_raises_service_unavailable():
    server = start_s3_server()
    storage = build_storage(server)
    server.stop()

    with pytest.raises(ServiceUnavailableError):
        storage.get_file("photos/1")
