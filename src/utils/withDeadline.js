import { Failure } from './Failure';

/** Settles as `promise` does, or rejects with the Failure `timeout` after `ms`. */
export const withDeadline = (promise, ms) => {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Failure('timeout')), ms);
  });
  return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
};
