import { anExpense, aPayment } from '../../../../test/support/money';
import { expenseSchema, paymentSchema } from '../records/shared';
import { regionCurrencies } from '../tables/regionCurrencies';
import { countryName, currencyCodes, currencyName, isCurrency, minorDigits, regionCurrency } from '.';

describe('the money of a record', () => {
  it('is stored in one spelling', () => {
    const expense = anExpense({
      amount: '07.40',
      rateToTrip: '1.0',
      exactAmounts: { ana: '7.00', ben: '0.40' },
    });
    expect(expenseSchema.parse(expense)).toMatchObject({
      amount: '7.4',
      rateToTrip: '1',
      exactAmounts: { ana: '7', ben: '0.4' },
    });
  });

  it.each([
    [{ amount: '0.00' }, 'amount', /above zero/],
    [{ amount: '-5' }, 'amount', /above zero/],
    [{ amount: '1e3' }, 'amount', /as a number/],
    [{ amount: '' }, 'amount', /as a number/],
    [{ amount: 5 }, 'amount', /Enter an amount/],
    [{ amount: null }, 'amount', /Enter an amount/],
    [{ amount: '12.345' }, 'amount', /EUR takes at most 2 decimals/],
    [{ amount: '1.2345', currency: 'JOD' }, 'amount', /at most 3 decimals/],
    [{ amount: '100000000000' }, 'amount', /under 100,000,000,000/],
    [{ amount: '100000000', rateToTrip: '1000', rateCurrency: 'KRW' }, 'amount', /converted amount/],
    [{ currency: 'ABC', rateCurrency: 'EUR' }, 'currency', /Choose a currency/],
    [{ rateCurrency: 'constructor' }, 'rateCurrency', /Choose a currency/],
    [{ rateToTrip: '1.1' }, 'rateToTrip', /must be 1/],
    [{ rateToTrip: 'x' }, 'rateToTrip', /as a number/],
    [{ rateToTrip: '0.00000000001', rateCurrency: 'USD' }, 'rateToTrip', /10 decimals/],
    [{ exactAmounts: {} }, 'exactAmounts', /less than/],
    [{ exactAmounts: { ana: '5', ben: '5.01' } }, 'exactAmounts', /more than/],
    [{ exactAmounts: { ana: 'x' } }, 'exactAmounts.ana', /as a number/],
    [{ exactAmounts: { ana: '4.995', ben: '5.005' } }, 'exactAmounts.ana', /2 decimals/],
  ])('refuses %j at %s', (fields, path, cause) => {
    const [issue] = expenseSchema.safeParse(anExpense(fields)).error.issues;
    expect(issue).toMatchObject({ path: path.split('.'), message: expect.stringMatching(cause) });
  });

  it('gives a payment the decimals of its currency', () => {
    expect(paymentSchema.safeParse(aPayment({ amount: '1.005', currency: 'KWD' })).success).toBe(true);
    expect(paymentSchema.safeParse(aPayment({ amount: '1.005' })).success).toBe(false);
  });
});

describe('the tables', () => {
  it('follow ISO 4217', () => {
    expect(currencyCodes.filter((code) => minorDigits(code) === 3).join(' ')).toBe(
      'BHD IQD JOD KWD LYD OMR TND',
    );
    expect(['KRW', 'ISK', 'IDR', 'HUF'].map(minorDigits)).toEqual([0, 0, 2, 2]);
    expect(['XCG', 'XOF', 'BGN', 'XAU'].map(isCurrency)).toEqual([true, true, false, false]);
    expect(currencyName('KRW')).toBe('South Korean Won');
  });

  it('list ISO’s funds, after the currencies that they are named for', () => {
    expect(['USN', 'UYI', 'XAD', 'CLF'].map(isCurrency)).toEqual([true, true, true, false]);
    expect(minorDigits('UYI')).toBe(0);
    expect(currencyCodes.filter((code) => currencyName(code).includes('Euro'))).toEqual(['EUR', 'CHE']);
  });

  it('give every region a currency that can be chosen', () => {
    expect(['KR', 'bg', 'AQ', null].map(regionCurrency)).toEqual(['KRW', 'EUR', 'USD', 'USD']);
    expect(Object.values(regionCurrencies).filter((code) => !isCurrency(code))).toEqual([]);
  });

  it('name countries as travellers do', () => {
    expect(['KOR', 'HKG', 'MAC', 'XKX'].map(countryName).join()).toBe('South Korea,Hong Kong,Macau,Kosovo');
  });
});
