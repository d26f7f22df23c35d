import {menu, TABLE_CODE, venue, venueTarget} from './fixtures';
import {ErrorResponse, handle, requireAccountId} from './handlers';

export const cityHandlers = [
  handle('get', '/api/v1/city', () => ({
    name: 'Eskişehir',
    lat: 39.7767,
    lng: 30.5206,
    time_zone: 'Europe/Istanbul',
    public_base_url: 'https://damga.test',
    terms_url: 'https://damga.test/terms',
    privacy_url: 'https://damga.test/privacy',
    contact_email: 'destek@damga.test',
    server_time: new Date().toISOString(),
  })),
  handle('get', '/api/v1/feed', () => ({
    date: '2027-01-10',
    deck: [{reason: 'top_rated' as const, interest: null, target: venueTarget}],
    story_groups: [],
    events: [],
    campaigns: [],
    contest: null,
    guides: [],
    places: [],
  })),
  handle('get', '/api/v1/me/notifications', () => ({
    results: [],
    next_cursor: null,
  })),
  handle('get', '/api/v1/me/notifications/unread-count', () => ({
    unread_count: 0,
  })),
  handle('get', '/api/v1/venues', () => ({
    results: [venueTarget],
    next_cursor: null,
  })),
  handle('get', '/api/v1/search', () => ({
    is_typo_corrected: false,
    pages: [
      {
        tab: 'venues' as const,
        count: 1,
        results: [venueTarget],
        next_cursor: null,
      },
    ],
  })),
  handle('get', '/api/v1/venues/{venue_id}', () => venue),
  handle('post', '/api/v1/me/reviews/{target_type}/{target_id}', request => {
    requireAccountId(request);
  }),
  handle('get', '/api/v1/venues/{venue_id}/menu', () => menu),
  handle('get', '/api/v1/table-codes/{code}/menu', ({pathParameters}) => {
    if (pathParameters.code !== TABLE_CODE) {
      throw new ErrorResponse(404, 'unknown_table_code');
    }
    return {...menu, table_label: 'Masa 1'};
  }),
  handle('post', '/api/v1/uploads', request => {
    requireAccountId(request);
    const id = String(request.body.getAll('id')[0]);
    const url = `https://damga.test/media/${id}.webp`;
    return {id, small_url: url, medium_url: url, large_url: url};
  }),
];
