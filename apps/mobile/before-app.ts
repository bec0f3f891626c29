// The web build writes this into the page itself, so that it runs before the app's script has loaded.
import { showSplash } from './src/platform/splash.web';

// A browser refuses a worker without trusted HTTPS. The app then works, but needs the network to open.
addEventListener('load', () => {
  if (isSecureContext)
    navigator.serviceWorker.register('/worker.js', { updateViaCache: 'none' }).catch(() => undefined);
});

showSplash();
