export type TranscriptionFailure = 'unsupported' | 'language-missing' | 'not-allowed' | 'no-speech' | 'failed';

export type Transcription = { readonly text: string } | { readonly failure: TranscriptionFailure };

export interface Transcriber {
  /** Transcribes a file from Audio.startRecording in the phone's language, on the device only. Never rejects. */
  transcribeAudio(uri: string): Promise<Transcription>;
}
