import { decodeSpeech, readWav } from './wavFiles';

const FETCH_MS = 50;

/** A Cast speaker in memory. `request(url, from, range)` is its HTTP client. */
export const createReceiver = ({ request, ...identity }) => {
  let timer;
  let hasLastClip = false;

  const hear = file => {
    const { samples, bytesPerSecond, seconds } = readWav(file);
    // While it wakes up, the first second is lost.
    speaker.heard.push(decodeSpeech(samples.subarray(bytesPerSecond)));
    speaker.files.push(file);
    return seconds * 1000;
  };

  const load = (mediaInfo, { onMediaStatus }) => {
    const report = (playerState, more) =>
      onMediaStatus({ playerState, ...more });
    speaker.loads.push(mediaInfo);
    clearTimeout(timer);
    onMediaStatus(null);
    report('loading', { mediaInfo });
    // The last clip's end can be reported again, with no media to tell it by.
    if (hasLastClip) report('idle', { idleReason: 'finished' });
    hasLastClip = true;
    if (speaker.neverFetches) return;

    timer = setTimeout(() => {
      const { body } = request(mediaInfo.contentUrl, speaker.ipAddress);
      if (!body) return report('idle', { idleReason: 'error', mediaInfo });
      report('playing', { mediaInfo });
      speaker.isSpeaking = true;
      timer = setTimeout(() => {
        speaker.isSpeaking = false;
        if (!speaker.neverFinishes) report('idle', { idleReason: 'finished' });
      }, hear(body));
      return undefined;
    }, FETCH_MS);
  };

  const hush = () => {
    clearTimeout(timer);
    speaker.isSpeaking = false;
  };

  const speaker = {
    ...identity,
    launchMs: 500,
    launches: 0,
    isPlayingMusic: false,
    isSpeaking: false,
    volume: { level: 0.3, muted: false },
    heard: [],
    files: [],
    loads: [],
    open: async events => {
      await new Promise(resolve => setTimeout(resolve, speaker.launchMs));
      if (speaker.isOff) throw new Error('Unreachable');
      speaker.launches += 1;
      speaker.isPlayingMusic = false;
      speaker.events = events;
      return {
        load: mediaInfo => load(mediaInfo, events),
        stop: hush,
        readVolume: () => speaker.volume,
        setVolume: level => {
          speaker.volume = { ...speaker.volume, level: Math.fround(level) };
        },
        close: stopCasting => stopCasting && hush(),
      };
    },
  };
  return speaker;
};
