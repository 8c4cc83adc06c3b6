import http from 'node:http';
import { buffer } from 'node:stream/consumers';

export const LOOPBACK = '127.0.0.1';

/** Answers `{ status, headers, body }`, with status 'refused' if no server is there. */
export const get = (url, { from = LOOPBACK, headers } = {}) =>
  new Promise((resolve, reject) => {
    if (new URL(url).hostname !== LOOPBACK)
      throw new Error(`Not on loopback: ${url}`);
    http
      .get(url, { localAddress: from, headers, agent: false }, async response =>
        resolve({
          status: response.statusCode,
          headers: response.headers,
          body: await buffer(response),
        }),
      )
      .on('error', error =>
        error.code === 'ECONNREFUSED'
          ? resolve({ status: 'refused' })
          : reject(error),
      );
  });
