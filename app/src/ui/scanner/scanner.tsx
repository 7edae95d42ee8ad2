import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { usePorts, type SeenCode } from '../../ports';
import { Bar } from '../text';
import { createFrameFilter } from './frame-filter';
import { strings } from './strings';
import { TypedEntry } from './typed-entry';
import { Viewfinder } from './viewfinder';

export interface EnteredCode {
  code: string;
  typed: boolean;
}

interface Props {
  prompt: string;
  onScan(scan: EnteredCode): unknown;
  /** Puts the camera away. A keyboard scanner is still heard. */
  hidden?: boolean;
  /** Takes every label in a frame, where it would otherwise ask for one at a time. */
  several?: boolean;
  /** Asks for one at a time even when the other label in view has been read: either could be the box in hand. */
  alone?: boolean;
}

/** The one way a code enters the app: by camera, keyboard scanner or typing. */
export function Scanner({ prompt, onScan, hidden, several, alone }: Props): ReactNode {
  const t = useStrings(strings);
  const { scanner } = usePorts();
  const isFocused = useIsFocused();
  const [frames] = useState(() => createFrameFilter({ several }));
  const [isCrowded, setCrowded] = useState(false);
  const [isTyping, setTyping] = useState(false);

  const onKeyboardScan = useEffectEvent((code: string) => void onScan({ code, typed: false }));
  useEffect(() => (isFocused ? scanner.onKeyboardScan?.(onKeyboardScan) : undefined), [isFocused, scanner]);

  function onCodes(codes: SeenCode[]): void {
    if (isTyping) return;
    const fresh = frames.see(codes, Date.now(), { alone });
    const isCrowd = fresh.length > 1 && !several;
    setCrowded(isCrowd);
    if (!isCrowd) for (const code of fresh) onScan({ code, typed: false });
  }

  if (hidden) return null;
  return (
    <>
      <Bar>
        <Viewfinder
          prompt={isCrowded ? t.oneAtATime : prompt}
          isActive={isFocused}
          onCodes={onCodes}
          onReady={() => frames.resume(Date.now())}
          onType={() => setTyping(true)}
        />
      </Bar>
      {isTyping && <TypedEntry onClose={() => setTyping(false)} onEnter={(code) => onScan({ code, typed: true })} />}
    </>
  );
}
