const region =
  (alpha2: string, countryCode: string, timeZone: string) => (city: string, lat: number, lng: number) => ({
    city,
    lat,
    lng,
    alpha2,
    countryCode,
    timeZone,
  });

const korea = region('KR', 'KOR', 'Asia/Seoul');
const japan = region('JP', 'JPN', 'Asia/Tokyo');
const britain = region('GB', 'GBR', 'Europe/London');
const kosovo = region('XK', 'XKX', 'Europe/Belgrade');
const italy = region('IT', 'ITA', 'Europe/Rome');
const portugal = region('PT', 'PRT', 'Europe/Lisbon');
const unitedStates = (timeZone: string) => region('US', 'USA', timeZone);

/** Real places, at approximate coordinates. */
export const landmarks = {
  'Incheon International Airport': korea('Incheon', 37.4602, 126.4407),
  'Gyeongbokgung Palace': korea('Seoul', 37.5796, 126.977),
  'Bukchon Hanok Village': korea('Seoul', 37.5826, 126.9836),
  'Gwangjang Market': korea('Seoul', 37.5701, 126.9997),
  'Myeongdong Cathedral': korea('Seoul', 37.5633, 126.9873),
  'N Seoul Tower': korea('Seoul', 37.5512, 126.9882),
  'National Museum of Korea': korea('Seoul', 37.524, 126.9803),
  'Yeouido Hangang Park': korea('Seoul', 37.5284, 126.9331),
  'Seoul Station': korea('Seoul', 37.5547, 126.9707),
  'Busan Station': korea('Busan', 35.1151, 129.0415),
  'Jagalchi Market': korea('Busan', 35.0967, 129.0305),
  'Gamcheon Culture Village': korea('Busan', 35.0975, 129.0106),
  'Gwangalli Beach': korea('Busan', 35.1532, 129.1186),
  'Haeundae Beach': korea('Busan', 35.1587, 129.1604),
  'Gimhae International Airport': korea('Busan', 35.1795, 128.9382),
  'Fukuoka Airport': japan('Fukuoka', 33.5859, 130.4507),
  'Hakata Station': japan('Fukuoka', 33.5897, 130.4207),
  Nakasu: japan('Fukuoka', 33.5917, 130.4072),
  'Kushida Shrine': japan('Fukuoka', 33.593, 130.4106),
  'Ohori Park': japan('Fukuoka', 33.5862, 130.3764),
  'Fukuoka Tower': japan('Fukuoka', 33.5933, 130.3515),
  'Dazaifu Tenmangu': japan('Dazaifu', 33.5215, 130.5349),
  'Victoria Peak': region('HK', 'HKG', 'Asia/Hong_Kong')('Hong Kong', 22.2759, 114.1455),
  'Senado Square': region('MO', 'MAC', 'Asia/Macau')('Macau', 22.1935, 113.5398),
  'Castillo San Felipe del Morro': region('PR', 'PRI', 'America/Puerto_Rico')('San Juan', 18.4709, -66.1236),
  'Bayfront Park': unitedStates('America/New_York')('Miami', 25.7753, -80.1862),
  'Griffith Observatory': unitedStates('America/Los_Angeles')('Los Angeles', 34.1184, -118.3004),
  'Waikiki Beach': unitedStates('Pacific/Honolulu')('Honolulu', 21.2767, -157.8271),
  'Fountains of Bellagio': unitedStates('America/Los_Angeles')('Las Vegas', 36.1127, -115.1742),
  'Zion National Park': unitedStates('America/Denver')('Springdale', 37.2002, -112.987),
  'Strasbourg Cathedral': region('FR', 'FRA', 'Europe/Paris')('Strasbourg', 48.5819, 7.751),
  'Kehl Station': region('DE', 'DEU', 'Europe/Berlin')('Kehl', 48.5765, 7.8073),
  'National Library of Kosovo': kosovo('Pristina', 42.6575, 21.1623),
  'Prizren Fortress': kosovo('Prizren', 42.2095, 20.7456),
  'British Museum': britain('London', 51.5194, -0.127),
  'Edinburgh Castle': britain('Edinburgh', 55.9486, -3.1999),
  'Lago di Braies': italy('Braies', 46.6947, 12.0854),
  'Rifugio Lagazuoi': italy("Cortina d'Ampezzo", 46.5277, 12.0081),
  'Belém Tower': portugal('Lisbon', 38.6916, -9.216),
  'São Jorge Castle': portugal('Lisbon', 38.7139, -9.1335),
};
export type LandmarkName = keyof typeof landmarks;
