import type { SeenCode } from '../../ports';

// Leaves the processor some rest between frames.
const PAUSE_MS = 40;

/** Decodes the video's frames off the main thread until the signal aborts. Rejects if the decoder cannot run. */
export async function decodeFrames(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onFrame: (codes: SeenCode[]) => void,
): Promise<void> {
  const worker = new Worker(new URL('./decode-worker.ts', import.meta.url), { type: 'module' });
  const failure = new Promise<never>((_, reject) => (worker.onerror = () => reject(new Error('The decoder failed'))));

  async function loop(): Promise<void> {
    while (!signal.aborted) {
      const frame = await createImageBitmap(video);
      const codes = await new Promise<SeenCode[]>((resolve) => {
        worker.onmessage = ({ data }: MessageEvent<SeenCode[]>) => resolve(data);
        worker.postMessage(frame, [frame]);
      });
      if (!signal.aborted) onFrame(codes);
      await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    }
  }

  await Promise.race([loop(), failure]).finally(() => worker.terminate());
}
