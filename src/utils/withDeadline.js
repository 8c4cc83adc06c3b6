/** Settles as `promise` does, or rejects with `failure` after `ms`. */
export const withDeadline = (promise, ms, failure) => {
  let timer;
  const deadline = new Promise((_, reject) => {
    timer = setTimeout(() => reject(failure), ms);
  });
  return Promise.race([promise, deadline]).finally(() => clearTimeout(timer));
};
