import { simulate } from './simulate';

const first = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const count = Number(process.env.SIMULATION_SEEDS ?? 200);
/** Kills a device while it erases a trip, before its list of trips has ever arrived. */
const RARE_SEED = 9627;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([...Array.from({ length: count }, (_, index) => first + index), RARE_SEED])(
  'five devices lose nothing, double nothing and converge: seed %i',
  (seed) => simulate(seed, jest.advanceTimersByTimeAsync),
);
