const { withAndroidManifest } = require('expo/config-plugins');

const WHATSAPP_PACKAGES = ['com.whatsapp', 'com.whatsapp.w4b'];

/** Android 11 and later hide undeclared apps from `canOpenURL`. */
module.exports = function withWhatsAppQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherQueries = (manifest.queries ?? []).filter(
      (query) => !WHATSAPP_PACKAGES.includes(query.package?.[0]?.$['android:name']),
    );
    manifest.queries = [
      ...otherQueries,
      {
        package: WHATSAPP_PACKAGES.map((name) => ({ $: { 'android:name': name } })),
        intent: [
          {
            action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
            data: [{ $: { 'android:scheme': 'whatsapp' } }],
          },
        ],
      },
    ];
    return manifestConfig;
  });
};
