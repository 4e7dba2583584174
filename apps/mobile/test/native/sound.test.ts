import { describe, expect, test, vi } from 'vitest';
import { createAndroidSoundPlayer } from '../../src/platform/native/android/sound-player';
import { createNativeAudio } from '../../src/platform/native/audio';
import { createIosSoundPlayer } from '../../src/platform/native/ios/sound-player';
import { createVibrator } from '../../src/platform/native/vibration';
import { createAsyncStubs, createListenerStub, emitEvent, flushPromises } from './library-stubs';

const AUDIBLE_MODE = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' };

function createAudioFixture() {
  const players = [];
  const recorder = {
    ...createAsyncStubs('prepareToRecordAsync', 'record', 'stop', 'release'),
    uri: 'file:///app/Caches/ExpoAudio/note.aac',
    addListener: createListenerStub(),
    getStatus: () => ({ durationMillis: 4000, metering: -20 }),
  };
  const library = {
    ...createAsyncStubs('setAudioModeAsync'),
    RecordingPresets: { HIGH_QUALITY: { sampleRate: 44_100, ios: { audioQuality: 127 } } },
    AudioModule: {
      AudioRecorder: vi.fn(function () {
        return recorder;
      }),
    },
    createAudioPlayer: vi.fn(() => {
      players.push({
        ...createAsyncStubs('play', 'pause', 'remove', 'release', 'seekTo'),
        addListener: createListenerStub(),
        currentStatus: {},
      });
      return players.at(-1);
    }),
  };
  const clock = { getMonotonicTimeMs: vi.fn(() => 0) };
  const paths = { bundle: 'file:///app', join: (...segments) => segments.join('/') };
  const loadSound = () => ({ prototype: { getSystemVolume: (callback) => callback(0.25) } });
  return {
    library,
    players,
    recorder,
    clock,
    audio: createNativeAudio(() => library, clock, 'ios'),
    soundPlayer: createIosSoundPlayer(() => library, loadSound, paths),
  };
}

describe('Android alarm', () => {
  function createFixture(loadErrors = []) {
    const players = [];
    class Sound {
      static setCategory = vi.fn();
      setNumberOfLoops = vi.fn(() => this);
      play = vi.fn();
      release = vi.fn();
      constructor(fileName, basePath, onLoad) {
        players.push(Object.assign(this, { fileName, basePath }));
        queueMicrotask(() => onLoad(loadErrors.shift() ?? null));
      }
    }
    const volumeManager = { getVolume: async () => ({ volume: 1, alarm: 0.2 }), setVolume: vi.fn() };
    return {
      Sound,
      players,
      volumeManager,
      soundPlayer: createAndroidSoundPlayer(
        () => Sound,
        () => volumeManager,
      ),
    };
  }

  test('loops one player per sound on the alarm stream', async () => {
    const { Sound, players, soundPlayer } = createFixture();
    for (const sound of ['warning', 'alarm', 'alarm']) await soundPlayer.playSound(sound);
    expect(Sound.setCategory).toHaveBeenCalledWith('Alarm', true);
    expect(players).toMatchObject([{ fileName: 'warning.wav' }, { fileName: 'alarm.wav', basePath: '' }]);
    expect(players[0].release).toHaveBeenCalledOnce();
    expect(players[1].setNumberOfLoops).toHaveBeenCalledWith(-1);
    expect(players[1].play).toHaveBeenCalledTimes(2);
    await soundPlayer.stopSound();
    expect(players[1].release).toHaveBeenCalledOnce();
  });

  test('loads a new player after a load error and after a playback error', async () => {
    const { players, soundPlayer } = createFixture([{ what: 1 }]);
    await expect(soundPlayer.playSound('alarm')).rejects.toThrow('alarm.wav');
    await soundPlayer.playSound('alarm');
    players[1].play.mock.lastCall[0](true);
    await soundPlayer.playSound('alarm');
    expect(players[2].play).toHaveBeenCalledOnce();
  });

  test('reads the alarm stream, and restores each of its steps exactly', async () => {
    const { soundPlayer, volumeManager } = createFixture();
    expect(await soundPlayer.getVolume()).toBe(0.2);
    for (let step = 0; step <= 25; step++) {
      await soundPlayer.setVolume(Math.fround(step / 25));
      const [volume, options] = volumeManager.setVolume.mock.lastCall;
      expect([Math.trunc(volume * 25), options]).toEqual([step, { type: 'alarm' }]);
    }
  });
});

