import { reply, serverAnswering } from '../../../test/providers/loopbackServer';
import { createProviders } from './createProviders';
import { ProviderError } from './types';

const near = { lat: 22.3, lng: 114.17 };
const feature = (properties, coordinates = [114.1455, 22.2759]) => ({
  geometry: { coordinates },
  properties,
});
const found = (...features) => reply({ features });

async function find(question, ...answers) {
  const { url, requests } = await serverAnswering(...answers);
  const settings = { PHOTON_URL: url, PHOTON_AUTHORIZATION: 'Basic key' };
  return { places: await createProviders((name) => settings[name]).places.find(question), requests };
}

test('a search sends its text as text, its bias as lat and lon, and its language as a header', async () => {
  const { places, requests } = await find({ query: '카페 & bar #1', near, language: 'ko' }, found());
  expect(places).toEqual([]);
  expect(requests).toEqual([
    {
      path: '/api',
      query: { q: '카페 & bar #1', lat: '22.300000', lon: '114.170000', limit: '12' },
      headers: expect.objectContaining({ 'accept-language': 'ko', authorization: 'Basic key' }),
    },
  ]);
});

test('a place has its city, a second line, its territory’s own code and its time zone', async () => {
  const peak = feature({ name: 'The Peak', street: 'Peak Road', city: 'Hong Kong', countrycode: 'CN' });
  expect((await find({ query: 'peak' }, found(peak))).places).toEqual([
    {
      name: 'The Peak',
      city: 'Hong Kong',
      detail: 'Peak Road, Hong Kong',
      lat: 22.2759,
      lng: 114.1455,
      countryCode: 'HKG',
      timeZone: 'Asia/Hong_Kong',
    },
  ]);
});

test.each([
  ['Petra', [35.4444, 30.3285], 'Asia/Amman'],
  ['Gjirokastër', [20.1389, 40.0758], 'Europe/Tirane'],
  ['Haparanda', [24.1368, 65.8355], 'Europe/Stockholm'],
  ['Tornio', [24.1466, 65.8481], 'Europe/Helsinki'],
])('%s, near a border, has the time of its own side', async (name, coordinates, timeZone) => {
  const { places } = await find({ query: name }, found(feature({ name }, coordinates)));
  expect(places).toMatchObject([{ timeZone }]);
});

test('an address is named by its street, look-alikes are dropped, and so is what cannot be shown', async () => {
  const answer = found(
    feature({ housenumber: '8', street: 'Harbour Road', country: 'Australia' }),
    feature({ name: 'Perth', city: 'Perth', country: 'Australia' }),
    feature({ name: 'Perth', type: 'city', country: 'Australia' }),
    feature({ name: 'Perth', state: 'Scotland', city: 7 }),
    feature({}),
    feature({ name: 'Nowhere' }, [22, 114]),
  );
  expect((await find({ query: 'perth' }, answer)).places).toMatchObject([
    { name: '8 Harbour Road', detail: 'Australia' },
    { name: 'Perth', detail: 'Australia' },
    { name: 'Perth', detail: 'Scotland', city: null },
  ]);
});

test('"near me" asks for sights first, and widens only when there are none', async () => {
  const trail = found(feature({ name: 'Trail' }));
  expect((await find({ near }, trail)).requests).toHaveLength(1);

  const { places, requests } = await find({ near }, found(), trail);
  expect(places).toMatchObject([{ name: 'Trail' }]);
  expect(requests[0]).toMatchObject({
    path: '/reverse',
    query: { include: expect.stringContaining('osm.tourism') },
  });
  expect(requests[1].query).toEqual({ lat: '22.300000', lon: '114.170000', radius: '25', limit: '12' });
});

test.each([
  ['400', reply({ features: [] }, 400)],
  ['HTML', reply('<h1>Welcome</h1>')],
  ['no features', reply({})],
  ['only unreadable features', found({ properties: { name: 'Adrift' } })],
  ['silence', () => undefined],
])('%s is the provider’s failure', async (_what, answer) => {
  await expect(find({ query: 'peak' }, answer)).rejects.toThrow(ProviderError);
});
