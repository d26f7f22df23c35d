import type {Schemas} from '../../src/api/client';

export const TABLE_CODE = 'DEM0CAFE';

export const venueReference: Schemas['VenueReference'] = {
  id: 'koprubasi0000000',
  name: 'Köprübaşı Kahve',
  category: 'cafe',
  cover: null,
};

export const venueTarget: Schemas['VenueTarget'] = {
  type: 'venue',
  summary: {
    ...venueReference,
    district: 'Adalar',
    lat: 39.7762,
    lng: 30.5183,
    rating_average: 4.7,
    rating_count: 128,
    opening_hours: {weekly: [], overrides: []},
  },
};

export const venue: Schemas['VenueDetail'] = {
  ...venueTarget.summary,
  description: 'Porsuk kıyısında küçük bir kahveci.',
  address: 'Porsuk Bulvarı 12',
  phone: '+902221234567',
  messaging_number: '+905321234567',
  photos: [],
  meal_helper_on: false,
  menus: [],
  stamp_offers: [],
  campaigns: [],
  events: [],
};

export const menu: Schemas['PublicMenu'] = {
  venue,
  table_label: null,
  prices_updated_at: '2027-01-01T09:00:00Z',
  combos: [],
  sections: [
    {
      id: 'hotdrinks0000000',
      version: 1,
      name: 'Sıcak içecekler',
      kind: 'product',
      course: 'drink',
      items: [
        {
          id: 'latte00000000000',
          version: 1,
          name: 'Latte',
          description: '',
          ingredients: '',
          photo: null,
          calories: null,
          duration_minutes: null,
          tags: [],
          contains_alcohol: false,
          contains_pork: false,
          is_active: true,
          sizes: [
            {
              id: 'large00000000000',
              label: 'Büyük',
              price_kurus: 5500,
              allergens: ['milk'],
              serving_count: 1,
              sold_out: false,
            },
          ],
        },
      ],
    },
  ],
};

export const stampCard: Schemas['PassportCard'] = {
  id: 'card000000000000',
  program_name: 'Kahve kartı',
  program_status: 'active',
  status: 'active',
  reward: 'Bir kahve bizden',
  stamps_needed: 5,
  stamp_count: 4,
  last_stamped_at: null,
  venue: venueReference,
};

export const season: Schemas['LiveSeason'] = {
  id: 'winter0000000000',
  title: 'Kış sezonu',
  description: 'Şehrini ne kadar tanıyorsun?',
  rules: 'Her üye bir kez katılabilir.',
  starts_at: '2027-01-01T00:00:00Z',
  ends_at: '2099-01-01T00:00:00Z',
  questions_version: 1,
  questions: [1, 2, 3, 4, 5].map(number => ({
    text: `Soru ${number}`,
    options: ['Porsuk', 'Sakarya'],
  })),
  rewards: [
    {id: 'pledge0000000000', reward: 'Bir kahve bizden', venue: venueReference},
  ],
  result: null,
};

export const CORRECT_ANSWERS = [0, 0, 0, 0, 0];
