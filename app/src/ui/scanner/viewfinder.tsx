import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { usePorts, type CameraProps, type CameraState } from '../../ports';
import { Text } from '../text';
import { radius, space, TARGET, themed, useColours, type Icon } from '../theme';
import { Touchable } from '../touchable';
import { useIsCramped } from '../use-room';
import { NoCamera } from './no-camera';
import { strings } from './strings';

interface ControlProps {
  label: string;
  spokenAs?: string;
  icon?: Icon;
  isOn?: boolean;
  onPress(): void;
}

function Control({ label, spokenAs, icon: Symbol, isOn, onPress }: ControlProps): ReactNode {
  const styles = useStyles();
  const colour = isOn ? 'viewfinder' : 'onViewfinder';
  const ink = useColours()[colour];
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={spokenAs}
      onPress={onPress}
      style={[styles.pill, styles.control, isOn && styles.controlOn]}
    >
      {Symbol && <Symbol size={18} color={ink} />}
      <Text variant="label" colour={colour}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props extends Pick<CameraProps, 'onCodes'> {
  prompt: string;
  isActive: boolean;
  onReady(): void;
  onType(): void;
}

export function Viewfinder({ prompt, isActive, onCodes, onReady, onType }: Props): ReactNode {
  const styles = useStyles();
  const t = useStrings(strings);
  const isCramped = useIsCramped();
  const { Camera } = usePorts().scanner;
  const [camera, setCamera] = useState<CameraState>({ kind: 'starting' });
  const [torch, setTorch] = useState(false);
  // Some phones cannot focus close up, so the camera starts zoomed.
  const [zoomed, setZoomed] = useState(true);

  function onState(state: CameraState): void {
    setCamera(state);
    if (state.kind === 'ready') onReady();
  }

  if (camera.kind === 'denied' || camera.kind === 'unavailable') {
    return (
      <NoCamera isDenied={camera.kind === 'denied'} onRetry={() => setCamera({ kind: 'starting' })} onType={onType} />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {isActive && <Camera torch={torch} zoomed={zoomed} onCodes={onCodes} onState={onState} />}
      <View style={styles.pill}>
        <Text variant="strong" colour="onViewfinder" aria-live="polite" centred>
          {prompt}
        </Text>
      </View>
      <View style={[styles.target, isCramped && styles.smallTarget]} />
      <View style={styles.controls}>
        {camera.kind === 'ready' && camera.hasTorch && (
          <Control icon={Flashlight} label={t.torch} isOn={torch} onPress={() => setTorch(!torch)} />
        )}
        {camera.kind === 'ready' && camera.canZoom && (
          <Control label="2×" spokenAs={`${t.zoom} 2×`} isOn={zoomed} onPress={() => setZoomed(!zoomed)} />
        )}
        <Control icon={Keyboard} label={t.type} onPress={onType} />
      </View>
    </View>
  );
}

const useStyles = themed((colours) => ({
  viewfinder: {
    flexGrow: 1,
    maxHeight: 520,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
    padding: space.m,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colours.viewfinder,
  },
  pill: {
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: space.xl,
    backgroundColor: colours.scrim,
  },
  target: {
    width: 136,
    height: 136,
    marginTop: space.l,
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colours.onViewfinder,
    // Most boxes are white.
    boxShadow: `0 0 0 2px ${colours.scrim}`,
  },
  smallTarget: { width: 96, height: 96, marginTop: 0 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.s },
  control: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  controlOn: { backgroundColor: colours.onViewfinder },
}));
