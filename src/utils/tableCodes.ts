const TABLE_CODE = /^[0-9A-HJKMNP-TV-Z]{8}$/;

/** Returns the Crockford form of `text`, or null if it cannot be a table code. */
export function parseTableCode(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IİL]/g, '1');
  return TABLE_CODE.test(code) ? code : null;
}

/** Returns the code in `url` if it is a table link under one of `baseUrls`. */
export function parseTableLink(
  url: string,
  baseUrls: readonly string[],
): string | null {
  const match = /^([^?#]+)\/t\/([^/?#]+)\/?(?:[?#].*)?$/i.exec(url.trim());
  const [, baseUrl = '', code = ''] = match ?? [];
  const isOwnLink = baseUrls.some(
    ownUrl => ownUrl.toLowerCase() === baseUrl.toLowerCase(),
  );
  return isOwnLink ? parseTableCode(code) : null;
}
