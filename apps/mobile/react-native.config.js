const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    // iOS runs JavaScript timers while the process runs.
    'react-native-background-timer': ANDROID_ONLY,
    // On iOS it replaces the notification delegate of expo-notifications.
    'react-native-notify-kit': ANDROID_ONLY,
    // On iOS it selects the audio category that the silent switch mutes.
    'react-native-volume-manager': ANDROID_ONLY,
  },
};
