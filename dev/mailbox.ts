export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string>;
  sent_at: string;
}

/** Returns the development mailbox, newest first, optionally for one address. */
export async function fetchMailbox(
  apiBaseUrl: string,
  address?: string,
): Promise<Email[]> {
  const query = new URLSearchParams(address ? {to: address} : {});
  const response = await fetch(`${apiBaseUrl}/dev/mailbox?${query}`);
  return response.json();
}

export function findSignInCode(emails: Email[]): string | undefined {
  return emails
    .map(email => /\b\d{6}\b/.exec(`${email.subject} ${email.text}`)?.[0])
    .find(Boolean);
}
