"""Sign-in, session tokens and sign-out."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum, auto
from functools import cache, lru_cache
from typing import Any
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from vozi.clock import get_now
from vozi.database import db
from vozi.errors.access import InvalidIdTokenError, UnauthenticatedError
from vozi.gateways import get_gateways
from vozi.gateways.identity import Identity
from vozi.models.users import Locale, SignInNonce, User, UserSession
from vozi.schemas.sessions import SessionOutput, SignInInput
from vozi.services.publishing.emitter import disconnect_socket
from vozi.settings import get_settings

NONCE_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_TIMEOUT = timedelta(days=30)
# last_used_at is written at most once in this interval, so that reads stay reads.
LAST_USED_RESOLUTION = timedelta(hours=1)
SOCKET_TOKEN_LIFETIME = timedelta(seconds=60)
TOKEN_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 10_000

SESSION_BY_ID = select(UserSession.user_id, UserSession.last_used_at).where(
    UserSession.id == bindparam("session_id")
)


class TokenAudience(StrEnum):
    API = auto()
    SOCKET = auto()


@dataclass(frozen=True)
class Principal:
    """The authenticated user of a request or socket."""

    user_id: UUID
    session_id: UUID


def create_nonce() -> str:
    db.session.execute(delete(SignInNonce).where(SignInNonce.expires_at < get_now()))
    nonce = SignInNonce(value=secrets.token_urlsafe(), expires_at=get_now() + NONCE_LIFETIME)
    db.session.add(nonce)
    return nonce.value


def consume_nonce(value: str) -> None:
    expires_at = db.session.scalar(
        delete(SignInNonce).where(SignInNonce.value == value).returning(SignInNonce.expires_at)
    )
    if expires_at is None or expires_at < get_now():
        raise InvalidIdTokenError(reason="unknown_nonce")


def sign_in(credentials: SignInInput) -> SessionOutput:
    identity = get_gateways().identity.verify_id_token(credentials.id_token, credentials.nonce)
    consume_nonce(credentials.nonce)
    return create_session(upsert_user(identity, credentials.locale))


def upsert_user(identity: Identity, locale: Locale) -> UUID:
    """Create the user, or refresh the email address; a name edited in the profile stays."""
    statement = (
        insert(User)
        .values(
            auth_issuer=identity.issuer,
            auth_subject=identity.subject,
            display_name=identity.name,
            email=identity.verified_email,
            locale=locale,
        )
        .on_conflict_do_update(
            index_elements=[User.auth_issuer, User.auth_subject],
            set_={"email": func.coalesce(identity.verified_email, User.email), "locale": locale},
        )
        .returning(User.id)
    )
    return db.session.scalars(statement).one()


def create_session(user_id: UUID) -> SessionOutput:
    session = UserSession(user_id=user_id)
    db.session.add(session)
    db.session.flush()
    return SessionOutput(token=sign_token(session.id, TokenAudience.API), user_id=user_id)


def create_socket_token(principal: Principal) -> str:
    """Create a short-lived token for the socket URL, which proxies write to their logs."""
    expires_at = get_now() + SOCKET_TOKEN_LIFETIME
    return sign_token(principal.session_id, TokenAudience.SOCKET, exp=expires_at)


def sign_token(session_id: UUID, audience: TokenAudience, **claims: Any) -> str:
    payload = {"sid": str(session_id), "aud": audience, **claims}
    return jwt.encode(payload, load_signing_key(get_settings().secret_key), TOKEN_ALGORITHM)


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_id(token: str, audience: TokenAudience, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(secret_key), [TOKEN_ALGORITHM], audience=audience
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return UUID(claims["sid"])


# An API token has no expiry, so its result stays true. Its session row is read on every request.
decode_cached_session_id = lru_cache(TOKEN_CACHE_SIZE)(decode_session_id)


def authenticate_token(token: str, audience: TokenAudience) -> Principal:
    decode = decode_cached_session_id if audience is TokenAudience.API else decode_session_id
    return authenticate_session(decode(token, audience, get_settings().secret_key))


def authenticate_session(session_id: UUID) -> Principal:
    # The connection skips the ORM's result processing, which this query does not need.
    session = db.session.connection().execute(SESSION_BY_ID, {"session_id": session_id}).first()
    now = get_now()
    if session is None or now - session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthenticatedError
    if now - session.last_used_at > LAST_USED_RESOLUTION:
        db.session.execute(update(UserSession).filter_by(id=session_id).values(last_used_at=now))
    return Principal(user_id=session.user_id, session_id=session_id)


def attach_socket(principal: Principal, socket_id: str) -> None:
    """Make `socket_id` the session's only socket."""
    session = db.session.get(UserSession, principal.session_id, with_for_update=True)
    if session is None:
        raise UnauthenticatedError
    if session.socket_id is not None:
        disconnect_socket(session.socket_id)
    session.socket_id = socket_id


def sign_out(principal: Principal) -> None:
    revoke_sessions(UserSession.id == principal.session_id)


def delete_expired_sessions() -> None:
    revoke_sessions(UserSession.last_used_at < get_now() - SESSION_IDLE_TIMEOUT)


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, and disconnect their sockets."""
    statement = delete(UserSession).where(condition).returning(UserSession.socket_id)
    for socket_id in db.session.scalars(statement):
        if socket_id is not None:
            disconnect_socket(socket_id)
