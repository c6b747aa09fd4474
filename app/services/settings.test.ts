import { checkSettings } from './settings';

const complete = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west1',
  EXPO_PUBLIC_BUGSNAG_API_KEY: 'key',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SUPPORT_URL: 'mailto:help@example.com',
};

test('complete settings pass', () => {
  expect(checkSettings(complete)).toEqual(complete);
});

test('each missing or invalid setting is named', () => {
  const broken = { ...complete, EXPO_PUBLIC_BUGSNAG_API_KEY: undefined, EXPO_PUBLIC_TERMS_URL: 'terms' };
  expect(() => checkSettings(broken)).toThrow(
    'settings: EXPO_PUBLIC_BUGSNAG_API_KEY, EXPO_PUBLIC_TERMS_URL.',
  );
});
