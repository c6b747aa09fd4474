import { aPayment } from '../../../test/support/money';
import { stop } from '../../../test/support/stops';
import { reconcilerOf } from './reconcile';

const opened = stop('10:00-11:00');
const saved = (theirs, mine) =>
  reconcilerOf('stops')(opened, { ...opened, ...mine }, { ...opened, ...theirs });
const moved = { date: '2027-05-03' };
const afternoon = { startTime: '14:00', endTime: '15:00' };

it.each([
  ['a day and an end', moved, { endTime: '12:00' }],
  ['new times and a day', afternoon, moved],
  ['a start and an end', { startTime: '09:00' }, { endTime: '12:00' }],
  ['new times and a title', afternoon, { title: 'Lunch' }],
])('keeps both of %s', (_what, theirs, mine) => {
  expect(saved(theirs, mine)).toEqual({ ...opened, ...theirs, ...mine });
});

it('keeps my times, on their day, where their start would come after my end', () => {
  expect(saved({ ...moved, ...afternoon }, { endTime: '12:00' })).toEqual({
    ...opened,
    ...moved,
    endTime: '12:00',
  });
});

it('does not put my end on their next day', () => {
  expect(saved({ endTime: '05:15', endsNextDay: true }, { endTime: '23:00' })).toEqual({
    ...opened,
    endTime: '23:00',
  });
});

it('keeps their payer with my payee, unless those are one person', () => {
  const payment = aPayment();
  const paidTo = (toId) =>
    reconcilerOf('payments')(payment, { ...payment, toId }, { ...payment, fromId: 'cho' });
  expect(paidTo('dee')).toMatchObject({ fromId: 'cho', toId: 'dee' });
  expect(paidTo('cho')).toMatchObject({ fromId: 'ben', toId: 'cho' });
});
