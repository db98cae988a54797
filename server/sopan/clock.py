"""Timestamps are UTC. Days, months and years are those of Asia/Kolkata."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

BUSINESS_TIME_ZONE = ZoneInfo("Asia/Kolkata")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return datetime.now(BUSINESS_TIME_ZONE).date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, BUSINESS_TIME_ZONE)
