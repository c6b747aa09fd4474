import { DAY_MS, type Fields, markId, maxLength, reactionEmoji, type Trip } from '@wayhuddle/domain';
import type { Change } from '../../app/sync/engine';
import { tripsScope } from '../../app/sync/ports';
import { changesBy } from './changes';
import type { Device } from './device';
import type { Deed, World } from './world';

type Weighted = [weight: number, action: () => unknown][];

const ignore = () => undefined;

function record({ deeds }: World, device: Device, change: Change, extra: Partial<Deed> = {}, how = 'submit') {
  const run = device.run!;
  const { engine } = run;
  const saw = engine.find(change, change.recordId);
  const deed: Deed = { device, run, change, saw, state: 'unsure', ...extra };
  deeds.push(deed);
  const saving = how === 'submit' ? engine.submit([change]) : engine[how as 'hold' | 'supersede'](change);
  return saving.then(() => (deed.state = 'saved'), ignore);
}

/** What someone does with a trip open. Every shared edit carries a tag of its own in `sourceMessageId`. */
function inTrip(world: World, device: Device, { id: tripId, ownerId }: Trip): Weighted {
  const { dice, deeds, server } = world;
  const { engine, remote, records } = device.run!;
  const make = changesBy(device.userId, tripId, dice.id);
  const save = (change: Change, extra?: Partial<Deed>, how?: string) =>
    record(world, device, change, extra, how);
  const tagged = (fields: Fields = {}) => ({ ...fields, sourceMessageId: `tag${deeds.length}` });
  const mine = () => deeds.filter((deed) => deed.device === device && deed.change.tripId === tripId);
  const ownMessage = dice.pick(
    mine()
      .filter(({ change, isRisky }) => change.collection === 'messages' && !change.changes && !isRisky)
      .filter(({ change }) => engine.find(change, change.recordId))
      .slice(-3),
  )?.change;
  const message = dice.pick(records('messages', tripId).slice(-5));
  const collection = dice.pick(['expenses', 'checklist'] as const);
  const shared = dice.pick(records(collection, tripId).slice(0, 3));
  const isHolding = mine().some(({ isHeld, change }) => isHeld && change.recordId === shared?.id);
  // One person's two devices write different fields of the documents that they race for.
  const isTablet = world.devices.find(({ userId }) => userId === device.userId) !== device;

  function say() {
    const length = dice.chance(0.03) ? maxLength.message + 1 : dice.pick([0, 0, 0, maxLength.message]);
    const poll = dice.chance(0.3) ? { options: ['Yes', 'No'], multiple: false } : null;
    const text = `Message ${deeds.length}`.padEnd(length, '!');
    save(make.message(text, { poll, sentAt: engine.clock.now() }), { isRisky: length > maxLength.message });
  }
  function add() {
    const isRisky = dice.chance(0.1);
    const note = 'n'.repeat(dice.below(maxLength.note));
    if (collection === 'checklist') save(make.item(isRisky ? '' : 'Item', tagged()), { isRisky });
    else save(make.expense('Taxi', isRisky ? '-1' : '12', tagged({ note })), { isRisky });
  }
  function edit() {
    const options = {
      checklist: [{ text: dice.id() }, { ticks: { [device.userId]: dice.chance(0.5) } }],
      expenses: [{ title: dice.id() }, { shares: { [device.userId]: 1 + dice.below(9) } }],
    };
    const changes = shared.deleted ? { deleted: false } : dice.pick<Fields>(options[collection]);
    save(make.edit(collection, shared.id, tagged(changes)), { isRisky: shared.rev === 0 });
  }
  async function undo() {
    const deed = mine().findLast(({ isHeld, state }) => isHeld && state === 'saved');
    if (!deed) return;
    deed.state = 'unsure';
    deed.state = (await engine.undo(deed.change)) ? 'undone' : 'saved';
  }
  function remove() {
    const deletion = make.edit(collection, shared.id, tagged({ deleted: true }));
    save(deletion, { isRisky: shared.rev === 0, isHeld: true }, 'hold');
    if (dice.chance(0.5)) setTimeout(() => device.run?.engine === engine && undo(), dice.below(6000));
  }
  function mark() {
    const pinned = !engine.find({ collection: 'marks', tripId }, markId(message.id, device.userId))?.pinned;
    const opinion = message.poll ? { choices: [dice.below(2)] } : { reactions: [dice.pick(reactionEmoji)] };
    const isRisky = message.rev === 0 || (!isTablet && message.poll !== null);
    save(make.mark(message.id, isTablet ? { pinned } : opinion), { isRisky });
  }
  function editTrip() {
    const dates = { startDate: '2099-05-01', endDate: `2099-05-${10 + dice.below(20)}` };
    const changes = isTablet ? dates : { name: dice.id() };
    save(make.edit('trips', tripId, changes), { isRisky: ownerId !== device.userId });
  }
  function retractOldMessage() {
    const old = dice.pick(server.records({ collection: 'messages', tripId }));
    if (!old?.text.startsWith('Old')) return;
    server.put({ collection: 'messages', tripId }, { ...old, text: '', retracted: true, rev: old.rev + 1 });
  }
  async function leave() {
    await remote.call('leaveTrip', { tripId });
    const giveUp = () => mine().forEach((deed) => (deed.isGivenUp = true));
    giveUp();
    await engine.forgetTrip(tripId).then(giveUp);
  }

  return [
    [12, say],
    [0.6, () => Array.from({ length: 25 }, say)],
    [6, add],
    [0.3, () => Array.from({ length: 35 }, add)],
    [shared && !isHolding ? 12 : 0, edit],
    [shared && !isHolding ? 4 : 0, remove],
    [ownMessage ? 3 : 0, () => save(make.retraction(ownMessage), {}, 'supersede')],
    [
      ownMessage?.initial?.poll ? 2 : 0,
      () => save(make.edit('messages', ownMessage.recordId, { pollClosed: true })),
    ],
    [message ? 5 : 0, mark],
    [message?.rev ? 2 : 0, () => save(make.readUpTo(message.sentAt))],
    [ownerId === device.userId ? 4 : 0.3, editTrip],
    [1, retractOldMessage],
    [1, () => engine.showMessages(tripId, (messages) => messages.length > 250)],
    [ownerId === device.userId ? 0 : 0.7, () => leave().catch(ignore)],
  ];
}

