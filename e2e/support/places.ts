import type {TestServer} from './TestServer';

/** Adds a park at Kentpark's coordinates, which puts two pins at one address. */
export async function addParkAtKentpark(server: TestServer, name: string) {
  const {lat, lng} = await server.api.get('/places/kentpark00000000');
  const editorApi = await server.signIn('editor');
  await editorApi.post('/admin/places', {
    name,
    kind: 'park',
    description: '',
    visit_info: '',
    district: 'Şeker',
    address: '',
    lat,
    lng,
    opening_hours: {weekly: [], overrides: []},
    photo_ids: [],
  });
}
