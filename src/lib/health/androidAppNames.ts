/** A name also identifies its source, so no two packages may share one. */
export const APP_NAMES_BY_PACKAGE: ReadonlyMap<string, string> = new Map([
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.ouraring.oura', 'Oura'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.urbandroid.sleep', 'Sleep as Android'],
  ['com.whoop.android', 'WHOOP'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.xiaomi.hm.health', 'Zepp Life'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['fi.polar.polarflow', 'Polar Flow'],
]);

/** Returns the app's name, or `packageName` itself for an unlisted app, which keeps it unique. */
export function getAppName(packageName: string | undefined): string {
  if (!packageName) return 'Health Connect';
  return APP_NAMES_BY_PACKAGE.get(packageName) ?? packageName;
}
