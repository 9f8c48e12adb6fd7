"""File storage in an S3-compatible bucket."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from typing import TYPE_CHECKING, Protocol

from botocore.exceptions import BotoCoreError, ClientError

from vozi.errors.requests import NotFoundError, ServiceUnavailableError
from vozi.settings import S3Settings

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 3
READ_TIMEOUT_SECONDS = 10


class StorageGateway(Protocol):
    """Each method raises ServiceUnavailableError during an outage."""

    def put_file(self, key: str, content: bytes) -> None:
        """Create or replace the file."""

    def get_file(self, key: str) -> bytes:
        """Raise NotFoundError if no file has `key`."""

    def delete_file(self, key: str) -> None:
        """Succeed if no file has `key`, too."""


class S3StorageGateway:
    def __init__(self, settings: S3Settings) -> None:
        self.settings = settings

    @cached_property
    def client(self) -> "S3Client":
        # Imported on first use, so that a process that handles no file saves boto3's memory.
        import boto3
        from botocore.config import Config

        return boto3.Session().client(
            "s3",
            endpoint_url=self.settings.endpoint_url,
            region_name=self.settings.region,
            aws_access_key_id=self.settings.access_key_id,
            aws_secret_access_key=self.settings.secret_access_key.get_secret_value(),
            config=Config(
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                read_timeout=READ_TIMEOUT_SECONDS,
                # The app and the periodic tasks retry.
                retries={"total_max_attempts": 1},
            ),
        )

    def put_file(self, key: str, content: bytes) -> None:
        with convert_storage_errors():
            self.client.put_object(Bucket=self.settings.bucket, Key=key, Body=content)

    def get_file(self, key: str) -> bytes:
        with convert_storage_errors():
            try:
                return self.client.get_object(Bucket=self.settings.bucket, Key=key)["Body"].read()
            except self.client.exceptions.NoSuchKey as error:
                raise NotFoundError(resource="file") from error

    def delete_file(self, key: str) -> None:
        with convert_storage_errors():
            self.client.delete_object(Bucket=self.settings.bucket, Key=key)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.error("The file storage is unavailable: %s", error)
        raise ServiceUnavailableError from error
