import * as fs from '@dr.pogodin/react-native-fs';
import { NativeModules, Platform } from 'react-native';
import {
  assembleAnnouncement,
  HEADER_READ_BYTES,
  parseWavHeader,
  takesChime,
} from '../../rules/wav';
import { toEngineRate } from './phoneVoice';

const audioRoot = () => `${fs.CachesDirectoryPath}/announcements`;

// unlink rejects when there is nothing to remove.
const remove = path => fs.unlink(path).catch(() => {});

const readChime = sampleRate =>
  Platform.OS === 'android'
    ? fs.readFileAssets(`sounds/chime-${sampleRate}.pcm`, 'base64')
    : fs.readFile(`${fs.MainBundlePath}/chime-${sampleRate}.pcm`, 'base64');

const writeAnnouncement = async (speechPath, audioPath, withChime) => {
  const [header, { size }] = await Promise.all([
    fs.read(speechPath, HEADER_READ_BYTES, 0, 'base64'),
    fs.stat(speechPath),
  ]);
  const wav = parseWavHeader(header, Number(size));
  const [speech, chime] = await Promise.all([
    fs.read(speechPath, wav.dataLength, wav.dataOffset, 'base64'),
    withChime && takesChime(wav) ? readChime(wav.sampleRate) : undefined,
  ]);
  const { parts, durationMs } = assembleAnnouncement(wav, speech, chime);
  await fs.writeFile(audioPath, parts[0], 'base64');
  for (const part of parts.slice(1)) {
    await fs.appendFile(audioPath, part, 'base64');
  }
  return { audioPath, durationMs };
};

export const createSpeechFiles = () => {
  let count = 0;
  let sweeping;

  return {
    removeLeftovers: () => (sweeping = remove(audioRoot())),
    warmUp: () => NativeModules.SpeechFile.warmUp(),
    synthesize: ({ text, voice, rate, chime }, lifetime) => {
      count += 1;
      const folder = `${audioRoot()}/${count}`;
      // The server sees only the inner folder.
      const shared = `${folder}/shared`;
      let isSpeaking = false;

      const work = async () => {
        await sweeping;
        await fs.mkdir(shared);
        lifetime.requireAlive();
        isSpeaking = true;
        const fileName = await NativeModules.SpeechFile.synthesize(
          text,
          voice.id,
          toEngineRate(rate),
          folder,
        ).finally(() => {
          isSpeaking = false;
        });
        lifetime.requireAlive();
        const speechPath = `${folder}/${fileName}`;
        return writeAnnouncement(speechPath, `${shared}/${fileName}`, chime);
      };

      return lifetime.own(work, () => {
        if (isSpeaking) NativeModules.SpeechFile.cancel();
        return remove(folder);
      });
    },
  };
};
