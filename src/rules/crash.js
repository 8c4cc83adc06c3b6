const FRAME_LIMIT = 12;
const FRAME = /^\s*at (?:async )?(?:([\w$.<>]+) )?.*?:(\d+):(\d+)\)?$/;

/**
 * An error's kind and where it was thrown. Its message is left out, since it
 * can quote anything that a parent typed.
 */
export const describeCrash = error => {
  if (!(error instanceof Error)) return { name: typeof error, frames: [] };
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .map(line => line.match(FRAME))
    .filter(Boolean)
    .slice(0, FRAME_LIMIT)
    .map(([, name = '?', line, column]) => `${name}:${line}:${column}`);
  return { name: error.name, frames };
};
