const { runMonkey } = require('./support/monkey');
const { start } = require('./support/suite');

const LAUNCHES = 10;
const STEPS_EACH = 150;

test.each([1, 2])(
  '1,500 random steps from seed %i meet no crash, dead end or lost routine',
  async seed => {
    const app = await start({
      seed: { routines: Array(6).fill({}), plus: true },
      reducedMotion: 'reduce',
    });
    const screens = new Set();
    for (let launch = 0; launch < LAUNCHES; launch += 1) {
      await app.page.getByRole('heading').first().waitFor();
      const run = await app.page.evaluate(runMonkey, {
        seed: 1000 * seed + launch,
        count: STEPS_EACH,
      });
      expect(run.fault).toBeUndefined();
      run.screens.forEach(screen => screens.add(screen));
      const before = await app.stored();
      await app.page.reload();
      expect(await app.stored()).toEqual(before);
    }
    // Which screens it meets depends on timers. This shows that it was not stuck.
    expect(screens.size).toBeGreaterThanOrEqual(12);
  },
);
