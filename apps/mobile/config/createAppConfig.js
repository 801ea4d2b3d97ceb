const { version } = require("../package.json");
const withoutPushEntitlement = require("./withoutPushEntitlement");

const LIGHT_BACKGROUND = "#F8F6F1";
const DARK_BACKGROUND = "#111A2C";
const ACCENT = "#B08D4F";

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: "Take photos of the table to keep with your matches.",
    NSPhotoLibraryUsageDescription: "Choose photos for your matches and your profile.",
    NSPhotoLibraryAddUsageDescription: "Save result cards and invitations to your photos.",
    NSMotionUsageDescription: "Shake your phone to roll the dice.",
  },
  es: {
    NSCameraUsageDescription: "Haz fotos de la mesa para guardarlas con tus partidas.",
    NSPhotoLibraryUsageDescription: "Elige fotos para tus partidas y tu perfil.",
    NSPhotoLibraryAddUsageDescription: "Guarda tarjetas de resultados e invitaciones en tus fotos.",
    NSMotionUsageDescription: "Agita el teléfono para tirar los dados.",
  },
};

/**
 * The configuration that the production and dev project roots share.
 * @param {{ applicationId: string, assetDirectory: string }} options
 *   `assetDirectory` is relative to the project root.
 */
module.exports = function createAppConfig({ applicationId, assetDirectory }) {
  return {
    name: "Palmarés",
    slug: "palmares",
    version,
    scheme: "palmares",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: DARK_BACKGROUND,
      },
      // A backup would restore MMKV, outbox included, without the keystore's session token.
      allowBackup: false,
      permissions: [
        // Without it, Android may delay the timer's notification.
        "android.permission.SCHEDULE_EXACT_ALARM",
        // Without it, expo-sensors samples every 200 ms, which misses the peaks of a shake.
        "android.permission.HIGH_SAMPLING_RATE_SENSORS",
      ],
      // expo-sensors declares it for its pedometer.
      blockedPermissions: ["android.permission.ACTIVITY_RECOGNITION"],
    },
    plugins: [
      // Mods run in reverse order, so this one must precede expo-notifications.
      withoutPushEntitlement,
      "expo-router",
      "expo-font",
      "expo-sensors",
      "@react-native-community/datetimepicker",
      ["expo-image-picker", { microphonePermission: false }],
      ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      ["expo-notifications", { icon: `${assetDirectory}/notification-icon.png`, color: ACCENT }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: {
            image: `${assetDirectory}/splash-icon-dark.png`,
            backgroundColor: DARK_BACKGROUND,
          },
        },
      ],
    ],
    experiments: { reactCompiler: true },
  };
};
