import { Archive } from '../book/archive';
import { listen, post, readPiece } from './bridge';
import { Controller } from './controller';

// First, so that the app's answer travels while the frame and its fonts are set up.
post({ type: 'ready' });

const controller = new Controller();

listen((message) => {
  if (message.type === 'open') controller.open(new Archive(message, readPiece), message);
  else controller.obey(message);
});
