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
