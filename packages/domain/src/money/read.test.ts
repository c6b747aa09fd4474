import fc from 'fast-check';
import { anyDecimal, seeded } from '../../../../test/support/money';
import {
  amountSchema,
  currencyCodes,
  minorDigits,
  printAmount,
  printMoney,
  printRate,
  printSigned,
  printToEdit,
  readAmount,
  readRate,
} from '.';

describe('reading an amount', () => {
  it.each([
    ['7,40', 'USD', '7.4'],
    ['7.40', 'USD', '7.4'],
    ['1.234,56', 'EUR', '1234.56'],
    ['1,234.56', 'EUR', '1234.56'],
    ['1 234,56 €', 'EUR', '1234.56'],
    ['CHF 1’234.50', 'CHF', '1234.5'],
    ['1.234.567', 'IDR', '1234567'],
    ['₹1,23,456', 'INR', '123456'],
    ['Rs.500', 'INR', '500'],
    ['Rs. 50', 'INR', '50'],
    ['S/.50', 'PEN', '50'],
    ['$.50', 'USD', '0.5'],
    ['R$ 5', 'BRL', '5'],
    ['US$5', 'USD', '5'],
    ['5 $US', 'USD', '5'],
    ['S$5', 'SGD', '5'],
    ['$5', 'MXN', '5'],
    ['£5', 'EGP', '5'],
    ['￥500', 'JPY', '500'],
    ['¥500', 'CNY', '500'],
    ['￦500', 'KRW', '500'],
    ['₨500', 'PKR', '500'],
    ['50 ﷼', 'SAR', '50'],
    ['12,- Kč', 'CZK', '12'],
    ['45 kr.', 'DKK', '45'],
    ['20 euros', 'EUR', '20'],
    ['5000원', 'KRW', '5000'],
    ['５０００円', 'JPY', '5000'],
    ['１２．５', 'CNY', '12.5'],
    ['١٢٫٣٤٥', 'JOD', '12.345'],
    ['١٬٢٣٤', 'JOD', '1234'],
    ['१२३', 'INR', '123'],
    ['\u200f 007. ', 'USD', '7'],
    ['0,345', 'JOD', '0.345'],
    ['99,999,999,999.99', 'USD', '99999999999.99'],
  ])('reads %s %s alike on any phone', (text, currency, value) => {
    for (const locale of ['en-US', 'de-DE', 'ko-KR', 'ar-EG']) {
      expect(readAmount(text, currency, locale)).toEqual({ ok: true, value });
    }
  });

  it.each([
    ['10,000', 'KRW', 'ko-KR', '10000'],
    ['10,000', 'KRW', 'en-US', '10000'],
    ['10.000', 'KRW', 'de-DE', '10000'],
    ['12.345', 'JOD', 'en-US', '12.345'],
    ['12,345', 'JOD', 'de-DE', '12.345'],
  ])('lets the locale decide the lone mark in %s %s (%s)', (text, currency, locale, value) => {
    expect(readAmount(text, currency, locale)).toEqual({ ok: true, value });
  });

  it.each([
    [['', '  '], /^Enter an amount$/],
    [['0', '0,00', '-5', '−5', '$-5', '5-'], /above zero/],
    [['ten', '.', 'Infinity'], /in digits/],
    [['1e3', '0x10', '5만', '3万円', '10²', '1½', '2+3', '12€50', '50¢', '(5)', '5%', '. 5'], /only digits/],
    [['10k', '1.5M', '5k$', '1,5 M$'], /in full/],
    [['1.2.3', '12 50', '1,,000', '1,23.4', '1.234,567.8', '1,000,'], /one decimal mark/],
    [['12.345', '10.000', '0,345', '1234,567'], /USD takes at most 2 decimals/],
    [['100,000,000,000'], /under 100,000,000,000/],
    [['10 EUR'], /Choose EUR/],
    [['€10', '10 ₩', '5000원', 'R$ 5', 'NZ$5', '20 euros'], /is not USD/],
    [['9'.repeat(70)], /too long/],
  ])('names what is wrong with %j', (texts, cause) => {
    for (const text of texts) {
      expect(readAmount(text, 'USD', 'en-US')).toEqual({ ok: false, reason: expect.stringMatching(cause) });
    }
  });

  it('asks where three decimals would be valid too', () => {
    expect(readAmount('1,085', 'JOD', 'en-US').reason).toContain('1085 or 1.085?');
    expect(readRate('1,085', 'en-US').reason).toContain('1085 or 1.085?');
    expect(readRate('1.085', 'de-DE').reason).toContain('1085 or 1,085?');
  });

  it('keeps every typed digit, in an amount that the server accepts', () => {
    const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0011259., -$e') }), (text) => {
        const reading = readAmount(text, 'USD', 'en-US');
        fc.pre(reading.ok);
        expect(amountSchema.parse(reading.value)).toBe(reading.value);
        expect(significant(reading.value)).toBe(significant(text));
      }),
      seeded,
    );
  });
});

