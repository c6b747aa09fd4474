import { liveToasts, showToast } from './toasts';

const shown = () => liveToasts.getState().at(-1);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimers());

test('after an Undo, the earlier toast is back with what is left of its own time', () => {
  const undoTea = jest.fn();
  const undoTaxi = jest.fn();
  showToast({ message: 'Tea', onAction: undoTea, durationMs: 5000 });
  jest.advanceTimersByTime(2000);
  showToast({ message: 'Taxi', onAction: undoTaxi, durationMs: 5000 });

  shown().onAction();
  expect(undoTaxi).toHaveBeenCalledTimes(1);
  expect(shown().message).toBe('Tea');
  expect(shown().endsAt - performance.now()).toBe(3000);

  jest.advanceTimersByTime(3000);
  expect(shown()).toBeUndefined();
  expect(undoTea).not.toHaveBeenCalled();
});

test('other news waits for an Undo to run out, and then has all of its own time', () => {
  showToast({ message: 'Deleted', durationMs: 5000, countdown: true });
  showToast({ message: 'Copied', durationMs: 4000 });
  jest.advanceTimersByTime(4999);
  expect(shown().message).toBe('Deleted');
  jest.advanceTimersByTime(4000);
  expect(shown().message).toBe('Copied');
  jest.advanceTimersByTime(1);
  expect(shown()).toBeUndefined();
});

test('an action runs once, and never after its toast was dismissed', () => {
  const onAction = jest.fn();
  showToast({ message: 'Tea', onAction });
  const tappedTwice = shown();
  tappedTwice.onAction();
  tappedTwice.onAction();

  const dismiss = showToast({ message: 'Taxi', onAction });
  const dismissed = shown();
  dismiss();
  dismissed.onAction();

  expect(onAction).toHaveBeenCalledTimes(1);
});
