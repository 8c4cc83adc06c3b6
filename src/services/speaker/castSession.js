import { CastContext } from 'react-native-google-cast';
import { SECOND } from '../../constants/time';
import { Failure } from '../../utils/Failure';
import { withDeadline } from '../../utils/withDeadline';
import { createLifetime } from './SpeakerService';

// Long enough for "Play again" to need no second launch and launch chime.
const LINGER = 30 * SECOND;
const END_DEADLINE = 2 * SECOND;

const sessions = () => CastContext.getSessionManager();

/** The one owner of the Cast session, for picking and for playing. */
export const createCastSession = discovery => {
  let live;
  let subscriptions = [];
  let lingerTimer;
  let ending;
  let picking = createLifetime();
  const lossListeners = new Set();

  const lose = () => {
    live = undefined;
    lossListeners.forEach(listener => listener());
  };

  const hold = () => {
    clearTimeout(lingerTimer);
    if (subscriptions.length > 0) return;
    subscriptions = [
      sessions().onSessionEnded(lose),
      sessions().onSessionSuspended(lose),
    ];
  };

  // endCurrentSession resolves before the session has ended.
  const endCurrent = async stopCasting => {
    live = undefined;
    let subscription;
    const ended = new Promise(resolve => {
      subscription = sessions().onSessionEnded(resolve);
    });
    const end = async () => {
      if (!(await sessions().getCurrentCastSession())) return;
      await sessions().endCurrentSession(stopCasting);
      await ended;
    };
    await withDeadline(end(), END_DEADLINE)
      .catch(() => {})
      .finally(() => subscription.remove());
  };

  const end = stopCasting =>
    (ending ??= endCurrent(stopCasting).finally(() => {
      ending = undefined;
    }));

  const free = stopCasting => {
    clearTimeout(lingerTimer);
    subscriptions.splice(0).forEach(subscription => subscription.remove());
    return end(stopCasting);
  };

  const linger = () => {
    clearTimeout(lingerTimer);
    lingerTimer = setTimeout(() => free(true), LINGER);
  };

  /** Runs `begin` and waits for the session that follows from it. */
  const start = async (begin, lifetime) => {
    const session = await new Promise((resolve, reject) => {
      lifetime.requireAlive();
      const waiting = [
        sessions().onSessionStarted(resolve),
        sessions().onSessionStartFailed(() =>
          reject(new Failure('speakerNotFound')),
        ),
      ];
      lifetime.onEnd(() => {
        waiting.forEach(subscription => subscription.remove());
        reject(new Failure('stopped'));
      });
      begin().catch(reject);
    });
    const device = await session.getCastDevice();
    lifetime.requireAlive();
    if (!device) throw new Failure('speakerNotFound');
    return { session, device };
  };

  const connect = async (deviceId, lifetime) => {
    // At once, so that the pick's own clean-up cannot undo the hold.
    picking.end();
    hold();
    lifetime.onEnd(() => {
      // A launch that is still under way would stop the music for nothing.
      if (!live) end(true);
      linger();
    });
    if (live?.device.deviceId === deviceId) return live.device;

    await Promise.all([end(true), discovery.untilFound(deviceId, lifetime)]);
    const started = await start(async () => {
      const began = await sessions().startSession(deviceId);
      if (!began) throw new Failure('speakerNotFound');
    }, lifetime);
    if (started.device.deviceId !== deviceId) {
      throw new Failure('speakerNotFound');
    }
    live = started;
    return live.device;
  };

  // The picker has no cancel event, so a pick stays open until something
  // else needs the session.
  const pick = async () => {
    picking.end();
    const lifetime = (picking = createLifetime());
    hold();
    lifetime.onEnd(linger);
    lifetime.onEnd(discovery.watch(() => {}));
    try {
      // While connected, the dialog shows controls instead of a list.
      await end(true);
      live = await start(async () => {
        const shown = await CastContext.showCastDialog();
        if (!shown) throw new Failure('pickerUnavailable');
      }, lifetime);
      return live.device;
    } catch (error) {
      if (error.code === 'stopped') return null;
      throw error;
    } finally {
      lifetime.end();
    }
  };

  return {
    connect,
    pick,
    /** The live session, which must be with `deviceId` if that is given. */
    requireLive: (deviceId = live?.device.deviceId) => {
      if (!live || live.device.deviceId !== deviceId) {
        throw new Failure('interrupted');
      }
      return live.session;
    },
    onLost: listener => {
      lossListeners.add(listener);
      return () => lossListeners.delete(listener);
    },
    disconnect: async () => {
      picking.end();
      if (subscriptions.length > 0) await free(false);
    },
  };
};
