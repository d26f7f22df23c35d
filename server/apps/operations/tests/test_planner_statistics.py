import pytest
from django.db import connection

from apps.operations.tasks import update_planner_statistics


@pytest.mark.skipif(connection.vendor != "sqlite", reason="PostgreSQL analyses its own tables.")
def test_task_records_the_statistics_of_each_index(business):
    update_planner_statistics()

    with connection.cursor() as cursor:
        cursor.execute("SELECT stat FROM sqlite_stat1 WHERE idx = 'business_status_sort_key'")
        assert cursor.fetchall() == [("1 1 1",)]
