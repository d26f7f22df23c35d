import logging
import time
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction
from django.utils.module_loading import import_string

from apps.accounts.models import User
from dev.seed.steps import SEED_STEPS


class Command(BaseCommand):
    help = "Fill an empty database with the demo city. A database with accounts is left as it is."

    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.exists():
            return
        # The seed sends an email per business, which would fill the terminal.
        logging.getLogger("dev.mailbox").setLevel(logging.WARNING)
        with transaction.atomic():
            for step_path in SEED_STEPS:
                start_time = time.monotonic()
                import_string(step_path)()
                if options["verbosity"] > 1:
                    self.stdout.write(f"{step_path}: {time.monotonic() - start_time:.1f} s")
        self.stdout.write("Seeded the demo city.")
