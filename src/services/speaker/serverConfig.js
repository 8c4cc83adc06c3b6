import { Failure } from '../../utils/Failure';

// Android prints an address as "/192.168.1.5" or "host/192.168.1.5".
const ADDRESS = /(?:^|\/)(\d{1,3}(?:\.\d{1,3}){3})$/;
const FILE_NAME = /^[0-9a-f-]{36}\.wav$/i;

/** lighttpd rules that serve one file to one address. They are not escaped. */
export const accessConfig = (speakerAddress, fileName) => {
  const address = speakerAddress?.match(ADDRESS)?.[1];
  if (!address || address === '0.0.0.0') throw new Failure('noAddress');
  if (!FILE_NAME.test(fileName)) throw new Failure('badAudio');
  return [
    // Without mod_access the rules below are ignored and everyone is served.
    'server.modules += ("mod_access", "mod_setenv")',
    'mimetype.assign = (".wav" => "audio/wav")',
    'setenv.set-response-header = ("Cache-Control" => "no-store")',
    // An open connection would otherwise hold up the server's stop.
    'server.max-keep-alive-requests = 0',
    'server.feature-flags += ("server.graceful-shutdown-timeout" => 1)',
    `$HTTP["remoteip"] != "${address}" { url.access-deny = ("") }`,
    `$HTTP["url"] != "/${fileName}" { url.access-deny = ("") }`,
  ].join('\n');
};
