from concurrent.futures import ThreadPoolExecutor

from dev.sync_client import SyncClient
from tests.support.api import (
    EMAIL,
    create_expired_phone,
    create_full_ledger,
    get_error,
    request_code,
    run_concurrently,
    sign_in,
)
from tests.support.database import block_writes, dump_rows, wait_for_blocked_transactions
from wislat.sync import tables


def test_deletion_leaves_only_its_own_record(phone, factory, engine):
    phone.push_batch(**create_full_ledger(factory))
    assert phone.send_deletion().status_code == 204
    assert list(dump_rows(engine)) == ["deleted_accounts"]


def test_deletion_removes_the_identity_from_every_table(http, phone, engine):
    request_code(http)
    phone.send_deletion()
    assert EMAIL not in str(dump_rows(engine))


def test_other_phone_is_told_of_the_deletion(phone, second_phone):
    phone.send_deletion()
    assert get_error(second_phone.send_pull()) == (410, "account_deleted")
    assert get_error(second_phone.send_push({})) == (410, "account_deleted")


def test_expired_token_is_told_of_the_deletion(phone, settings):
    phone.send_deletion()
    assert get_error(create_expired_phone(phone, settings).send_pull()) == (410, "account_deleted")


def test_expired_token_can_delete(phone, settings):
    assert create_expired_phone(phone, settings).send_deletion().status_code == 204
    assert phone.send_pull().status_code == 410


def test_deletion_is_idempotent(phone):
    responses = run_concurrently(phone.send_deletion, 4)
    assert [response.status_code for response in responses] == [204] * 4


def test_sign_in_after_deletion_creates_an_empty_account(http, sender, phone, factory):
    phone.push_batch(sales=factory.create_records("sales", 1))
    phone.send_deletion()
    assert SyncClient(http, sign_in(http, sender)["token"]).pull_all() == {}


def test_retried_deletion_does_not_delete_the_new_account(http, sender, phone):
    phone.send_deletion()
    new_phone = SyncClient(http, sign_in(http, sender)["token"])
    phone.send_deletion()
    assert new_phone.send_pull().status_code == 200


def test_deletion_includes_a_push_in_progress(phone, second_phone, factory, engine, settings):
    with ThreadPoolExecutor() as executor, block_writes(settings.database_url, tables.matches):
        executor.submit(second_phone.send_push, create_full_ledger(factory))
        wait_for_blocked_transactions(settings.database_url, 1)
        executor.submit(phone.send_deletion)
        wait_for_blocked_transactions(settings.database_url, 2)
    assert list(dump_rows(engine)) == ["deleted_accounts"]


def test_push_that_waited_for_a_deletion_is_refused(phone, second_phone, factory, settings):
    with ThreadPoolExecutor() as executor, block_writes(settings.database_url, tables.matches):
        executor.submit(phone.send_deletion)
        wait_for_blocked_transactions(settings.database_url, 1)
        push = executor.submit(second_phone.send_push, create_full_ledger(factory))
        wait_for_blocked_transactions(settings.database_url, 2)
    assert get_error(push.result()) == (410, "account_deleted")
