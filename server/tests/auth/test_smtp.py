"""Delivery through a real SMTP server on loopback."""

import email
import email.policy
import re
import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.server_process import find_free_port
from tests.support.api import EMAIL, get_error, request_code, verify_code
from wislat.auth.senders import SmtpCodeSender


class Inbox:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"

    def get_code(self):
        (envelope,) = self.envelopes
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        return re.search(r"[0-9]{6}", message.get_content())[0]


def check_password(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials.password == b"correct", handled=False)


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def start_smtp_server(inbox):
    with ExitStack() as stack:

        def start_server(**options):
            controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port(), **options)
            controller.start()
            stack.callback(controller.stop)
            return controller.port

        yield start_server


@pytest.fixture
def starttls_port(start_smtp_server, tls_context):
    return start_smtp_server(
        tls_context=tls_context, require_starttls=True, authenticator=check_password
    )


@pytest.fixture
def create_smtp_http(create_http, settings):
    def create_client(port, **overrides):
        values = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_from": "codes@example.com"}
        return create_http(SmtpCodeSender(settings.model_copy(update=values | overrides)))

    return create_client


def test_code_arrives_over_starttls(create_smtp_http, starttls_port, inbox):
    http = create_smtp_http(starttls_port, smtp_username="app", smtp_password=SecretStr("correct"))
    request_code(http)
    assert inbox.envelopes[0].rcpt_tos == [EMAIL]
    assert verify_code(http, inbox.get_code()).status_code == 200


def test_code_arrives_over_implicit_tls(create_smtp_http, start_smtp_server, tls_context, inbox):
    http = create_smtp_http(start_smtp_server(ssl_context=tls_context), smtp_security="tls")
    request_code(http)
    assert verify_code(http, inbox.get_code()).status_code == 200


def test_phone_code_goes_to_the_gateway(create_smtp_http, starttls_port, inbox):
    http = create_smtp_http(starttls_port, sms_gateway_address="{number}@sms.example.com")
    request_code(http, "0599123456")
    assert inbox.envelopes[0].rcpt_tos == ["970599123456@sms.example.com"]


def test_phone_is_unavailable_without_a_gateway(create_smtp_http, starttls_port):
    response = request_code(create_smtp_http(starttls_port), "0599123456")
    assert get_error(response) == (422, "phone_unavailable")


def test_code_is_not_sent_without_tls(create_smtp_http, start_smtp_server, inbox):
    assert get_error(request_code(create_smtp_http(start_smtp_server()))) == (
        503,
        "delivery_failed",
    )
    assert inbox.envelopes == []


def test_untrusted_certificate_fails_delivery(create_smtp_http, starttls_port, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    assert get_error(request_code(create_smtp_http(starttls_port))) == (503, "delivery_failed")


def test_wrong_password_fails_delivery(create_smtp_http, starttls_port):
    http = create_smtp_http(starttls_port, smtp_username="app", smtp_password=SecretStr("wrong"))
    assert get_error(request_code(http)) == (503, "delivery_failed")


def test_unresponsive_mail_server_times_out(create_smtp_http):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        http = create_smtp_http(listener.getsockname()[1], smtp_timeout_seconds=0.1)
        assert get_error(request_code(http)) == (503, "delivery_failed")


def test_failed_delivery_can_be_retried_at_once(create_smtp_http, start_smtp_server, starttls_port):
    request_code(create_smtp_http(start_smtp_server()))
    assert request_code(create_smtp_http(starttls_port)).status_code == 200
