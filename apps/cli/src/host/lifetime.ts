const PARENT_CHECK_MS = 500;

/** npm does not pass SIGTERM on to a script, so under npm the parent's end counts as one. */
export function endWithParent(): void {
  if (!process.env.npm_lifecycle_event) return;
  const parent = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(timer);
    process.emit('SIGTERM');
  }, PARENT_CHECK_MS).unref();
}

/** Waits for Ctrl-C or SIGTERM. npm sends a second signal on the heels of the terminal's, so later ones are ignored. */
export function untilStopped(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}
