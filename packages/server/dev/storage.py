"""Stands in for the bucket with a local directory."""

from pathlib import Path

from vozi.errors.requests import NotFoundError


class LocalStorageGateway:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def put_file(self, key: str, content: bytes) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def get_file(self, key: str) -> bytes:
        try:
            return (self.directory / key).read_bytes()
        except FileNotFoundError as error:
            raise NotFoundError(resource="file") from error

    def delete_file(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)
