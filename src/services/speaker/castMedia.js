const urlOf = status =>
  status.mediaInfo?.contentUrl || status.mediaInfo?.contentId;

const IDLE_STATUS = {
  finished: 'finished',
  error: 'error',
  cancelled: 'interrupted',
  interrupted: 'interrupted',
};

/**
 * Turns raw media statuses into what happened to the clip at `url`. A status
 * can be null, can lack its media, and can be a late one for the last clip.
 */
const followClip = (url, report) => {
  let hasPlayed = false;
  return status => {
    if (!status) return;
    const { playerState, idleReason } = status;
    const isOurs = urlOf(status) ? urlOf(status) === url : hasPlayed;
    if (!isOurs) {
      if (hasPlayed && playerState !== 'idle') report('interrupted');
    } else if (playerState === 'playing') {
      hasPlayed = true;
      report('playing');
    } else if (playerState !== 'idle') {
      report('stalled');
    } else if (IDLE_STATUS[idleReason]) {
      report(IDLE_STATUS[idleReason]);
    }
  };
};

export const playClip = async ({ client, url, onStatus, lifetime }) => {
  lifetime.requireAlive();
  let isOver = false;
  const subscription = client.onMediaStatusUpdated(
    followClip(url, status => {
      isOver = Object.values(IDLE_STATUS).includes(status);
      onStatus(status);
    }),
  );
  lifetime.onEnd(({ letFinish }) => {
    subscription.remove();
    // Once it is over, whatever plays is someone else's.
    return isOver || letFinish ? undefined : client.stop();
  });
  // No title or message: other phones on the network can read the metadata.
  await client.loadMedia({
    autoplay: true,
    mediaInfo: {
      contentId: url,
      contentUrl: url,
      contentType: 'audio/wav',
      streamType: 'buffered',
    },
  });
};
