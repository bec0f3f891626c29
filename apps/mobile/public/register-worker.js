// A browser refuses a worker without trusted HTTPS. The app then works, but needs the network to open.
addEventListener('load', () => {
  navigator.serviceWorker?.register('/worker.js', { updateViaCache: 'none' }).catch(() => undefined);
});
