import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Refusal } from '@wayhuddle/domain';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { liveToasts } from '../../components/overlays/toasts';
import { motion } from '../../theme/metrics';
import { SwipeList } from './SwipeList';
import { SwipeRow } from './SwipeRow';

jest.useFakeTimers();

async function deleteByScreenReader(name, onDelete) {
  render(
    <GestureHandlerRootView>
      <SwipeList
        data={['Taxi', 'Tea'].map((key) => ({ key, type: 'row' }))}
        renderItem={({ item: { key } }) => (
          <SwipeRow
            testID="row"
            rowKey={key}
            position="only"
            onPress={jest.fn()}
            onDelete={() => onDelete(key)}
          >
            <Text>{key}</Text>
          </SwipeRow>
        )}
      />
    </GestureHandlerRootView>,
  );
  const row = screen.getByRole('button', { name });
  const [action] = row.props.accessibilityActions;
  expect(action.label).toBe('Delete');
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await act(() => jest.advanceTimersByTimeAsync(motion.regular));
}

test('a screen reader deletes a row without a swipe', async () => {
  const onDelete = jest.fn().mockResolvedValue(undefined);
  await deleteByScreenReader('Tea', onDelete);
  expect(onDelete.mock.calls).toEqual([['Tea']]);
});

test('a deletion that cannot be stored says so, and leaves the row shut', async () => {
  await deleteByScreenReader('Taxi', () => Promise.reject(new Refusal('limit-reached', 'Out of storage')));
  expect(liveToasts.getState()).toMatchObject([{ message: 'Out of storage' }]);
  expect(screen.queryByText('Delete')).toBeNull();
});
