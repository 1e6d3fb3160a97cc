import pytest
from pydantic import ValidationError

from dev.app import DevSettings
from dibsbook.config import ProductionSettings


@pytest.mark.parametrize(
    "name", ["database_url", "redis_url", "smtp_url", "mail_from", "jwt_secret"]
)
def test_missing_setting_is_refused(settings, monkeypatch, name):
    monkeypatch.setenv(name.upper(), "")
    with pytest.raises(ValidationError, match=name):
        ProductionSettings(**{key: value for key, value in settings.items() if key != name})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("jwt_secret", "0123456789abcdef"),
        ("jwt_secret", "x" * 64),
        ("jwt_secret", "CHANGE-ME-to-a-long-and-random-value"),
        ("jwt_secret", DevSettings.model_fields["jwt_secret"].default.get_secret_value()),
        ("database_url", "mysql+pymysql://dibsbook:change-me@127.0.0.1/dibsbook"),
        ("database_url", "sqlite:///dibsbook.db"),
        ("smtp_url", "https://127.0.0.1"),
        ("mail_from", "no address"),
    ],
)
def test_unsafe_setting_is_refused_without_quoting_it(settings, name, value):
    with pytest.raises(ValidationError, match=name) as error:
        ProductionSettings(**settings | {name: value})
    assert value not in str(error.value)
