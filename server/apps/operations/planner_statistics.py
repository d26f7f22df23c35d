from django.db import connection

# Sampling this many rows per index keeps the write lock for milliseconds.
ANALYSIS_ROW_LIMIT = 1000


def analyze_sqlite_database() -> None:
    """Update the planner's statistics, as PostgreSQL does by itself.

    Without them, SQLite prefers an index on a status to one on a member or a time.
    """
    if connection.vendor == "sqlite":
        with connection.cursor() as cursor:
            cursor.execute(f"PRAGMA analysis_limit = {ANALYSIS_ROW_LIMIT}")
            cursor.execute("ANALYZE")
