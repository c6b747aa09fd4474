import fc from 'fast-check';
import { Dice } from '../simulation/dice';

fc.configureGlobal({ seed: 1 });

// Retries wait for a random while.
beforeEach(() => {
  Math.random = new Dice(1).next;
});
