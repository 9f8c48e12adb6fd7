"""An OpenID Connect provider that signs a real ID token for any subject, without a password."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from threading import Thread
from typing import Any

from flask import Blueprint, Flask, request
from joserfc import jwt
from joserfc.jwk import ECKey
from werkzeug.serving import make_server

from dev.accounts import TEST_ACCOUNTS
from vozi.clock import get_now
from vozi.routes.authorization import allow_anonymous

AUDIENCE = "vozi-dev"
ISSUER_PATH = "/dev/identity"
TOKEN_LIFETIME = timedelta(minutes=5)


class DevIdentityProvider:
    def __init__(self, base_url: str) -> None:
        self.issuer = base_url + ISSUER_PATH
        self.rotate_key()

    def rotate_key(self) -> None:
        self.key = ECKey.generate_key("P-256", auto_kid=True)

    def sign_id_token(self, **claims: Any) -> str:
        """Sign a valid token; `claims` add to or replace the standard ones."""
        now = get_now()
        standard_claims = {
            "iss": self.issuer,
            "aud": AUDIENCE,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
        }
        return jwt.encode({"alg": "ES256", "kid": self.key.kid}, standard_claims | claims, self.key)


def create_identity_blueprint(provider: DevIdentityProvider) -> Blueprint:
    blueprint = Blueprint("dev_identity", __name__, url_prefix=ISSUER_PATH)

    @blueprint.get("/.well-known/openid-configuration")
    @allow_anonymous
    def get_configuration() -> dict[str, str]:
        return {"issuer": provider.issuer, "jwks_uri": f"{provider.issuer}/keys"}

    @blueprint.get("/keys")
    @allow_anonymous
    def get_key_set() -> dict[str, Any]:
        return {"keys": [provider.key.as_dict(private=False)]}

    @blueprint.get("/accounts")
    @allow_anonymous
    def list_accounts() -> list[dict[str, str]]:
        return [account._asdict() for account in TEST_ACCOUNTS]

    @blueprint.post("/token")
    @allow_anonymous
    def create_id_token() -> dict[str, str]:
        body = request.get_json()
        id_token = provider.sign_id_token(
            sub=body["subject"],
            name=body["name"],
            nonce=body["nonce"],
            email=f"{body['subject']}@example.com",
            email_verified=True,
        )
        return {"idToken": id_token}

    return blueprint


@contextmanager
def serve_identity_provider() -> Iterator[DevIdentityProvider]:
    """Serve a provider on a free loopback port, so that its keys are really fetched."""
    app = Flask("identity")
    server = make_server("127.0.0.1", 0, app)
    provider = DevIdentityProvider(f"http://127.0.0.1:{server.port}")
    app.register_blueprint(create_identity_blueprint(provider))
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield provider
    finally:
        server.shutdown()
