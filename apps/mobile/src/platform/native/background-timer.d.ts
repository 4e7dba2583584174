declare module 'react-native-background-timer' {
  const BackgroundTimer: {
    /** Acquires a partial wake lock. */
    start(): void;
    stop(): void;
    setTimeout(callback: () => void, delayMs: number): number;
    clearTimeout(timerId: number): void;
  };
  export default BackgroundTimer;
}
