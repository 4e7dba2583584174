import { computeCloudySkyColor, encodePhoto } from '../../../../../packages/clouds/test/support/encode-photo';

export const createPhotoFile = (computeColor = computeCloudySkyColor) => ({
  name: 'sky.jpg',
  mimeType: 'image/jpeg',
  buffer: encodePhoto(computeColor),
});

/** Turns every entry that meets the SQL condition into a photo entry, with files in the page's storage. */
export async function insertPhotos({ page, simulator }, condition: string) {
  const rows = await simulator.executeSql(
    `update log_entries set type = 'photo', media_name = id || '.jpg' where ${condition} returning id`,
  );
  await page.evaluate(
    async ([entryIds, bytes]) => {
      const cache = await caches.open('phone-boat');
      const paths = entryIds.flatMap((id) => [`documents/media/${id}.jpg`, `documents/media/${id}-thumbnail.jpg`]);
      await Promise.all(
        paths.map((path) => cache.put(`/${encodeURIComponent(path)}`, new Response(new Uint8Array(bytes)))),
      );
    },
    [rows.flat(), [...createPhotoFile().buffer]],
  );
}

/** Taps a button that shares a file, and returns the path of the download. */
export async function downloadFile(phone, label: string): Promise<string> {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tapButtons(label)]);
  return download.path();
}
