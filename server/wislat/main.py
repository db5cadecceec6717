"""The production entry point: `uvicorn wislat.main:app`."""

import logging

from wislat.app import create_app
from wislat.auth.senders import SmtpCodeSender
from wislat.config import Settings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

settings = Settings()
app = create_app(settings, SmtpCodeSender(settings))