describe('iOS alarm', () => {
  test('loops the bundled file past the silent switch, and undoes ducking on each call', async () => {
    const { library, players, soundPlayer } = createAudioFixture();
    await soundPlayer.playSound('alarm');
    players[0].volume = 0.5;
    await soundPlayer.playSound('alarm');
    expect(library.setAudioModeAsync).toHaveBeenCalledWith(AUDIBLE_MODE);
    expect(library.createAudioPlayer).toHaveBeenCalledExactlyOnceWith(
      { uri: 'file:///app/alarm.wav' },
      { keepAudioSessionActive: true },
    );
    expect(players[0]).toMatchObject({ loop: true, volume: 1 });
    expect(players[0].play).toHaveBeenCalledTimes(2);
    expect(await soundPlayer.getVolume()).toBe(0.25);
    await soundPlayer.stopSound();
    expect(players[0].pause).toHaveBeenCalledBefore(players[0].remove);
  });

  test('plays although the mode cannot be set, and replaces a failed player', async () => {
    const { library, players, soundPlayer } = createAudioFixture();
    library.setAudioModeAsync.mockRejectedValueOnce(new Error('session busy'));
    await expect(soundPlayer.playSound('alarm')).rejects.toThrow('session busy');
    players[0].currentStatus.error = 'media services were reset';
    await soundPlayer.playSound('alarm');
    expect(players.map(({ play }) => play.mock.calls.length)).toEqual([1, 1]);
  });
});

test('a confirmation pulse does not replace the alarm vibration', () => {
  const vibration = { vibrate: vi.fn(), cancel: vi.fn() };
  const vibrator = createVibrator(vibration);
  vibrator.setVibration(true);
  vibrator.vibrateOnce();
  vibrator.setVibration(false);
  vibrator.vibrateOnce();
  expect(vibration.vibrate.mock.calls).toEqual([[[0, 800, 400], true], [60]]);
  expect(vibration.cancel).toHaveBeenCalledOnce();
});

describe('voice notes', () => {
  test('records 16 kHz mono and restores the playback mode', async () => {
    const { audio, library, recorder } = createAudioFixture();
    const handle = await audio.startRecording({ maximumDurationMs: 600_000, onEnd: vi.fn() });
    expect(recorder.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
      sampleRate: 16_000,
      numberOfChannels: 1,
      extension: '.aac',
      android: { outputFormat: 'aac_adts' },
    });
    expect(handle.path).toBe('cache/ExpoAudio/note.aac');
    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 600 });
    expect(handle.getLevelDb()).toBe(-20);
    expect(await handle.stopRecording()).toEqual({ durationMs: 4000 });
    await handle.stopRecording();
    expect(library.setAudioModeAsync.mock.calls).toEqual([
      [{ ...AUDIBLE_MODE, allowsRecording: true }],
      [AUDIBLE_MODE],
    ]);
  });

  test('returns a recording that ended by itself', async () => {
    const { audio, clock, recorder } = createAudioFixture();
    const onEnd = vi.fn();
    const handle = await audio.startRecording({ maximumDurationMs: 600_000, onEnd });
    clock.getMonotonicTimeMs.mockReturnValue(600_200);
    emitEvent(recorder.addListener, 'recordingStatusUpdate', { isFinished: true });
    expect(onEnd).toHaveBeenCalledOnce();
    expect(await handle.stopRecording()).toEqual({ durationMs: 600_000 });
  });

  test('reports once that a call paused the recorder, and keeps what was recorded', async () => {
    const { audio, recorder } = createAudioFixture();
    const onEnd = vi.fn();
    const handle = await audio.startRecording({ maximumDurationMs: 600_000, onEnd });
    for (const isRecording of [false, true, false, false]) {
      recorder.getStatus = () => ({ durationMillis: 4000, isRecording });
      handle.getLevelDb();
    }
    expect(onEnd).toHaveBeenCalledOnce();
    expect(await handle.stopRecording()).toEqual({ durationMs: 4000 });
    expect(recorder.stop).toHaveBeenCalledOnce();
  });

  test('releases a recorder that cannot be prepared', async () => {
    const { audio, recorder } = createAudioFixture();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('microphone busy'));
    await expect(audio.startRecording({ maximumDurationMs: 1000 })).rejects.toThrow('microphone busy');
    expect(recorder.release).toHaveBeenCalledOnce();
  });

  test('resumes the same player after a pause, reports an error once, and starts nothing after an immediate stop', async () => {
    const { audio, players } = createAudioFixture();
    const listener = { onProgress: vi.fn(), onEnd: vi.fn() };
    audio.playAudio('file:///other.aac', listener).stopPlayback();
    const { setPaused, stopPlayback } = audio.playAudio('file:///note.aac', listener);
    await flushPromises();
    expect(players).toHaveLength(1);
    setPaused(true);
    expect(players[0].pause).toHaveBeenCalledOnce();
    setPaused(false);
    expect(players[0].play).toHaveBeenCalledTimes(2);
    emitEvent(players[0].addListener, 'playbackStatusUpdate', { playing: true, currentTime: 2 });
    emitEvent(players[0].addListener, 'playbackStatusUpdate', { error: 'corrupt' });
    stopPlayback();
    expect(listener.onProgress).toHaveBeenCalledWith(2000);
    expect(listener.onEnd).toHaveBeenCalledExactlyOnceWith(expect.any(Error));
    expect(players[0].release).toHaveBeenCalledOnce();
  });
});
