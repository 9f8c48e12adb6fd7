from dev.openapi import OPENAPI_PATH, build_openapi_text


def test_openapi_file_is_current(app):
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == build_openapi_text(app)

    assert is_current, "openapi.json is stale: run `npm run api:generate`."
