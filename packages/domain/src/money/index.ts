export { countryName, regionCurrency } from '../tables';
export { apportion } from './apportion';
export * from './balances';
export { changeTripCurrency, convertedAmount, needsRate, type TripMoney } from './convert';
export { currencyCodes, currencyName, isCurrency, minorDigits } from './currency';
export * from './defaults';
export * from './ledger';
export * from './lookAlikes';
export { partsOf } from './parts';
export { everyoneIn, personBehind } from './people';
export * from './print';
export * from './read';
export * from './reconcile';
export {
  amountLeft,
  amountSchema,
  checkMoney,
  checkParties,
  currencySchema,
  formerRateSchema,
  rateSchema,
} from './schemas';
export * from './settle';
export { equalShares, lateJoiners, sharesToSave, type Split, splitToEdit } from './split';
