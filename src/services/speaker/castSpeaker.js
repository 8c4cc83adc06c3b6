import { createAudioServer } from './audioServer';
import { createCastDiscovery } from './castDiscovery';
import { playClip } from './castMedia';
import { createCastSession } from './castSession';
import { createNetworkAccess } from './networkAccess';
import { createPhoneVoice } from './phoneVoice';
import { createLifetime } from './SpeakerService';
import { createSpeechFiles } from './speechFile';

const toSpeaker = ({ deviceId, friendlyName }) => ({ deviceId, friendlyName });

/** The real SpeakerService. Creating it starts nothing. */
export const createCastSpeaker = ({ device }) => {
  const access = createNetworkAccess(device);
  const phoneVoice = createPhoneVoice();
  const files = createSpeechFiles();
  const server = createAudioServer();
  const discovery = createCastDiscovery();
  const cast = createCastSession(discovery);
  let announcement = createLifetime();

  return {
    checkAccess: access.check,
    requireVoice: phoneVoice.requireVoice,
    listVoices: phoneVoice.listVoices,
    installVoices: phoneVoice.installVoices,
    listen: phoneVoice.listen,
    stopListening: phoneVoice.stopListening,
    removeLeftovers: files.removeLeftovers,

    prepare: onSpeakers => {
      // These only save time: a real failure shows when Play repeats them.
      Promise.allSettled([
        access.check(),
        phoneVoice.refresh(),
        files.warmUp(),
      ]);
      return discovery.watch(devices => onSpeakers(devices.map(toSpeaker)));
    },
    pick: async () => {
      const picked = await cast.pick();
      return picked && toSpeaker(picked);
    },
    synthesize: async (text, lang, rate, { chime } = {}) => {
      const lifetime = announcement;
      const voice = await phoneVoice.requireVoice(lang);
      return files.synthesize({ text, voice, rate, chime }, lifetime);
    },
    connect: async deviceId =>
      toSpeaker(await cast.connect(deviceId, announcement)),
    share: async (deviceId, audioPath) => {
      const lifetime = announcement;
      // A group's address is its leader's, and can change within a session.
      const speaker = await cast.requireLive(deviceId).getCastDevice();
      return server.share(audioPath, speaker?.ipAddress, lifetime);
    },
    play: async (deviceId, url, onStatus) => {
      const lifetime = announcement;
      const { client } = cast.requireLive(deviceId);
      lifetime.onEnd(cast.onLost(() => onStatus('interrupted')));
      await playClip({ client, url, onStatus, lifetime });
    },
    readVolume: async () => {
      const session = cast.requireLive();
      const [level, muted] = await Promise.all([
        session.getVolume(),
        session.isMute(),
      ]);
      return { level, muted };
    },
    setVolume: async level => cast.requireLive().setVolume(level),
    stop: options => {
      const ended = announcement;
      announcement = createLifetime();
      return ended.end(options);
    },
    disconnect: () => {
      access.forget();
      return cast.disconnect();
    },
  };
};
