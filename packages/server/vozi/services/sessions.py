"""Sign-in, session tokens and sign-out."""

import secrets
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
from vozi.services.queries import AnyRow, bind_past_time
from vozi.settings import get_settings

NONCE_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_TIMEOUT = timedelta(days=30)
# last_used_at is written at most once in this interval, so that reads stay reads.
LAST_USED_RESOLUTION = timedelta(hours=1)
SOCKET_TOKEN_LIFETIME = timedelta(seconds=60)
TOKEN_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 10_000

# Frequent requests extend this statement, and so authenticate without a round trip of their own.
VALID_SESSION = select(UserSession.user_id, UserSession.last_used_at).where(
    UserSession.id == bindparam("session_id"),
    UserSession.last_used_at >= bind_past_time("idle_cutoff", SESSION_IDLE_TIMEOUT),
)
UPDATE_SESSION = update(UserSession).where(UserSession.id == bindparam("session_id"))
LOCKED_SESSION = (
    VALID_SESSION.add_columns(UserSession.socket_id.label("previous_socket_id"))
    .with_for_update()
    .subquery()
)
REPLACE_SOCKET = UPDATE_SESSION.where(UserSession.user_id == LOCKED_SESSION.c.user_id).returning(
    *LOCKED_SESSION.c
)


class TokenAudience(StrEnum):
    API = auto()
    SOCKET = auto()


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


def create_socket_token(session_id: UUID) -> str:
    """Create a short-lived token for the socket URL, which proxies write to their logs."""
    expires_at = get_now() + SOCKET_TOKEN_LIFETIME
    return sign_token(session_id, TokenAudience.SOCKET, exp=expires_at)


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


def verify_token(token: str, audience: TokenAudience) -> UUID:
    """Return the token's session id. The session may have expired or been revoked."""
    decode = decode_cached_session_id if audience is TokenAudience.API else decode_session_id
    return decode(token, audience, get_settings().secret_key)


def authenticate_session(session_id: UUID) -> UUID:
    """Return the id of the session's user."""
    # The connection skips the ORM's result processing, which this query does not need.
    row = db.session.connection().execute(VALID_SESSION, {"session_id": session_id}).first()
    user_id: UUID = check_session_row(session_id, row).user_id
    return user_id


def check_session_row(session_id: UUID, row: AnyRow | None) -> AnyRow:
    """Require the row of a statement that extends `VALID_SESSION`, and record the session's use."""
    if row is None:
        raise UnauthenticatedError
    now = get_now()
    if now - row.last_used_at > LAST_USED_RESOLUTION:
        parameters = {"session_id": session_id, "last_used_at": now}
        db.session.connection().execute(UPDATE_SESSION, parameters)
    return row


def attach_socket(session_id: UUID, socket_id: str) -> UUID:
    """Make `socket_id` the session's only socket, and return the id of the session's user."""
    parameters = {"session_id": session_id, "socket_id": socket_id}
    row = db.session.connection().execute(REPLACE_SOCKET, parameters).first()
    session = check_session_row(session_id, row)
    if session.previous_socket_id is not None:
        disconnect_socket(session.previous_socket_id)
    user_id: UUID = session.user_id
    return user_id


def sign_out(session_id: UUID) -> None:
    revoke_sessions(UserSession.id == session_id)


def delete_expired_sessions() -> None:
    revoke_sessions(UserSession.last_used_at < get_now() - SESSION_IDLE_TIMEOUT)


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, and disconnect their sockets."""
    statement = delete(UserSession).where(condition).returning(UserSession.socket_id)
    for socket_id in db.session.scalars(statement):
        if socket_id is not None:
            disconnect_socket(socket_id)
