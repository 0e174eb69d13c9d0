import {play, shortestOf} from './story';

const STEPS = Number(process.env.SIMULATION_STEPS ?? 500);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

/** A later count would hide a fault, so stories are short. Each test plays a few side by side. */
const STORY_LENGTHS = [50, 100, 150, 200];
const STEPS_PER_SEED = 500;
const SHORTENING_MS = 30_000;

const seeds = Array.from({length: Math.ceil(STEPS / STEPS_PER_SEED)}, (_, n) => FIRST_SEED + n);

jest.setTimeout(SHORTENING_MS + 120_000);

test.each(seeds)('the books equal the truth, however phones sync (seed %i)', async seed => {
  const stories = await Promise.all(
    STORY_LENGTHS.map(length =>
      play(Array.from({length}, (_, step) => `${seed} ${length} ${step}`)),
    ),
  );

  const failed = stories.find(story => story.faults.length > 0);
  const {told = [], faults = []} = failed ? await shortestOf(failed, SHORTENING_MS) : {};
  expect([...told, ...faults]).toEqual([]);
});
