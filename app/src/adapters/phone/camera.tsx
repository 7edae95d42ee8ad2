import { useEffect, useEffectEvent, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import { Camera as CameraView, VisionCamera, type CameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { CameraProps, CameraState, Scanner } from '../../ports';
import { findCamera } from './find-camera';
import { barcodeFormats, seenCodes } from './seen-codes';

const ZOOM = 2;

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function Preview({ device, torch, zoomed, onCodes, onState }: CameraProps & { device: CameraDevice }): ReactNode {
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const [isRunning, setRunning] = useState(false);
  const canZoom = device.maxZoom >= ZOOM;

  function onError(error: Error): void {
    // Android cancels a change of zoom or torch that the next one overtakes. The camera is unharmed.
    if (!error.message.includes('OperationCanceledException')) onState({ kind: 'unavailable' });
  }

  const output = useBarcodeScannerOutput({
    barcodeFormats,
    onError,
    onBarcodeScanned(barcodes) {
      const codes = seenCodes(barcodes);
      if (codes.length > 0) onCodes(codes);
    },
  });

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isInFront}
      // Android's default surface ignores the viewfinder's round corners.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      // Android refuses both until the camera runs, and forgets them when it stops.
      zoom={isRunning && canZoom ? (zoomed ? ZOOM : 1) : undefined}
      torchMode={isRunning && device.hasTorch ? (torch ? 'on' : 'off') : undefined}
      onStarted={() => {
        setRunning(true);
        onState({ kind: 'ready', hasTorch: device.hasTorch, canZoom });
      }}
      onStopped={() => setRunning(false)}
      onError={onError}
    />
  );
}

function Camera(props: CameraProps): ReactNode {
  const [device, setDevice] = useState<CameraDevice>();
  const report = useEffectEvent((state: CameraState) => props.onState(state));

  useEffect(() => {
    void findCamera(VisionCamera).then((found) =>
      typeof found === 'string' ? report({ kind: found }) : setDevice(found),
    );
  }, []);

  return device && <Preview {...props} device={device} />;
}

export const phoneScanner: Scanner = { Camera, openSettings: () => void Linking.openSettings() };
