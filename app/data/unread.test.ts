import { createElement } from 'react';
import { act, create } from 'react-test-renderer';
import { changesBy } from '../../test/simulation/changes';
import { startRun } from '../../test/simulation/run';
import { MemoryStorage } from '../../test/simulation/storage';
import { aMessage } from '../../test/support/chat';
import { chatScope, pathOf } from '../sync/ports';
import { setAccount } from './runtime';
import { useSession, useViews } from './stores';
import { saveReadMarker, useMarkSeen } from './unread';

Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: true, IS_REACT_NATIVE_TEST_ENVIRONMENT: true });

/** Mina's phone, just after a message was on its screen. */
async function afterReading(tripId) {
  const userId = 'mina';
  const run = await startRun({ storage: new MemoryStorage(), userId, writerId: 'phone' });
  const { engine, vault } = run;
  const members = { collection: 'members', tripId };
  const goodbye = aMessage({ text: 'Goodbye', sentAt: 20 });
  await engine.submit([changesBy(userId, tripId).trip()]);
  await engine.adopt(members, { id: userId, rev: 1, role: 'member', joinedAt: 10, lastReadAt: 10 });
  await engine.adopt(chatScope(tripId), goodbye);
  await run.open(tripId);
  setAccount({ userId, engine, vault });
  useSession.setState({ userId });
  for (const scope of [members, chatScope(tripId)])
    useViews.setState({ [pathOf(scope)]: engine.view(scope) });

  const Chat = () => createElement('chat', { markSeen: useMarkSeen(tripId) });
  const screen = await act(async () => create(createElement(Chat)));
  await act(async () => screen.root.findByType('chat').props.markSeen(goodbye));
  await act(async () => screen.unmount());
  return { engine, write: jest.spyOn(engine, 'supersede') };
}

test('closing the chat writes how far it was read, once', async () => {
  const { write } = await afterReading('korea');
  saveReadMarker('korea');
  saveReadMarker('korea');
  expect(write.mock.calls).toMatchObject([[{ changes: { lastReadAt: 20 } }]]);
});

test('nothing is written to a trip that has left the device meanwhile', async () => {
  const { engine, write } = await afterReading('jeju');
  await engine.forgetTrip('jeju');
  saveReadMarker('jeju');
  expect(write).not.toHaveBeenCalled();
});
