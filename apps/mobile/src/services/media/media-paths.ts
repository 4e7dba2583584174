import type { StoragePath } from '../../platform/file-store';

export type MediaType = 'photo' | 'video' | 'audio';

export const MEDIA_DIRECTORY = 'documents/media';
/** Matches the name of a media file or a thumbnail, and nothing that could leave MEDIA_DIRECTORY. */
export const MEDIA_NAME_PATTERN = /^[\w-]{1,80}\.(jpg|mp4|aac)$/;
export const MEDIA_FORMATS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
  audio: { extension: 'aac', mimeType: 'audio/aac' },
} as const;

export function getMediaType(mediaName: string): MediaType {
  if (mediaName.endsWith(MEDIA_FORMATS.photo.extension)) return 'photo';
  return mediaName.endsWith(MEDIA_FORMATS.video.extension) ? 'video' : 'audio';
}

export function getMediaPath(fileName: string): StoragePath {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

export function getThumbnailName(mediaName: string): string {
  return mediaName.replace(/\.\w+$/, '-thumbnail.jpg');
}

/** The files that a row with this mediaName owns. */
export function listMediaFileNames(mediaName: string): string[] {
  return getMediaType(mediaName) === 'audio' ? [mediaName] : [mediaName, getThumbnailName(mediaName)];
}
