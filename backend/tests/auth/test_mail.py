import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from tests.support.client import get_error
from tests.support.mailbox import start_smtp_server
from tests.support.processes import find_free_port

MAIL_UNAVAILABLE = (503, "mail_unavailable")


@pytest.fixture
def api_without_smtp(start_api):
    return start_api(smtp_url=f"smtp://127.0.0.1:{find_free_port()}")


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_tls_context(certificate_authority, tls_context, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield tls_context


@pytest.fixture
def remote_smtp_host(monkeypatch):
    """Make the mailer treat the local SMTP server as a remote one."""
    monkeypatch.setattr("dibsbook.mail.is_loopback_host", lambda host: False)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_body_holds_the_code(api, mailbox, email, subtype):
    code = api.receive_code(email)
    assert code in mailbox.mails[email][0].get_body([subtype]).get_content()


def test_mail_names_its_sender_and_recipient(api, mailbox, email):
    api.request_code(email)
    [mail] = mailbox.mails[email]
    assert (mail["From"], mail["To"]) == ("Dibsbook <codes@example.com>", email)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        (None, "is your Dibsbook code"),
        ("en", "is your Dibsbook code"),
        ("de-DE", "is your Dibsbook code"),
        ("es", "es tu código de Dibsbook"),
        ("es-419", "es tu código de Dibsbook"),
        ("pt-BR", "é o seu código do Dibsbook"),
        ("PT_br", "é o seu código do Dibsbook"),
    ],
)
def test_mail_is_in_the_requested_language(api, mailbox, email, language, expected_subject):
    api.request_code(email, language=language)
    assert mailbox.mails[email][0]["Subject"].endswith(expected_subject)


def test_smtp_failure_is_reported(api_without_smtp, email):
    assert get_error(api_without_smtp.request_code(email)) == MAIL_UNAVAILABLE


def test_smtp_failures_do_not_count_against_the_address(api, api_without_smtp, email):
    for _ in range(5):
        api_without_smtp.request_code(email)
    assert api.request_code(email).status_code == 204


def test_smtp_failure_keeps_the_previous_code_valid(api, api_without_smtp, email):
    code = api.receive_code(email)
    api_without_smtp.request_code(email)
    assert api.verify_credentials(email, code=code).status_code == 200


def test_smtps_url_delivers_over_implicit_tls(start_api, trusted_tls_context, email):
    with start_smtp_server(ssl_context=trusted_tls_context) as mailbox:
        start_api(smtp_url=f"smtps://127.0.0.1:{mailbox.port}").request_code(email)
    assert len(mailbox.mails[email]) == 1


def test_untrusted_certificate_is_refused(start_api, tls_context, email):
    with start_smtp_server(ssl_context=tls_context) as mailbox:
        response = start_api(smtp_url=f"smtps://127.0.0.1:{mailbox.port}").request_code(email)
    assert get_error(response) == MAIL_UNAVAILABLE


@pytest.mark.usefixtures("remote_smtp_host")
def test_remote_host_without_starttls_is_refused(api, email):
    assert get_error(api.request_code(email)) == MAIL_UNAVAILABLE


@pytest.mark.usefixtures("remote_smtp_host")
def test_url_credentials_are_decoded_and_sent_after_starttls(start_api, trusted_tls_context, email):
    def check_login(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"codes@example.com", b"p/ss"), handled=False)

    with start_smtp_server(
        tls_context=trusted_tls_context, auth_required=True, authenticator=check_login
    ) as mailbox:
        api = start_api(smtp_url=f"smtp://codes%40example.com:p%2Fss@127.0.0.1:{mailbox.port}")
        assert api.request_code(email).status_code == 204
