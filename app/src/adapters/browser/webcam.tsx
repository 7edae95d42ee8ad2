import { useEffect, useEffectEvent, useRef, useState, type ComponentType } from 'react';
import type { CameraProps, CameraState, SeenCode } from '../../ports';
import { decodeFrames } from './decode-frames';

export type OpenStream = () => Promise<MediaStream>;

export const openWebcam: OpenStream = () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: { ideal: 1280 } } });

// Phones' cameras have these, but TypeScript's DOM types do not.
function extrasOf(track: MediaStreamTrack | undefined): { torch?: boolean; zoom?: { min: number; max: number } } {
  return (track?.getCapabilities() ?? {}) as object;
}

export function createCamera(openStream: OpenStream): ComponentType<CameraProps> {
  return function Camera({ torch, zoomed, onCodes, onState }) {
    const videoRef = useRef<HTMLVideoElement>(null);
    const [track, setTrack] = useState<MediaStreamTrack>();
    const report = useEffectEvent((state: CameraState) => onState(state));
    const see = useEffectEvent((codes: SeenCode[]) => onCodes(codes));

    useEffect(() => {
      const running = new AbortController();
      async function film(video: HTMLVideoElement): Promise<void> {
        const stream = await openStream();
        const [camera] = stream.getVideoTracks();
        let isFirstFrame = true;
        try {
          video.srcObject = stream;
          await video.play();
          setTrack(camera);
          await decodeFrames(video, running.signal, (codes) => {
            const extras = isFirstFrame && extrasOf(camera);
            if (extras) report({ kind: 'ready', hasTorch: Boolean(extras.torch), canZoom: Boolean(extras.zoom) });
            isFirstFrame = false;
            if (codes.length > 0) see(codes);
          });
        } finally {
          camera?.stop();
        }
      }
      film(videoRef.current as HTMLVideoElement).catch((error: Error) => {
        if (!running.signal.aborted) report({ kind: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' });
      });
      return () => running.abort();
    }, []);

    useEffect(() => {
      const { torch: hasTorch, zoom } = extrasOf(track);
      const advanced = [
        hasTorch && { torch },
        zoom && { zoom: Math.min(zoom.min * (zoomed ? 2 : 1), zoom.max) },
      ].filter(Boolean);
      if (advanced.length > 0) void track?.applyConstraints({ advanced: advanced as MediaTrackConstraintSet[] });
    }, [track, torch, zoomed]);

    return (
      <video
        ref={videoRef}
        aria-hidden
        muted
        playsInline
        style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' }}
      />
    );
  };
}
