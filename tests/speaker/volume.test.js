import { wait } from '../support/phone';
import { phoneWithSpeaker } from '../support/playing';

let phone;
beforeEach(async () => {
  phone = await phoneWithSpeaker();
  phone.stores.settings.update({ announcementVolume: 0.8 });
});

const level = () => Math.round(phone.kitchen.volume.level * 100);

test('the volume is left alone unless the setting is on', async () => {
  phone.stores.settings.update({ announcementVolume: null });
  await phone.play();
  expect(phone.bridge.count(/setVolume/)).toBe(0);
});

test.each([
  ['done', () => {}],
  ['Stop', () => phone.stores.playback.stop(phone.routines[0].id)],
  [
    'a failure',
    () =>
      phone.kitchen.events.onMediaStatus({
        playerState: 'idle',
        idleReason: 'error',
      }),
  ],
  ['leaving the app', () => phone.goTo('background')],
])("the speaker's own volume is back after %s", async (_, end) => {
  await phone.play(1000);
  expect(level()).toBe(80);
  await end();
  await wait(9000);
  expect(level()).toBe(30);
});

test('a volume that someone changed meanwhile stays', async () => {
  await phone.play(1000);
  phone.kitchen.volume = { level: 0.55, muted: false };
  await wait(9000);
  expect(level()).toBe(55);
});

test.each([null, 0.6])(
  'after a kill it is put back at the next connection (setting: %s)',
  async setting => {
    await phone.play(1000);
    await phone.launch();
    expect(level()).toBe(80);
    phone.stores.settings.update({ announcementVolume: setting });
    await phone.play();
    expect(level()).toBe(30);
  },
);
