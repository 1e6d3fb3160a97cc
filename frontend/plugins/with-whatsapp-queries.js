const { withAndroidManifest } = require("expo/config-plugins")

const WHATSAPP_INTENT = {
  action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
  data: [{ $: { "android:scheme": "whatsapp", "android:host": "send" } }],
}

/**
 * Android 11 and later answer `canOpenURL("whatsapp://send")` with false unless the manifest
 * declares the intent. The scheme covers both WhatsApp and WhatsApp Business.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withWhatsAppQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const [queries] = manifestConfig.modResults.manifest.queries
    // Prebuild can run again on a manifest that already has the intent.
    const otherIntents = queries.intent.filter(
      (intent) => intent.data?.[0].$["android:scheme"] !== "whatsapp",
    )
    queries.intent = [...otherIntents, WHATSAPP_INTENT]
    return manifestConfig
  })
}
