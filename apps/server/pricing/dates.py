import calendar
import datetime


def subtract_months(date: datetime.date, month_count: int) -> datetime.date:
    """Go back by calendar months; a day that the target month lacks becomes its last day."""
    year, month_index = divmod(date.year * 12 + date.month - 1 - month_count, 12)
    _, day_count = calendar.monthrange(year, month_index + 1)
    return datetime.date(year, month_index + 1, min(date.day, day_count))
