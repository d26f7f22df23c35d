from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from apps.accounts.models import Role, User
from apps.accounts.serializers import EmailSerializer


class Command(BaseCommand):
    help = "Make an address a city editor. The editor signs in with an email code like anyone."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Take the role away instead.")

    def handle(self, *args: Any, **options: Any) -> None:
        serializer = EmailSerializer(data={"email": options["email"]})
        if not serializer.is_valid():
            raise CommandError(f"{options['email']!r} is not an email address.")
        email = serializer.validated_data["email"]
        if not options["revoke"]:
            User.objects.update_or_create(email=email, defaults={"role": Role.ADMIN})
            self.stdout.write(f"{email} is a city editor.")
        elif User.objects.filter(email=email, role=Role.ADMIN).update(role=Role.MEMBER):
            self.stdout.write(f"{email} is no longer a city editor.")
        else:
            raise CommandError(f"{email} is not a city editor.")
