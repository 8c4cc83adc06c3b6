import { Failure } from '../utils/Failure';

export const FORMAT = 2;

/** Answers `{ state }`: missing, damaged, newer, or ok with format and data. */
export const unwrap = text => {
  if (text === undefined) return { state: 'missing' };
  let envelope;
  try {
    envelope = JSON.parse(text);
  } catch {
    return { state: 'damaged' };
  }
  if (!Number.isInteger(envelope?.format) || envelope.format < 1) {
    return { state: 'damaged' };
  }
  if (envelope.format > FORMAT) return { state: 'newer' };
  return { state: 'ok', format: envelope.format, data: envelope.data };
};

export const wrap = data => JSON.stringify({ format: FORMAT, data });

/** For values that the app can do without: answers whether it was written. */
export const tryWriteText = (disk, key, text) => {
  try {
    disk.set(key, text);
    return true;
  } catch {
    return false;
  }
};

export const writeText = (disk, key, text) => {
  if (!tryWriteText(disk, key, text)) throw new Failure('storageFull');
};
