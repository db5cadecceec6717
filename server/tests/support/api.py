from concurrent.futures import ThreadPoolExecutor

from dev.sync_client import SyncClient
from wislat.auth.tokens import create_token, decode_token
from wislat.sync.entities import ENTITIES

EMAIL = "shop@example.com"
TABLE_NAMES = [entity.name for entity in ENTITIES]


class RecordingCodeSender:
    def __init__(self):
        self.last_code = None

    def supports_channel(self, channel):
        return True

    def send_code(self, identity, code):
        self.last_code = code


def request_code(http, identity=EMAIL):
    return http.post("/auth/request-code", json={"identity": identity})


def verify_code(http, code, identity=EMAIL):
    return http.post("/auth/verify-code", json={"identity": identity, "code": code})


def sign_in(http, sender, identity=EMAIL):
    request_code(http, identity).raise_for_status()
    return verify_code(http, sender.last_code, identity).raise_for_status().json()


def get_error(response):
    return response.status_code, response.json().get("code")


def get_statuses(push_response):
    return [result["status"] for result in push_response["results"]]


def create_expired_phone(phone, settings):
    merchant_id = decode_token(phone.token, settings).merchant_id
    expired_settings = settings.model_copy(update={"token_lifetime_days": -1})
    return SyncClient(phone.http, create_token(merchant_id, expired_settings))


def create_full_ledger(factory):
    return {table: factory.create_records(table, 2) for table in TABLE_NAMES}


def run_concurrently(action, count):
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(lambda _: action(), range(count)))
