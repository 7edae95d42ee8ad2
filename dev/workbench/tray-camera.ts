import { openWebcam, type OpenStream } from '../../app/src/adapters/browser/webcam';
import type { CameraOrder } from './state';

const [WIDTH, HEIGHT] = [960, 720];
const HOLD_MS = 2500;

/** A camera that films the label clicked in the workbench, or the webcam. The real decoder reads its frames. */
export function trayCamera(): OpenStream {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const webcam = Object.assign(document.createElement('video'), { muted: true, autoplay: true });
  const label = new Image();
  let heldUntil = 0;

  async function obey(order: CameraOrder): Promise<void> {
    if ('picture' in order) {
      label.src = order.picture;
      heldUntil = Date.now() + HOLD_MS;
    } else if ('useWebcam' in order) {
      (webcam.srcObject as MediaStream | null)?.getTracks().forEach((track) => track.stop());
      webcam.srcObject = order.useWebcam ? await openWebcam() : null;
    }
  }
  addEventListener(
    'message',
    ({ source, data }: MessageEvent<CameraOrder>) => void (source === parent && source !== window && obey(data)),
  );

  setInterval(() => {
    context.fillStyle = '#2c3f46';
    context.fillRect(0, 0, WIDTH, HEIGHT);
    context.imageSmoothingEnabled = false;
    if (webcam.srcObject) context.drawImage(webcam, (WIDTH - webcam.videoWidth) / 2, (HEIGHT - webcam.videoHeight) / 2);
    if (Date.now() < heldUntil)
      context.drawImage(label, WIDTH / 2 - label.width, HEIGHT / 2 - label.height, label.width * 2, label.height * 2);
  }, 60);

  return () => Promise.resolve(canvas.captureStream());
}
