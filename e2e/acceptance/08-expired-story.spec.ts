import {expect, test} from '../support/fixtures';

const BACKDATE_STORIES = `
from datetime import timedelta
from django.utils import timezone
from apps.stories.models import Story
from apps.stories.services import STORY_LIFETIME, mark_story_changed

for name, hour_count in [("Lale Pastanesi", 25), ("Tatar Evi", 23)]:
    created_at = timezone.now() - timedelta(hours=hour_count)
    stories = Story.objects.filter(business__name=name)
    stories.update(created_at=created_at, expires_at=created_at + STORY_LIFETIME)
    mark_story_changed(stories[0])
`;

test('a story posted 25 hours ago is absent from the story ring', async ({
  openApp,
  server,
}) => {
  server.runCommand('shell', '--command', BACKDATE_STORIES);

  const {page} = await openApp();

  await expect(
    page.getByRole('button', {name: 'Tatar Evi, new story'}),
  ).toBeAttached();
  await expect(
    page.getByRole('button', {name: 'Lale Pastanesi, new story'}),
  ).toHaveCount(0);
});
