from datetime import timedelta

from dev.server_process import wait_until
from tests.support.api import request_code, verify_code
from tests.support.database import advance_time, dump_rows
from wislat.auth.service import purge_expired_codes
from wislat.jobs import run_job


def test_expired_codes_and_limits_are_purged(http, engine):
    request_code(http)
    advance_time(engine, timedelta(days=1))
    run_job(engine, purge_expired_codes)
    assert dump_rows(engine) == {}


def test_valid_code_is_not_purged(http, sender, engine):
    request_code(http)
    run_job(engine, purge_expired_codes)
    assert verify_code(http, sender.last_code).status_code == 200


def test_job_is_skipped_while_another_worker_runs_it(engine):
    connections = []

    def run_again(connection):
        connections.append(connection)
        if len(connections) == 1:
            run_job(engine, run_again)

    run_job(engine, run_again)
    assert len(connections) == 1


def test_starting_the_app_runs_both_jobs(http, phone, factory, engine):
    request_code(http)
    phone.push_batch(sales=[factory.create_record("sales", deleted=True, note="private")])
    advance_time(engine, timedelta(days=30))
    with http:
        wait_until(lambda: "sign_in_codes" not in dump_rows(engine))
        wait_until(lambda: "private" not in str(dump_rows(engine)))
