import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Labelled } from '@iol/domain';
import { PNG } from 'pngjs';
import { drawLabel } from '../../dev/stand-ins/draw-label';

const WIDTH = 800;

function frameOf(frameHeight: number, png?: Buffer) {
  const frame = Buffer.alloc(WIDTH * frameHeight * 1.5, 128).fill(220, 0, WIDTH * frameHeight);
  const { width, height, data } = png ? PNG.sync.read(png) : new PNG();
  const corner = ((frameHeight - height) >> 1) * WIDTH + ((WIDTH - width) >> 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) frame[corner + y * WIDTH + x] = data.readUInt8((y * width + x) * 4 + 1);
  }
  return frame;
}

/** Chromium plays a one-frame file as its camera. Overwriting the frame in place changes what it sees. */
export function fileCamera({ height = 480, framesPerSecond = 15, folder = tmpdir() } = {}) {
  const path = join(folder, `iol-camera-${randomUUID()}.y4m`);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${height} F${framesPerSecond}:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const videoOf = (png?: Buffer) => Buffer.concat([header, frameOf(height, png)]);
  writeFileSync(path, videoOf());
  const showPicture = (png?: Buffer) => writeFileSync(path, videoOf(png), { flag: 'r+' });
  return {
    flags: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${path}`],
    showPicture,
    show: async (unit: Labelled) => showPicture(await drawLabel(unit)),
    showNothing: () => showPicture(),
    remove: () => rmSync(path),
  };
}
