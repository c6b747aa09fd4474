import {
  type Balance,
  balancesOf,
  type Books,
  lookAlikePayments,
  type LookAlikes,
  newestEntryFirst,
  type Payment,
  suggestedPayments,
} from '@wayhuddle/domain';
import { segmentPosition, type SegmentPosition } from '../../../components/Card';
import { countOf } from '../../../locale/words';
import { signedFigure } from '../wording';

type Suggestion = ReturnType<typeof suggestedPayments>[number];

export type BalanceRow = { key: string } & (
  | { type: 'heading'; title: string; trailing?: string }
  | { type: 'lookAlikes'; pair: LookAlikes }
  | { type: 'net'; balance: Balance; reach: number; longestNet: number; position: SegmentPosition }
  | { type: 'settled' }
  | { type: 'suggestion'; suggestion: Suggestion; position: SegmentPosition }
  | { type: 'payment'; payment: Payment; position: SegmentPosition }
  | { type: 'tableHead' }
  | { type: 'paidAndShare'; balance: Balance; position: SegmentPosition }
);

const heading = (key: string, title: string, trailing?: string): BalanceRow => ({
  type: 'heading',
  key: `heading ${key}`,
  title,
  trailing,
});

const card = <Item>(items: Item[], toRow: (item: Item, position: SegmentPosition) => BalanceRow) =>
  items.map((item, index) => toRow(item, segmentPosition(index, items.length)));

/** The whole Balances screen as one list. Of the suggested payments, the user's own come first. */
export function balanceRows(books: Books, userId: string): BalanceRow[] {
  const { currency } = books.trip;
  const balances = balancesOf(books);
  const extremes = [...balances.slice(0, 1), ...balances.slice(-1)];
  const widest = Math.max(...extremes.map(({ net }) => Math.abs(Number(net)))) || 1;
  const longestNet = Math.max(...extremes.map(({ net }) => signedFigure(net, currency).length));
  const isMine = ({ from, to }: Suggestion) => Number(from === userId || to === userId);
  const suggestions = suggestedPayments(balances, currency).sort((a, b) => isMine(b) - isMine(a));
  const payments = books.payments.filter(({ deleted }) => !deleted).sort(newestEntryFirst);

  return [
    ...card(lookAlikePayments(books), (pair) => ({ type: 'lookAlikes', key: `alike ${pair.keep.id}`, pair })),
    heading('nets', 'Who is owed, who owes', currency),
    ...card(balances, (balance, position) => ({
      type: 'net',
      key: `net ${balance.personId}`,
      balance,
      reach: Number(balance.net) / widest,
      longestNet,
      position,
    })),
    suggestions.length > 0
      ? heading('settle', `Settle up in ${countOf(suggestions.length, 'payment')}`)
      : { type: 'settled', key: 'all settled' },
    ...card(suggestions, (suggestion, position) => ({
      type: 'suggestion',
      key: `${suggestion.from} pays ${suggestion.to}`,
      suggestion,
      position,
    })),
    ...(payments.length > 0 ? [heading('payments', 'Payments made')] : []),
    ...card(payments, (payment, position) => ({ type: 'payment', key: payment.id, payment, position })),
    heading('table', 'Paid and share', currency),
    { type: 'tableHead', key: 'table head' },
    ...card(balances, (balance) => ({
      type: 'paidAndShare',
      key: `paid ${balance.personId}`,
      balance,
      position: balance === balances.at(-1) ? 'last' : 'middle',
    })),
  ];
}
