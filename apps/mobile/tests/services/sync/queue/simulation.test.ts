import { createStage, runSchedule } from './simulation/schedule';

const SCHEDULES = Number(process.env.SCHEDULES ?? 200);
const PER_TEST = 100;
const firstSeeds = Array.from({ length: SCHEDULES / PER_TEST }, (_, index) => index * PER_TEST + 1);

test.each(firstSeeds)('nothing is lost or doubled in the schedules from seed %i', async first => {
  const stage = await createStage();
  const outcomes = [];
  for (let seed = first; seed < first + PER_TEST; seed++) {
    outcomes.push(await runSchedule(stage, seed));
  }
  await stage.backend.close();

  const neverHappened = Object.keys(outcomes[0]).filter(kind =>
    outcomes.every(each => !each[kind])
  );
  expect(neverHappened).toEqual([]);
});
