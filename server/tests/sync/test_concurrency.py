from concurrent.futures import ThreadPoolExecutor
from random import Random

from dev.sample_records import BASE_TIMESTAMP
from dev.sync_client import sort_records
from tests.support.database import block_writes, wait_for_blocked_transactions
from wislat.sync import tables


def test_pull_does_not_skip_a_slower_transaction(create_phone, factory, settings):
    slow_writer, fast_writer, reader = create_phone(), create_phone(), create_phone()
    slow_records = {table: factory.create_records(table, 1) for table in ("sales", "matches")}
    fast_records = {"customers": factory.create_records("customers", 1)}

    with ThreadPoolExecutor() as executor, block_writes(settings.database_url, tables.matches):
        executor.submit(slow_writer.push_batch, **slow_records)
        wait_for_blocked_transactions(settings.database_url, 1)
        executor.submit(fast_writer.push_batch, **fast_records)
        wait_for_blocked_transactions(settings.database_url, 2)
        assert reader.pull_all() == {}

    assert reader.pull_all() == slow_records | fast_records


def test_slow_push_does_not_block_another_merchant(phone, create_phone, factory, settings):
    other_merchant = create_phone("other@example.com")
    with ThreadPoolExecutor() as executor, block_writes(settings.database_url, tables.matches):
        slow_push = executor.submit(phone.push_batch, matches=factory.create_records("matches", 1))
        wait_for_blocked_transactions(settings.database_url, 1)
        other_merchant.push_batch(sales=factory.create_records("sales", 1))
        assert not slow_push.done()


def test_concurrent_phones_converge(create_phone, factory):
    phone_count, round_count = 4, 15
    shared_sales = factory.create_records("sales", 10)
    random = Random(1)
    timestamps = iter(random.sample(range(BASE_TIMESTAMP), phone_count * round_count * 3))

    def create_batch():
        edits = [sale | {"updatedAt": next(timestamps)} for sale in random.sample(shared_sales, 3)]
        return {"sales": edits, "customers": factory.create_records("customers", 2)}

    def apply_records(replica, record_set):
        for table, records in record_set.items():
            replica.setdefault(table, {}).update({record["id"]: record for record in records})

    def run_phone(phone, replica, batches):
        for batch in batches:
            apply_records(replica, batch)
            apply_records(replica, phone.push_batch(**batch)["records"])
            apply_records(replica, phone.pull_page(limit=7)["records"])

    phones = [create_phone() for _ in range(phone_count)]
    replicas = [{} for _ in phones]
    batches_by_phone = [[create_batch() for _ in range(round_count)] for _ in phones]
    with ThreadPoolExecutor(phone_count) as executor:
        list(executor.map(run_phone, phones, replicas, batches_by_phone))

    batches = [batch for phone_batches in batches_by_phone for batch in phone_batches]
    edits = [sale for batch in batches for sale in batch["sales"]]
    edits.sort(key=lambda sale: sale["updatedAt"])
    expected = {
        "sales": {sale["id"]: sale for sale in edits}.values(),
        "customers": [customer for batch in batches for customer in batch["customers"]],
    }
    for phone, replica in zip(phones, replicas, strict=True):
        apply_records(replica, phone.pull_all())
        actual = {table: records.values() for table, records in replica.items()}
        assert sort_records(actual) == sort_records(expected)
