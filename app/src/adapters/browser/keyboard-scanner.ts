import { isSeparatorKey } from '@iol/domain';

// A scanner types a whole code faster than a person reaches for the next key.
const MAX_KEY_GAP_MS = 400;

function characterOf(event: KeyboardEvent): string {
  if (isSeparatorKey(event)) return '\u001d';
  const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
  return event.key.length === 1 && !isShortcut ? event.key : '';
}

/** Hears a USB or Bluetooth scanner anywhere on the page but in a text field. A code ends with Enter or Tab. */
export function onKeyboardScan(listener: (code: string) => void): () => void {
  let typed = '';
  let lastKeyAt = 0;

  function onKeyDown(event: KeyboardEvent): void {
    if (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) return;
    if (event.timeStamp - lastKeyAt > MAX_KEY_GAP_MS) typed = '';
    lastKeyAt = event.timeStamp;

    const isEnd = event.key === 'Enter' || event.key === 'Tab';
    const character = characterOf(event);
    typed = (typed + character).replace(/^ /, '');
    if (!typed || !(isEnd || character)) return;

    // Or the scanner's Enter would press whichever button has the focus, and that may be "Confirm".
    event.preventDefault();
    event.stopPropagation();
    if (!isEnd) return;
    listener(typed);
    typed = '';
  }

  addEventListener('keydown', onKeyDown, true);
  return () => removeEventListener('keydown', onKeyDown, true);
}
