import type {TestServer} from './TestServer';

/** Returns the path of the link in the demo member's promotional email. */
export function getUnsubscribePath(server: TestServer): string {
  const script = `
from apps.accounts.models import User
from apps.notifications.unsubscribe import build_unsubscribe_url
print(build_unsubscribe_url(User.objects.get(email="member@damga.test"), "notify_email"))`;
  const url = server.runCommand('shell', '--no-imports', '-c', script);
  return new URL(url.trim()).pathname;
}
