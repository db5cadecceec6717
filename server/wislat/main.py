"""The production entry point: `uvicorn wislat.main:app`."""

import gc
import logging

from wislat.app import create_app
from wislat.auth.senders import SmtpCodeSender
from wislat.config import Settings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

settings = Settings()
app = create_app(settings, SmtpCodeSender(settings))

# A sync request allocates thousands of acyclic objects. At the default threshold of 700, the
# cycle collector takes about a sixth of the CPU time under load.
gc.freeze()
gc.set_threshold(50_000)
