import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import QRCode from 'qrcode';

import { getChromiumOptions } from '@/dev/scripts/chromium-options';

import { test as daemonTest, expect } from './fake-daemon-test';

const FRAME_SIZE = 480;
const QUIET_ZONE_MODULES = 4;

/** Draws `text` as a QR code in a one-frame YUV 4:2:0 video. */
function createQrVideo(text: string) {
  const { modules } = QRCode.create(text);
  const scale = Math.floor(FRAME_SIZE / (modules.size + 2 * QUIET_ZONE_MODULES));
  const getModuleIndex = (pixel) => Math.floor(pixel / scale) - QUIET_ZONE_MODULES;
  const luma = Uint8Array.from({ length: FRAME_SIZE ** 2 }, (_, index) => {
    const position = [index / FRAME_SIZE, index % FRAME_SIZE].map(getModuleIndex);
    const isInside = position.every((value) => value >= 0 && value < modules.size);
    return isInside && modules.get(...position) ? 16 : 235;
  });
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]);
}

/** A browser test whose camera films the QR code given to `showQrCode`. */
export const test = daemonTest.extend<
  { showQrCode: (text: string) => Promise<void> },
  { videoPath: string }
>({
  videoPath: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'nightjar-camera-'));
      await provide(path.join(directory, 'camera.y4m'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ videoPath }, provide) =>
      provide(
        getChromiumOptions([
          '--use-fake-ui-for-media-stream',
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
        ]),
      ),
    { scope: 'worker' },
  ],

  showQrCode: async ({ page, videoPath }, provide) => {
    // In a browser, expo-camera loads its decoder from a CDN.
    await page.route('**/zxing_reader.wasm', (route) =>
      route.fulfill({ path: 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm' }),
    );
    await provide((text) => writeFile(videoPath, createQrVideo(text)));
  },
});

export { expect };
