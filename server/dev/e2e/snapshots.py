"""Migrated data directories, cached in the system's temporary directory."""

import fcntl
import hashlib
import os
import shutil
import subprocess
import sys
import tempfile
import time
from contextlib import suppress
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
CACHE_DIRECTORY = Path(tempfile.gettempdir()) / f"damga-e2e-snapshots-{os.getuid()}"
SECONDS_PER_HOUR = 3600
RETENTION_SECONDS = 3 * SECONDS_PER_HOUR
MIGRATION_PATTERNS = ["apps/*/migrations/*.py"]
SEED_PATTERNS = ["dev/seed/**/*", "dev/imagery/**/*"]
if os.environ.get("CI"):
    # The seed runs through the services. Locally, reseeding after each edit is too slow.
    SEED_PATTERNS.append("apps/**/*.py")


def get_snapshot(city: str) -> Path:
    """Return the data directory of `city` ("demo" or "empty"), building it if necessary."""
    CACHE_DIRECTORY.mkdir(exist_ok=True)
    snapshot = CACHE_DIRECTORY / _build_cache_key(city)
    with snapshot.with_suffix(".lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        if not snapshot.exists():
            _delete_expired_snapshots()
            _build_snapshot(city, snapshot)
    return snapshot


def restore_snapshot(snapshot: Path, data_directory: Path) -> None:
    """Replace `data_directory` with a copy of `snapshot`."""
    shutil.rmtree(data_directory)
    shutil.copytree(snapshot, data_directory, copy_function=_copy_data_file)


def _copy_data_file(source: str, destination: str) -> None:
    # A media file's content never changes, so a hard link is a safe copy.
    if "media" in Path(source).relative_to(CACHE_DIRECTORY).parts:
        os.link(source, destination)
    else:
        shutil.copyfile(source, destination)


def _build_cache_key(city: str) -> str:
    patterns = MIGRATION_PATTERNS + (SEED_PATTERNS if city == "demo" else [])
    digest = hashlib.sha256()
    for pattern in patterns:
        for path in sorted(SERVER_DIRECTORY.glob(pattern)):
            if path.is_file() and path.suffix != ".pyc":
                digest.update(path.read_bytes())
    # The demo's dates and story ages are relative to the city's clock at the time of seeding.
    digest.update(os.environ.get("CITY_TIME_ZONE", "").encode())
    hour_index = int(time.time() // SECONDS_PER_HOUR)
    return f"{city}-{hour_index}-{digest.hexdigest()[:16]}"


def _build_snapshot(city: str, snapshot: Path) -> None:
    staging_directory = Path(tempfile.mkdtemp(dir=CACHE_DIRECTORY))
    if city == "demo":
        restore_snapshot(get_snapshot("empty"), staging_directory)
    subprocess.run(
        [sys.executable, "manage.py", "seed_demo" if city == "demo" else "migrate"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATA_DIRECTORY": str(staging_directory)},
        stdout=subprocess.DEVNULL,
        check=True,
    )
    staging_directory.rename(snapshot)


def _delete_expired_snapshots() -> None:
    for path in CACHE_DIRECTORY.iterdir():
        # Another process may rename or delete an entry at the same time.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime >= time.time() - RETENTION_SECONDS:
                continue
            if path.is_dir():
                shutil.rmtree(path)
            else:
                path.unlink()
