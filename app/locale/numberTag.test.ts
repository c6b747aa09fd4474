import { printAmount, readAmount } from '@wayhuddle/domain';
import { numberTag } from './numberTag';

test.each([
  ['de', 'US', '.', '1,234,567.50'],
  ['ko', 'DE', ',', '1.234.567,50'],
  ['de', 'DE', ',', '1.234.567,50'],
  ['en', 'IN', '.', '12,34,567.50'],
])(
  'a phone in %s with region %s reads and prints the mark on its pad, "%s"',
  (languageCode, regionCode, decimalSeparator, printed) => {
    const tag = numberTag({ languageCode, regionCode, decimalSeparator });
    expect(readAmount(`12${decimalSeparator}345`, 'JOD', tag)).toEqual({ ok: true, value: '12.345' });
    expect(printAmount('1234567.5', 'USD', tag)).toBe(printed);
  },
);
