import type { ReactNode } from 'react';
import alarmUrl from '../../assets/sounds/alarm.wav';
import warningUrl from '../../assets/sounds/warning.wav';
import type { AlarmSound } from '../../src/platform/alarm-player';

const PLAYERS = { alarm: new Audio(alarmUrl), warning: new Audio(warningUrl) };

export function setSound(sound: AlarmSound | null): void {
  for (const [name, player] of Object.entries(PLAYERS)) {
    player.loop = true;
    // The browser refuses until the first click on the page. The alarm service asks again every second.
    if (name === sound && player.paused) player.play().catch(() => undefined);
    if (name !== sound) player.pause();
  }
}

export function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}

export function saveFile(file: File): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name }).click();
}

function loadVideo(blob: Blob): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(blob), preload: 'auto' });
  return new Promise((resolve, reject) => {
    // A seek guarantees a decoded frame.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`video decoding failed: ${video.error?.message}`));
  });
}

export async function readDurationMs(blob: Blob): Promise<number | null> {
  const { duration } = await loadVideo(blob);
  return Number.isFinite(duration) ? Math.round(duration * 1000) : null;
}

export async function convertToJpeg(media: Blob, options: { maximumSizePx: number; quality: number }): Promise<Blob> {
  const bitmap = await createImageBitmap(media.type.startsWith('video/') ? await loadVideo(media) : media);
  const scale = Math.min(1, options.maximumSizePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality });
}

export function VideoView({ uri }: { uri: string }): ReactNode {
  return <video src={uri} controls autoPlay style={{ width: '100%', height: '100%' }} />;
}
