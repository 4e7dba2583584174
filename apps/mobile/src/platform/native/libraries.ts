// Libraries that are evaluated on first use. One that fails to link then disables its feature, not the alarms.
/* eslint-disable @typescript-eslint/no-require-imports -- import() is asynchronous; components and start-up are not. */

export const loadAds = (): typeof import('react-native-google-mobile-ads') => require('react-native-google-mobile-ads');
export const loadAudio = (): typeof import('expo-audio') => require('expo-audio');
export const loadBackgroundFetch = (): typeof import('react-native-background-fetch') =>
  require('react-native-background-fetch');
export const loadClipboard = (): typeof import('expo-clipboard') => require('expo-clipboard');
export const loadCompressor = (): typeof import('react-native-compressor') => require('react-native-compressor');
export const loadHtmlToPdf = (): typeof import('react-native-html-to-pdf') => require('react-native-html-to-pdf');
export const loadImageManipulator = (): typeof import('expo-image-manipulator') => require('expo-image-manipulator');
export const loadImagePicker = (): typeof import('expo-image-picker') => require('expo-image-picker');
export const loadMapLibre = (): typeof import('@maplibre/maplibre-react-native') =>
  require('@maplibre/maplibre-react-native');
export const loadPurchases = (): typeof import('expo-iap') => require('expo-iap');
export const loadSensors = (): typeof import('expo-sensors') => require('expo-sensors');
export const loadSharing = (): typeof import('expo-sharing') => require('expo-sharing');
export const loadSound = (): typeof import('react-native-sound') => require('react-native-sound').default;
export const loadSpeechRecognition = (): typeof import('expo-speech-recognition') => require('expo-speech-recognition');
export const loadTcpSocket = (): typeof import('react-native-tcp-socket').default => require('react-native-tcp-socket');
export const loadVideo = (): typeof import('expo-video') => require('expo-video');

// These are linked on Android only, and throw on iOS.
export const loadBackgroundTimer = (): typeof import('react-native-background-timer') =>
  require('react-native-background-timer');
export const loadNotifyKit = (): typeof import('react-native-notify-kit') => require('react-native-notify-kit');
export const loadVolumeManager = (): typeof import('react-native-volume-manager') =>
  require('react-native-volume-manager');
