// babel-preset-expo replaces each literal process.env.EXPO_PUBLIC_* expression with its value from .env.
declare const process: { readonly env: Partial<Record<string, string>> };

export const BUILD_SETTINGS = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || null,
  mapStyleUrl: process.env.EXPO_PUBLIC_MAP_STYLE_URL || null,
  mapAttribution: process.env.EXPO_PUBLIC_MAP_ATTRIBUTION || '© OpenStreetMap',
  premiumProduct: {
    id: process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_ID || 'premium',
    isSubscription: process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_TYPE !== 'one-time',
  },
  adUnitIds: {
    android: process.env.EXPO_PUBLIC_ANDROID_AD_UNIT_ID || null,
    ios: process.env.EXPO_PUBLIC_IOS_AD_UNIT_ID || null,
  },
} as const;
