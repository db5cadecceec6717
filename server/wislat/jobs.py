"""Scheduled jobs. Every worker schedules them, so each is idempotent and takes a lock."""

from collections.abc import Callable
from datetime import UTC, datetime

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import Connection, Engine, func, select

from wislat.auth.service import purge_expired_codes
from wislat.sync.purge import purge_deleted_records

Job = Callable[[Connection], None]

INTERVAL_MINUTES_BY_JOB: dict[Job, int] = {purge_expired_codes: 10, purge_deleted_records: 60}


def run_job(engine: Engine, job: Job) -> None:
    """Run `job` in one transaction, unless another worker is running it."""
    with engine.begin() as connection:
        if connection.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.__name__)))):
            job(connection)


def create_scheduler(engine: Engine) -> BackgroundScheduler:
    """Return a scheduler that runs each job when it starts, and then at the job's interval."""
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, minutes in INTERVAL_MINUTES_BY_JOB.items():
        scheduler.add_job(
            run_job,
            "interval",
            minutes=minutes,
            args=(engine, job),
            name=job.__name__,
            next_run_time=datetime.now(UTC),
        )
    return scheduler
