import factory
from django.utils import timezone

from apps.businesses.tests.factories import BusinessFactory
from apps.stories.models import Story
from apps.stories.services import STORY_LIFETIME
from apps.uploads.tests.factories import UploadFactory


class StoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Story

    business = factory.SubFactory(BusinessFactory)
    photo = factory.SubFactory(UploadFactory)
    created_at = factory.LazyFunction(timezone.now)
    expires_at = factory.LazyAttribute(lambda story: story.created_at + STORY_LIFETIME)
