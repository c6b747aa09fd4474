import { choose, confirm, inform, openDialogs } from './dialogs';

const front = () => openDialogs.getState()[0];
const tap = (label) =>
  front()
    .buttons.find((button) => button.label === label)
    .onPress();

test('dialogs asked together take turns, and each gets its own answer', async () => {
  const deleting = confirm({ title: 'Delete?', confirmLabel: 'Delete' });
  const leaving = confirm({ title: 'Leave?', confirmLabel: 'Leave' });
  const moving = choose({
    title: 'Move the stops?',
    choices: [
      { value: 'move', label: 'Move' },
      { value: 'keep', label: 'Keep' },
    ],
  });

  tap('Delete');
  front().dismiss();
  tap('Keep');

  expect(await Promise.all([deleting, leaving, moving])).toEqual([true, false, 'keep']);
  expect(front()).toBeUndefined();
});

test('a notice has nothing to cancel', async () => {
  const told = inform({ title: 'You were removed' });
  expect(front().buttons.map(({ label }) => label)).toEqual(['OK']);
  tap('OK');
  await told;
});
