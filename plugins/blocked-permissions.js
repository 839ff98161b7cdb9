/** Android permissions that the template or a library declares, and that the app does not use. */
module.exports = [
  // The Expo template, expo-file-system and expo-image
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-application, through the install referrer library
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-camera
  'android.permission.RECORD_AUDIO',
  // expo-network, for getIpAddressAsync
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, through androidx.biometric
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // react-native-notify-kit
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  // expo-notifications, through firebase-messaging
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications, through ShortcutBadger, for setBadgeCountAsync
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
