import {handle, requireAccountId} from './handlers';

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
  handle('post', '/api/v1/uploads', request => {
    requireAccountId(request);
    const id = String(request.body.getAll('id')[0]);
    const url = `https://damga.test/media/${id}.webp`;
    return {id, small_url: url, medium_url: url, large_url: url};
  }),
];
