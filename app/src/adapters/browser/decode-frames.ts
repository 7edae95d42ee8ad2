import type { SeenCode } from '../../ports';

// A camera gives no more than 30 new frames a second.
const FRAME_MS = 33;

interface Decoder {
  worker: Worker;
  failure: Promise<never>;
}

// It outlives the camera, which closes at each verdict, so that the next box meets compiled code.
let decoder: Decoder | undefined;

function startDecoder(): Decoder {
  const worker = new Worker(new URL('./decode-worker.ts', import.meta.url), { type: 'module' });
  const failure = new Promise<never>((_, reject) => {
    worker.onerror = () => {
      worker.terminate();
      decoder = undefined;
      reject(new Error('The decoder failed'));
    };
  });
  return { worker, failure };
}

/** Each frame is answered on its own channel, so that a closed camera's last label never reaches the next camera. */
function decode(worker: Worker, frame: ImageBitmap): Promise<SeenCode[]> {
  const { port1, port2 } = new MessageChannel();
  worker.postMessage(frame, [frame, port2]);
  return new Promise<SeenCode[]>((resolve) => {
    port1.onmessage = ({ data }: MessageEvent<SeenCode[]>) => resolve(data);
  }).finally(() => port1.close());
}

/** Decodes the video's frames off the main thread until the signal aborts. Rejects if the decoder cannot run. */
export async function decodeFrames(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onFrame: (codes: SeenCode[]) => void,
): Promise<void> {
  const { worker, failure } = (decoder ??= startDecoder());

  async function loop(): Promise<void> {
    let decodedUpTo: number | undefined;
    while (!signal.aborted) {
      const nextFrame = new Promise((due) => setTimeout(due, FRAME_MS));
      // A slow camera shows one frame for several turns.
      if (video.currentTime !== decodedUpTo) {
        decodedUpTo = video.currentTime;
        const codes = await decode(worker, await createImageBitmap(video));
        if (!signal.aborted) onFrame(codes);
      }
      await nextFrame;
    }
  }

  await Promise.race([loop(), failure]);
}
