import { mapsLink, noPlace } from './stopPlace';

const typed = { ...noPlace, placeName: 'Tom & Jo’s (2F) #1' };
const found = { ...typed, lat: 1e-7, lng: -0.127 };
const name = 'Tom%20%26%20Jo%E2%80%99s%202F%20%231';

test.each([
  ['ios', found, `maps://?ll=0.000000,-0.127000&q=${name}`],
  ['ios', typed, `maps://?q=${name}`],
  ['android', found, `geo:0.000000,-0.127000?q=0.000000,-0.127000(${name})`],
  ['android', typed, `geo:0,0?q=${name}`],
  ['android', { ...noPlace, placeName: '🍜 \ud83c' }, 'geo:0,0?q=%F0%9F%8D%9C'],
])('a name stays text in a maps link on %s', (platform, place, link) => {
  expect(mapsLink(place, platform)).toBe(link);
});
