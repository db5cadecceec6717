from datetime import timedelta

from tests.support.api import TABLE_NAMES
from tests.support.database import advance_time
from wislat.jobs import run_job
from wislat.sync.purge import purge_deleted_records


def purge_after(engine, days):
    advance_time(engine, timedelta(days=days))
    run_job(engine, purge_deleted_records)


def test_late_phone_receives_a_tombstone_in_every_table(phone, second_phone, factory, engine):
    deletions = {table: [factory.create_record(table, deleted=True)] for table in TABLE_NAMES}
    phone.push_batch(**deletions)
    purge_after(engine, days=30)
    assert second_phone.pull_all() == {
        table: [factory.create_tombstone(id=record["id"])] for table, (record,) in deletions.items()
    }


def test_recent_deletion_keeps_its_content(phone, second_phone, sale, engine):
    phone.push_batch(sales=[sale | {"deleted": True}])
    purge_after(engine, days=29)
    assert second_phone.pull_all() == {"sales": [sale | {"deleted": True}]}


def test_live_record_is_never_purged(phone, second_phone, sale, engine):
    phone.push_batch(sales=[sale])
    purge_after(engine, days=1000)
    assert second_phone.pull_all() == {"sales": [sale]}


def test_retention_starts_at_the_deletion(phone, second_phone, sale, engine):
    deletion = sale | {"deleted": True, "edited": True}
    phone.push_batch(sales=[sale])
    advance_time(engine, timedelta(days=100))
    phone.push_batch(sales=[deletion])
    purge_after(engine, days=1)
    assert second_phone.pull_all() == {"sales": [deletion]}


def test_import_undone_survives_the_purge(phone, second_phone, sale, engine):
    phone.push_batch(sales=[sale | {"deleted": True, "importUndone": True}])
    purge_after(engine, days=30)
    assert second_phone.pull_all()["sales"][0]["importUndone"] is True


def test_late_phone_does_not_revive_a_purged_record(phone, second_phone, sale, factory, engine):
    phone.push_batch(sales=[sale | {"deleted": True, "edited": True}])
    purge_after(engine, days=30)
    response = second_phone.push_batch(sales=[sale])
    assert response["records"] == {"sales": [factory.create_tombstone(id=sale["id"], edited=True)]}


def test_later_edit_restores_a_purged_record(phone, second_phone, sale, engine):
    phone.push_batch(sales=[sale | {"deleted": True, "importUndone": True}])
    purge_after(engine, days=30)
    phone.push_batch(sales=[sale | {"edited": True}])
    assert second_phone.pull_all() == {"sales": [sale | {"edited": True}]}
