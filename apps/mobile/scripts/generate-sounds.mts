// Synthesizes assets/sounds/*.wav.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 16_000;
/** iOS plays a notification's sound once, and replaces a sound of 30 s or more with the default. */
const DURATION_S = 24;
const PEAK_AMPLITUDE = 0.97;
/** Prevents a click at either end of a tone. */
const RAMP_DURATION_S = 0.004;

interface Tone {
  /** Square waves that sound together; empty for silence. */
  readonly frequenciesHz: readonly number[];
  readonly durationS: number;
}

const createTone = (durationS: number, ...frequenciesHz: number[]): Tone => ({ frequenciesHz, durationS });

// A 520 Hz square wave is the signal that fire alarms use in bedrooms. Phone speakers are weak at that pitch and
// loudest near 3 kHz, so the alarm alternates the two. The duration of each pattern divides DURATION_S.
const PATTERNS: Record<string, readonly Tone[]> = {
  alarm: [...Array.from({ length: 5 }, () => [createTone(0.2, 520), createTone(0.16, 2600)]).flat(), createTone(0.2)],
  warning: [createTone(0.3, 1319), createTone(0.3, 1047), createTone(0.6, 880), createTone(1.8)],
};

function synthesizeTone({ frequenciesHz, durationS }: Tone): number[] {
  const samples = Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    let sample = 0;
    for (const frequencyHz of frequenciesHz) {
      for (let harmonic = 1; harmonic * frequencyHz < SAMPLE_RATE_HZ / 2; harmonic += 2) {
        sample += Math.sin(2 * Math.PI * harmonic * frequencyHz * timeS) / harmonic;
      }
    }
    return sample * Math.min(1, timeS / RAMP_DURATION_S, (durationS - timeS) / RAMP_DURATION_S);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), Number.EPSILON);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Encodes mono 16-bit PCM, repeating patternSamples for DURATION_S. */
function encodeWav(patternSamples: readonly number[]): Buffer {
  const patternBytes = Buffer.alloc(patternSamples.length * 2);
  patternSamples.forEach((sample, index) => patternBytes.writeInt16LE(Math.round(sample * 0x7fff), index * 2));
  const sampleBytes = Buffer.alloc(DURATION_S * SAMPLE_RATE_HZ * 2, patternBytes);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + sampleBytes.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(sampleBytes.length, 40);
  return Buffer.concat([header, sampleBytes]);
}

for (const [soundName, tones] of Object.entries(PATTERNS)) {
  writeFileSync(
    new URL(`../assets/sounds/${soundName}.wav`, import.meta.url),
    encodeWav(tones.flatMap(synthesizeTone)),
  );
}
