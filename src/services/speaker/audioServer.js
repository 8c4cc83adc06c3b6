import StaticServer from '@dr.pogodin/react-native-static-server';
import { SECOND } from '../../constants/time';
import { Failure } from '../../utils/Failure';
import { createQueue } from '../../utils/serialize';
import { withDeadline } from '../../utils/withDeadline';
import { readWifiAddress } from '../device/network';
import { accessConfig } from './serverConfig';

const TURN_DEADLINE = 4 * SECOND;

export const createAudioServer = () => {
  // The library runs one server at a time, so a start waits for the last stop.
  const queue = createQueue();
  const inTurn = task => queue(() => withDeadline(task(), TURN_DEADLINE));

  return {
    share: async (audioPath, speakerAddress, lifetime) => {
      const [, fileDir, fileName] = audioPath.match(/^(.*)\/([^/]+)$/);
      const extraConfig = accessConfig(speakerAddress, fileName);
      const hostname = await readWifiAddress();
      if (!hostname) throw new Failure('noWifi');
      // The address and port stick to an instance, so each play has its own.
      const server = new StaticServer({ fileDir, hostname, extraConfig });
      const origin = await lifetime.own(
        () => inTurn(() => server.start()),
        () => inTurn(() => server.stop()),
      );
      return `${origin}/${fileName}`;
    },
  };
};
