import { plain } from '../book/markup';
import type { Frame } from '../view/frame';
import { SOFT_HYPHEN } from '../view/hyphenation';
import { post } from './bridge';
import { debounce } from './debounce';

const DRAG_PAUSE_MILLISECONDS = 120;

function reportSelection(frame: Frame): void {
  const [span, section] = [frame.selectedSpan(), frame.section];
  if (!span || !section) return post({ type: 'selection', selection: null });
  const text = plain(section.text.slice(span.start, span.end)).trim();
  post({
    type: 'selection',
    selection: { cfi: section.cfiAt(span.start), endCfi: section.cfiAt(span.end), text },
  });
}

export function watchSelection(frame: Frame): void {
  const { document } = frame;
  document.addEventListener(
    'selectionchange',
    debounce(() => reportSelection(frame), DRAG_PAUSE_MILLISECONDS),
  );
  document.addEventListener('copy', (event) => {
    event.clipboardData?.setData('text/plain', String(document.getSelection()).replaceAll(SOFT_HYPHEN, ''));
    event.preventDefault();
  });
}
