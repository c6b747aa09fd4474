import { simulate } from './simulate';

const first = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const count = Number(process.env.SIMULATION_SEEDS ?? 200);
const { random } = Math;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-05-01T09:00Z') }));
afterEach(() => {
  jest.useRealTimers();
  Math.random = random;
});

test.each(Array.from({ length: count }, (_, index) => first + index))(
  'five devices lose nothing, double nothing and converge: seed %i',
  (seed) => simulate(seed, jest.advanceTimersByTimeAsync),
);
