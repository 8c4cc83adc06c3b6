import { CastContext } from 'react-native-google-cast';

export const createCastDiscovery = () => {
  let watchers = 0;

  /** Reports the speakers on the network until the returned call is made. */
  const watch = onDevices => {
    const discovery = CastContext.getDiscoveryManager();
    const subscription = discovery.onDevicesUpdated(onDevices);
    let isWatching = true;
    watchers += 1;
    // A search that fails looks like an empty network, which has its message.
    const starting = discovery.startDiscovery().catch(() => {});
    discovery.getDevices().then(
      devices => isWatching && onDevices(devices),
      () => {},
    );
    return () => {
      if (!isWatching) return;
      isWatching = false;
      subscription.remove();
      watchers -= 1;
      starting
        .then(() => watchers === 0 && discovery.stopDiscovery())
        .catch(() => {});
    };
  };

  /** A session can be started only with a speaker that was discovered. */
  const untilFound = (deviceId, lifetime) =>
    new Promise(resolve => {
      lifetime.requireAlive();
      lifetime.onEnd(
        watch(devices => {
          if (devices.some(device => device.deviceId === deviceId)) resolve();
        }),
      );
    });

  return { watch, untilFound };
};
