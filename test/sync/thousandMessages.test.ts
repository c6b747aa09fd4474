import { Dice } from '../simulation/dice';
import { seed, stored } from '../support/seed';
import { openPhone, type Phone } from './phone';

/** Four chats of 250, because at each write the emulator sends every listener the whole chat again. */
const SEEDS = [1, 2, 3, 4];
const SHARES = [84, 83, 83];

async function chatOverBrokenLinks(chatSeed: number) {
  const users = await Promise.all(['Reader', 'Mina', 'Jonas', 'Priya'].map((name) => seed.user(name)));
  const trip = await seed.trip(users);
  const [hello] = await seed.messages(trip, [{ text: 'Hello' }]);
  const [reader, ...senders] = await Promise.all(users.map((user) => openPhone(user, trip.id)));
  const from = (sender: Phone, phone: Phone) =>
    phone.records('messages').filter(({ senderId }) => senderId === sender.id);
  const scripts = SHARES.map((count) => Array.from({ length: count }, (_, index) => `Message ${index}`));

  async function chat(sender: Phone, index: number) {
    const dice = new Dice(chatSeed * SHARES.length + index);
    const unsaid = [...scripts[index]];
    const say = (count: number) =>
      sender.engine.submit(unsaid.splice(0, count).map((text) => sender.make.message(text)));
    const sayUntilOneLands = async (count: number) => {
      const said = scripts[index].length - unsaid.length;
      await say(count);
      await reader.until(() => from(sender, reader).length > Math.min(said, scripts[index].length - 1));
    };

    const faults = {
      async cutInMidFlow() {
        await sayUntilOneLands(1 + dice.below(45));
        sender.link.cut();
      },
      stall: () => sender.link.stall(),
      async dropAcknowledgements() {
        // Unlike a message, a reaction is done only when it is answered, so the lane is then free.
        await sender.engine.submit([sender.make.mark(hello.id, { reactions: ['👍'] })]);
        await sender.allSent();
        sender.link.dropReplies();
        await sayUntilOneLands(1 + dice.below(10));
      },
    };
    while (unsaid.length > 0) {
      for (const fault of dice.shuffled(Object.values(faults))) {
        if (unsaid.length === 0) break;
        await fault();
        await say(dice.below(20));
        if (dice.chance(0.5)) await sender.restart();
        await say(dice.below(5));
        if (dice.chance(0.5)) sender.setOnline(true);
        else sender.link.restore();
      }
    }
    await sender.allSent();
  }
  await Promise.all(senders.map(chat));

  await reader.engine.submit([reader.make.message('The end')]);
  for (const phone of [reader, ...senders]) {
    await phone.until(() => phone.records('messages').some(({ text, rev }) => text === 'The end' && rev > 0));
    await phone.engine.showMessages(trip.id, () => false);
    expect(senders.map((sender) => from(sender, phone).map(({ text }) => text))).toEqual(scripts);
    expect(phone.records('messages')).toEqual(reader.records('messages'));
    expect(phone.notices).toEqual([]);
  }
  expect((await stored.records(trip, 'messages')).map(({ rev }) => rev)).toEqual(Array(252).fill(1));
}

test.each(SEEDS)('1,000 messages each arrive once, in their sender’s order: seed %i', chatOverBrokenLinks);