describe('reading a rate', () => {
  it.each(['de-DE', 'en-US'])('takes either mark and up to 10 decimals (%s)', (locale) => {
    expect(readRate('0,925', locale)).toEqual({ ok: true, value: '0.925' });
    expect(readRate('1350 KRW', locale)).toEqual({ ok: true, value: '1350' });
    expect(readRate('0.0000000001', locale)).toEqual({ ok: true, value: '0.0000000001' });
    expect(readRate('0.00000000001', locale).reason).toBe('A rate takes at most 10 decimals');
  });
});

describe('printing', () => {
  it.each([
    ['23500', 'KRW', 'en-US', '23,500 KRW'],
    ['10.5', 'KRW', 'en-US', '10.50 KRW'],
    ['1234.5', 'EUR', 'de-DE', '1.234,50 EUR'],
    ['12.345', 'JOD', 'en-US', '12.345 JOD'],
    ['1085', 'IQD', 'en-US', '1,085.000 IQD'],
    ['99999999999999999.99', 'USD', 'en-US', '99,999,999,999,999,999.99 USD'],
  ])('shows %s %s in its ISO digits (%s)', (amount, currency, locale, text) => {
    expect(printMoney(amount, currency, locale)).toBe(text);
  });

  it('signs a balance', () => {
    const printed = ['0.05', '-620', '0'].map((net) => printSigned(net, 'EUR', 'en-US'));
    expect(printed).toEqual(['+0.05', '−620.00', '0.00']);
  });

  const locales =
    'en-US en-IN en-ZA de-DE de-CH fr-FR es-ES pt-BR pl-PL ko-KR ar-EG ar-MA fa-IR bn-BD my-MM'.split(' ');

  it.each(locales)('writes numbers as %s does', (locale) => {
    const formatter = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    for (const amount of [0.5, 999, 1000, 12345.67, 1234567890]) {
      expect(printAmount(String(amount), 'EUR', locale)).toBe(formatter.format(amount));
    }
  });

  it.each(locales)('prints only what reads back as itself in %s', (locale) => {
    const anyMoney = fc
      .oneof(fc.constantFrom('KRW', 'JOD'), fc.constantFrom(...currencyCodes))
      .chain((currency) =>
        fc.tuple(fc.constant(currency), anyDecimal(11, Math.max(2, minorDigits(currency)))),
      );
    fc.assert(
      fc.property(anyMoney, anyDecimal(11, 10), ([currency, value], rate) => {
        for (const print of [printAmount, printMoney, printSigned, printToEdit]) {
          expect(readAmount(print(value, currency, locale), currency, locale)).toEqual({ ok: true, value });
        }
        expect(readRate(printRate(rate, locale), locale)).toEqual({ ok: true, value: rate });
      }),
      seeded,
    );
  });
});
