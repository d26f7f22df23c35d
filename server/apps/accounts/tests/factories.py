import factory

from apps.accounts.models import Role, User


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"member{index}@example.com")
    display_name = "Deniz Aksoy"


class AdminFactory(UserFactory):
    role = Role.ADMIN
