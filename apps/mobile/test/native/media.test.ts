import { describe, expect, test, vi } from 'vitest';
import { createNativeCamera } from '../../src/platform/native/camera';
import { createNativePdfRenderer } from '../../src/platform/native/pdf-renderer';
import { createNativeSharing } from '../../src/platform/native/sharing';
import { createNativeTileMap } from '../../src/platform/native/tile-map';
import { createNativeTranscriber } from '../../src/platform/native/transcriber';
import { createAsyncStubs, createListenerStub, createLoggerStub, emitEvent, flushPromises } from './library-stubs';

test('pickMedia converts the duration limit and the result', async () => {
  const imagePicker = {
    launchCameraAsync: vi.fn(async () => ({ assets: [{ uri: 'file:///a.mp4', type: 'video', duration: 61_000 }] })),
    launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
  };
  const { pickMedia } = createNativeCamera({ loadImagePicker: () => imagePicker });
  expect(await pickMedia({ source: 'camera', kind: 'video', maximumDurationMs: 60_000 })).toEqual({
    uri: 'file:///a.mp4',
    kind: 'video',
    durationMs: 61_000,
  });
  expect(imagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['videos'], videoMaxDuration: 60 });
  expect(await pickMedia({ source: 'library', kind: 'photo' })).toBeNull();
});

test.each([
  { width: 3000, height: 4000, expectedResizes: [[{ height: 1600 }]] },
  { width: 800, height: 600, expectedResizes: [] },
])(
  'compressPhoto encodes $width x $height as JPEG without enlarging it',
  async ({ width, height, expectedResizes }) => {
    const image = { width, height, release: vi.fn(), saveAsync: vi.fn(async () => ({ uri: 'file:///b.jpg' })) };
    const context = { release: vi.fn(), resize: vi.fn(() => context), renderAsync: async () => image };
    const loadImageManipulator = () => ({
      ImageManipulator: { manipulate: () => context },
      SaveFormat: { JPEG: 'jpeg' },
    });
    const { compressPhoto } = createNativeCamera({ loadImageManipulator });
    expect(await compressPhoto('file:///a.heic', { maximumSizePx: 1600, quality: 0.8 })).toBe('file:///b.jpg');
    expect(context.resize.mock.calls).toEqual(expectedResizes);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(context.release).toHaveBeenCalledOnce();
  },
);

test('renderPdf converts one A4 document at a time and returns a file URI', async () => {
  let rejectFirst;
  const generatePDF = vi.fn(async () => ({ filePath: '/cache/log.pdf' }));
  generatePDF.mockReturnValueOnce(new Promise((_, reject) => (rejectFirst = reject)));
  const { renderPdf } = createNativePdfRenderer(
    () => ({ generatePDF }),
    () => 'log',
  );
  const results = Promise.allSettled([renderPdf('first'), renderPdf('second')]);
  await flushPromises();
  expect(generatePDF.mock.calls).toMatchObject([[{ html: 'first', fileName: 'log', width: 595, height: 842 }]]);
  rejectFirst(new Error('timeout'));
  expect(await results).toMatchObject([{ status: 'rejected' }, { value: 'file:///cache/log.pdf' }]);
});

test('shareFile passes the media type', async () => {
  const library = createAsyncStubs('shareAsync');
  await createNativeSharing({ loadSharing: () => library }).shareFile({
    uri: 'file:///a.gpx',
    fileName: 'a.gpx',
    mimeType: 'application/gpx+xml',
  });
  expect(library.shareAsync).toHaveBeenCalledWith('file:///a.gpx', {
    mimeType: 'application/gpx+xml',
    dialogTitle: 'a.gpx',
  });
});

test('the tile map puts longitude first and has no gesture or animation', () => {
  const loadMapLibre = () => ({ Map: 'Map', Camera: 'Camera', RasterSource: 'RasterSource', Layer: 'Layer' });
  const { props } = createNativeTileMap(loadMapLibre, 'style.json', '').View({
    center: { lat: 50, lon: -1 },
    zoom: 12,
  });
  expect(props).toMatchObject({ mapStyle: 'style.json', dragPan: false, touchRotate: false, touchZoom: false });
  expect(props.children[0].props).toEqual({ center: [-1, 50], zoom: 12, duration: 0 });
});

describe('transcriber', () => {
  const createResult = (transcript, isFinal = true) => ['result', { isFinal, results: [{ transcript }] }];

  async function transcribeAudio({
    androidApiLevel = 34,
    isOnDevice = true,
    installedLocales = ['en-GB'],
    events = [],
  }) {
    const recognizer = {
      ...createAsyncStubs('androidTriggerOfflineModelDownload'),
      addListener: createListenerStub(),
      supportsOnDeviceRecognition: () => isOnDevice,
      getSupportedLocales: async () => ({ installedLocales }),
      start: vi.fn(() => [...events, ['end']].forEach((event) => emitEvent(recognizer.addListener, ...event))),
    };
    const transcriber = createNativeTranscriber({
      androidApiLevel,
      clock: { startTimer: () => vi.fn() },
      getLocale: () => 'en-FR',
      loadSpeechRecognition: () => ({ ExpoSpeechRecognitionModule: recognizer }),
      logger: createLoggerStub(),
    });
    return { recognizer, transcription: await transcriber.transcribeAudio('file:///note.m4a') };
  }

  test('joins the final results of on-device recognition', async () => {
    const events = [
      createResult('Reef', false),
      createResult('Reefed.'),
      createResult(' Wind rising.'),
      ['error', { error: 'no-speech' }],
    ];
    const { recognizer, transcription } = await transcribeAudio({ events });
    expect(transcription).toEqual({ text: 'Reefed. Wind rising.' });
    expect(recognizer.start).toHaveBeenCalledWith({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
      addsPunctuation: true,
      audioSource: { uri: 'file:///note.m4a', sampleRate: 16_000, audioChannels: 1 },
    });
  });

  test.each([
    [{ androidApiLevel: 32 }, 'unsupported', 0],
    [{ androidApiLevel: null, isOnDevice: false }, 'unsupported', 0],
    [{ installedLocales: ['de-DE'] }, 'language-missing', 0],
    [{ installedLocales: null }, 'failed', 0],
    [{ events: [] }, 'no-speech', 1],
    [{ events: [createResult('Reefed.'), ['error', { error: 'busy' }]] }, 'failed', 1],
  ])('%j gives the failure %s', async (options, failure, expectedStartCount) => {
    const { recognizer, transcription } = await transcribeAudio(options);
    expect(transcription).toEqual({ failure });
    expect(recognizer.start).toHaveBeenCalledTimes(expectedStartCount);
  });
});