function inApp(world: World, device: Device): Weighted {
  const { dice, server } = world;
  const { engine, remote } = device.run!;
  const trips = server.records(tripsScope);
  const other = dice.pick(trips.filter(({ memberIds }) => !memberIds.includes(device.userId)));
  const join = async () => engine.adopt(tripsScope, (await remote.call('joinTrip', { code: other.id })).trip);
  function createTrip() {
    const make = changesBy(device.userId, dice.id(), dice.id);
    void record(world, device, make.trip()).then((isSaved) => {
      if (isSaved && device.run?.engine === engine)
        record(world, device, make.item('Tickets', { sourceMessageId: dice.id() }));
    });
  }
  return [
    [trips.length < 2 ? 0.4 : 0, createTrip],
    [other ? 4 : 0, () => join().catch(ignore)],
  ];
}

function mishaps({ dice, server }: World, device: Device): Weighted {
  const { network, storage } = device;
  function breakLink() {
    const state = dice.pick(['cut', 'stalled', 'deaf', 'deaf', 'slow', 'slow'] as const);
    network.set(state);
    device.claimOnline(state !== 'cut' || dice.chance(0.3));
  }
  function mendLink() {
    network.set('open');
    if (dice.chance(0.8)) device.claimOnline(true);
  }
  function removeFromTrip() {
    const trip = dice.pick(server.records(tripsScope));
    if (trip.ownerId !== device.userId) server.leave(device.userId, trip.id);
  }
  function damage() {
    const key = dice.pick([...storage.keysWith('/chunk/'), ...storage.keysWith('/cursor')]);
    if (key) storage.values.set(key, `{${storage.values.get(key)?.slice(0, 40)}`);
    device.wasDamaged = true;
  }
  return [
    [7, breakLink],
    [6, mendLink],
    [3, () => (device.writesUntilKill = dice.below(dice.pick([4, 30])))],
    [0.5, () => device.kill()],
    [0.7, removeFromTrip],
    [0.3, () => (device.clock.skew = dice.pick([-DAY_MS, 0, DAY_MS]))],
    [0.3, () => (storage.capacity = storage.size + dice.below(20_000))],
    [0.4, damage],
  ];
}

/** One thing happens on one device. */
export function act(world: World, device: Device): void {
  const { dice } = world;
  const trip = dice.pick(device.run?.records('trips') ?? []);
  if (trip) device.look(trip.id);
  const choices: Weighted = [
    ...mishaps(world, device),
    ...(device.run ? inApp(world, device) : ([[60, () => device.launch()]] as Weighted)),
    ...(trip ? inTrip(world, device, trip) : []),
  ];
  let roll = dice.next() * choices.reduce((sum, [weight]) => sum + weight, 0);
  choices.find(([weight]) => (roll -= weight) < 0)?.[1]();
}
