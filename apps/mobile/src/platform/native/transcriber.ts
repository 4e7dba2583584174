import { MINUTE_MS } from '@skipper/geo';
import { Mutex } from 'async-mutex';
import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { Clock } from '../clock';
import type { Logger } from '../logger';
import type { Transcriber, Transcription, TranscriptionFailure } from '../transcriber';
import { RECORDING_FORMAT } from './audio';
import { createUnsubscribe } from './subscriptions';

type Recognizer = typeof ExpoSpeechRecognitionModule;

/** Android 13. An older recognizer ignores audioSource and listens to the microphone. */
const MIN_ANDROID_API_LEVEL = 33;
const RECOGNITION_TIMEOUT_MS = 15 * MINUTE_MS;
const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, TranscriptionFailure>> = {
  'language-not-supported': 'language-missing',
  'no-speech': 'no-speech',
  'not-allowed': 'not-allowed',
  'service-not-allowed': 'unsupported',
  'speech-timeout': 'no-speech',
};

interface TranscriberDependencies {
  /** null on iOS. */
  readonly androidApiLevel: number | null;
  readonly clock: Clock;
  readonly getLocale: () => string;
  readonly loadSpeechRecognition: () => typeof import('expo-speech-recognition');
  readonly logger: Logger;
}

/** A phone's locale, such as en-FR, often has no model of its own, so another region of its language is accepted. */
function findInstalledLocale(installedLocales: readonly string[], locale: string): string | undefined {
  const [language] = locale.split('-');
  const candidates = installedLocales.filter((installedLocale) => installedLocale.split('-')[0] === language);
  return candidates.find((candidate) => locale.startsWith(candidate)) ?? candidates[0];
}

export function createNativeTranscriber(dependencies: TranscriberDependencies): Transcriber {
  const { androidApiLevel, clock, getLocale, loadSpeechRecognition, logger } = dependencies;
  // The recognizer's events do not identify their request.
  const mutex = new Mutex();

  async function recognizeFile(recognizer: Recognizer, uri: string, lang: string): Promise<Transcription> {
    const segments: string[] = [];
    let failure: TranscriptionFailure = 'no-speech';
    let resolveEnd: () => void;
    const end = new Promise<void>((resolve) => (resolveEnd = resolve));
    const unsubscribe = createUnsubscribe(
      recognizer.addListener('result', ({ isFinal, results }) => {
        const segment = results[0]?.transcript.trim();
        if (isFinal && segment) segments.push(segment);
      }),
      recognizer.addListener('error', ({ error }) => (failure = FAILURES_BY_ERROR_CODE[error] ?? 'failed')),
      recognizer.addListener('end', () => resolveEnd()),
    );
    const cancelTimeout = clock.startTimer(() => {
      failure = 'failed';
      resolveEnd();
      recognizer.abort();
    }, RECOGNITION_TIMEOUT_MS);
    try {
      recognizer.start({
        lang,
        requiresOnDeviceRecognition: true,
        addsPunctuation: true,
        audioSource: { uri, sampleRate: RECORDING_FORMAT.sampleRate, audioChannels: RECORDING_FORMAT.numberOfChannels },
      });
      await end;
    } finally {
      cancelTimeout();
      unsubscribe();
    }
    // Trailing silence raises no-speech. After any other error the text is incomplete.
    return segments.length > 0 && failure === 'no-speech' ? { text: segments.join(' ') } : { failure };
  }

  async function transcribeAudio(uri: string): Promise<Transcription> {
    if (androidApiLevel !== null && androidApiLevel < MIN_ANDROID_API_LEVEL) return { failure: 'unsupported' };
    const recognizer = loadSpeechRecognition().ExpoSpeechRecognitionModule;
    // Without this support, iOS ignores requiresOnDeviceRecognition and uploads the audio.
    if (!recognizer.supportsOnDeviceRecognition()) return { failure: 'unsupported' };
    const locale = getLocale().replace(/-u-.*/, '');
    // On iOS that check covers the phone's own locale only, so no other one is safe.
    if (androidApiLevel === null) return recognizeFile(recognizer, uri, locale);
    const installedLocale = findInstalledLocale((await recognizer.getSupportedLocales({})).installedLocales, locale);
    if (installedLocale) return recognizeFile(recognizer, uri, installedLocale);
    recognizer
      .androidTriggerOfflineModelDownload({ locale })
      .catch((error: unknown) => logger.logError(`Downloading the speech model failed: locale=${locale}`, error));
    return { failure: 'language-missing' };
  }

  return {
    transcribeAudio: (uri) =>
      mutex
        .runExclusive(() => transcribeAudio(uri))
        .catch((error: unknown) => {
          logger.logError('transcribeAudio failed', error);
          return { failure: 'failed' };
        }),
  };
}
