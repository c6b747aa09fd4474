import { emailSchema, signInCodeSchema } from './calls';
import { displayNameSchema } from './records/fields';
import { foldForSearch, toAsciiDigits } from './text';

test('digits of any script become ASCII', () => {
  expect(toAsciiDigits('٠١٩ ۴۵ १२ ๗ ８ 𝟡𝟢')).toBe('019 45 12 7 8 90');
});

test('searching ignores case and accents, but not Hangul finals or kana voicing', () => {
  expect(foldForSearch('CAFÉ İzmir Ｗｉｆｉ')).toBe('cafe izmir wifi');
  expect(foldForSearch('Łódź, Tromsø, Đà Nẵng, Straße, ΟΔΟΣ, kapı')).toBe(
    'lodz, tromso, da nang, strasse, οδοσ, kapi',
  );
  expect(foldForSearch('감천')).not.toContain(foldForSearch('가'));
  expect(foldForSearch('ガス')).not.toContain(foldForSearch('カ'));
});

test('length is counted in code units, as the rules count it', () => {
  expect(displayNameSchema.safeParse('🙂'.repeat(15)).success).toBe(true);
  expect(displayNameSchema.safeParse('🙂'.repeat(16)).success).toBe(false);
});

test('an e-mail is one address, trimmed and in lower case', () => {
  expect(emailSchema.parse(' Mina＠Example.COM\n')).toBe('mina@example.com');
  for (const text of [
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@example.com',
    'Mina <a@example.com>',
  ]) {
    expect(emailSchema.safeParse(text).success).toBe(false);
  }
});

test('a sign-in code may be pasted with spaces or typed in another script', () => {
  expect(signInCodeSchema.parse(' 012 345 ')).toBe('012345');
  expect(signInCodeSchema.parse('０１２３４５')).toBe('012345');
  expect(signInCodeSchema.safeParse('12345').success).toBe(false);
});
