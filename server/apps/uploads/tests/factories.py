import factory

from apps.accounts.tests.factories import UserFactory
from apps.uploads.models import Upload


class UploadFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Upload

    owner = factory.SubFactory(UserFactory)
