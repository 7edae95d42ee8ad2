import { constants } from 'node:zlib';
import type { PluginOption } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';

// Quality 11 would take many times as long to save a few more per cent.
const brotli = defineAlgorithm('brotliCompress', { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } });

/** Writes a .br and a .gz beside each built file, for the server to send as they are. */
export const precompress = (): PluginOption =>
  compression({ include: /\.(js|css|html|svg|wasm)$/, algorithms: [brotli, 'gzip'] });
