const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    tag: 'privacy-link-launch',
    anchor: /override fun onCreate\(/,
    offset: 1,
    // A recreated activity, or one opened from Recents, has the intent of its first launch.
    newSrc: `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState == null && !isFromRecents) intent = convertPrivacyIntent(intent)`,
  },
  {
    tag: 'privacy-link-methods',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(convertPrivacyIntent(intent))
  }

  private fun convertPrivacyIntent(source: android.content.Intent): android.content.Intent =
    when (source.action) {
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE" ->
        android.content.Intent(source)
          .setAction(android.content.Intent.ACTION_VIEW)
          .setData(android.net.Uri.parse("sleepjournal://privacy"))
      else -> source
    }`,
  },
];

/**
 * Converts Health Connect's two privacy-policy intents to the URL that src/lib/device/expoDevice.ts
 * expects. React Native passes an intent to JavaScript only when it is `ACTION_VIEW` with a URL.
 */
module.exports = function withAndroidPrivacyLink(config) {
  return withMainActivity(config, (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });
};
