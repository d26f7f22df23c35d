import {parseTableCode, parseTableLink} from './tableCodes';

const BASE_URLS = ['https://damga.example'];

test.each(['DEM0CAFE', 'dem0cafe', ' demo-cafe ', 'DEMO CAFE'])(
  'reads the typed code %p',
  text => expect(parseTableCode(text)).toBe('DEM0CAFE'),
);

test.each(['', 'DEM0CAF', 'DEM0CAFE1', 'DEM0CAF!'])(
  'refuses the typed code %p',
  text => expect(parseTableCode(text)).toBeNull(),
);

test.each([
  'https://damga.example/t/DEM0CAFE',
  'HTTPS://DAMGA.EXAMPLE/T/DEM0CAFE',
  'https://damga.example/t/dem0cafe?lang=en',
])('reads the link %p', url =>
  expect(parseTableLink(url, BASE_URLS)).toBe('DEM0CAFE'),
);

test.each([
  'https://other.example/t/DEM0CAFE',
  'https://damga.example.other.example/t/DEM0CAFE',
  'https://damga.example/venues/DEM0CAFE',
  'WIFI:S:Cafe;P:secret;;',
  'DEM0CAFE',
])('refuses the QR content %p', url =>
  expect(parseTableLink(url, BASE_URLS)).toBeNull(),
);
