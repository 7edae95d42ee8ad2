interface KeyPress {
  key: string;
  code: string;
  ctrlKey: boolean;
  altKey: boolean;
}

/** A keyboard scanner types GS1's separator as Ctrl+], whatever that key means in the layout. Ctrl+Alt is AltGr. */
export const isSeparatorKey = ({ key, code, ctrlKey, altKey }: KeyPress): boolean =>
  ctrlKey && !altKey && (key === ']' || code === 'BracketRight');
