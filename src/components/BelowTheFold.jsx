import { useDeferredValue } from 'react';

/** Mounts just after the rest of its screen, so that the screen arrives sooner. */
export const BelowTheFold = ({ children }) =>
  useDeferredValue(true, false) ? children : null;
