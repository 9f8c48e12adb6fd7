"""Verification of OpenID Connect ID tokens."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Protocol

import jwt as pyjwt
import requests
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from vozi.clock import get_now
from vozi.errors.access import InvalidIdTokenError
from vozi.errors.requests import ServiceUnavailableError

logger = logging.getLogger(__name__)

ALGORITHMS = ["RS256", "ES256"]
CLOCK_LEEWAY_SECONDS = 60
HTTP_TIMEOUT_SECONDS = 5
KEY_SET_MAX_AGE = timedelta(hours=1)
# Tokens with an unknown key id trigger at most one request in this interval.
KEY_SET_REFETCH_INTERVAL = timedelta(minutes=1)
# After a failed fetch, sign-ins that need a new key set fail at once for this long.
KEY_SET_RETRY_DELAY = timedelta(seconds=10)


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str
    name: str | None
    verified_email: str | None


class IdentityGateway(Protocol):
    def verify_id_token(self, id_token: str, nonce: str) -> Identity: ...


class OidcIdentityGateway:
    """Accepts tokens of the configured issuers and audiences, signed with a published key."""

    def __init__(self, issuers: list[str], audiences: list[str]) -> None:
        self._issuers = issuers
        self._audiences = audiences
        self._key_sets: dict[str, tuple[KeySet, datetime]] = {}
        self._retry_times: dict[str, datetime] = {}

    def verify_id_token(self, id_token: str, nonce: str) -> Identity:
        try:
            claims = self._validate_claims(id_token, nonce)
        except JoseError as error:
            raise InvalidIdTokenError(reason=error.error) from error
        except (pyjwt.InvalidTokenError, ValueError) as error:
            raise InvalidIdTokenError(reason="malformed_token") from error
        # Apple sends email_verified as a string.
        is_email_verified = claims.get("email_verified") in (True, "true")
        return Identity(
            issuer=normalize_issuer(claims["iss"]),
            subject=claims["sub"],
            name=claims.get("name"),
            verified_email=claims.get("email") if is_email_verified else None,
        )

    def _validate_claims(self, id_token: str, nonce: str) -> dict[str, Any]:
        issuer = pyjwt.decode(id_token, options={"verify_signature": False}).get("iss", "")
        if issuer not in self._issuers:
            raise InvalidIdTokenError(reason="unknown_issuer")
        token = self._verify_signature(id_token, normalize_issuer(issuer))
        options: dict[str, Any] = {
            "iss": {"essential": True, "value": issuer},
            "aud": {"essential": True, "values": self._audiences},
            "sub": {"essential": True, "allow_blank": False},
        }
        claims = CodeIDToken(token.claims, token.header, options, {"nonce": nonce})
        claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
        return token.claims

    def _verify_signature(self, id_token: str, issuer: str) -> jwt.Token:
        try:
            return jwt.decode(id_token, self._get_key_set(issuer, KEY_SET_MAX_AGE), ALGORITHMS)
        except InvalidKeyIdError:
            rotated_key_set = self._get_key_set(issuer, KEY_SET_REFETCH_INTERVAL)
            return jwt.decode(id_token, rotated_key_set, ALGORITHMS)

    def _get_key_set(self, issuer: str, max_age: timedelta) -> KeySet:
        if issuer in self._key_sets:
            key_set, fetched_at = self._key_sets[issuer]
            if get_now() - fetched_at < max_age:
                return key_set
        key_set = self._fetch_throttled_key_set(issuer)
        self._key_sets[issuer] = (key_set, get_now())
        return key_set

    def _fetch_throttled_key_set(self, issuer: str) -> KeySet:
        if issuer in self._retry_times and get_now() < self._retry_times[issuer]:
            raise ServiceUnavailableError
        try:
            return fetch_key_set(issuer)
        except ServiceUnavailableError:
            self._retry_times[issuer] = get_now() + KEY_SET_RETRY_DELAY
            raise


def normalize_issuer(issuer: str) -> str:
    """Google's tokens name the same issuer with or without its scheme."""
    return issuer if "://" in issuer else f"https://{issuer}"


def fetch_key_set(issuer: str) -> KeySet:
    try:
        configuration = fetch_json(f"{issuer.rstrip('/')}/.well-known/openid-configuration")
        return KeySet.import_key_set(fetch_json(configuration["jwks_uri"]))
    except (requests.RequestException, JoseError, KeyError, TypeError, ValueError) as error:
        logger.error("Cannot fetch the key set of issuer %s: %r", issuer, error)
        raise ServiceUnavailableError from error


def fetch_json(url: str) -> Any:
    response = requests.get(url, timeout=HTTP_TIMEOUT_SECONDS)
    response.raise_for_status()
    return response.json()
