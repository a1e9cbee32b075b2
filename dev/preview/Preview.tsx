import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { App } from '@/App';
import { formatCount } from '@/domain/format';
import { parseSamplesFile, type SamplesFile } from '../replay/samplesFile';
import { browserControls, pullToRefresh } from './browserControls';
import { chooseFileBytes } from './browserFiles';
import { DevPanel } from './DevPanel';
import { applyOptions, applyPlan, installApp, type Installation } from './installApp';
import { INSTALL_OPTION_NAMES, readOptions, writeOption, type OptionName } from './options';

/** In a narrower window the app fills the page and the panel is hidden. */
const MIN_PANEL_WINDOW_WIDTH = 760;

/** The app at phone size, beside the panel that controls its fakes. */
export function Preview(): ReactElement {
  const hasPanel = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  const [options, setOptions] = useState(readOptions);
  const [installation, setInstallation] = useState<Installation | null>(null);
  const adapters = installation?.adapters;
  const [launchCount, setLaunchCount] = useState(0);
  const [message, setMessage] = useState('');

  useEffect(() => {
    void installApp(readOptions(), null).then(setInstallation);
  }, []);

  function relaunchApp(): void {
    // The app keeps one session per adapters object.
    setInstallation((current) => current && { ...current, adapters: { ...current.adapters } });
    setLaunchCount((count) => count + 1);
  }

  async function reinstallApp(file: SamplesFile | null): Promise<void> {
    setInstallation(null);
    setInstallation(await installApp(readOptions(), file));
    relaunchApp();
    setMessage(file ? `Loaded ${formatCount(file.sleepSamples.length, 'sleep sample')}.` : '');
  }

  function changeOption(name: OptionName, value: string): void {
    writeOption(name, value);
    const nextOptions = readOptions();
    setOptions(nextOptions);
    if (!adapters || INSTALL_OPTION_NAMES.includes(name)) return void reinstallApp(null);
    if (name === 'plan') applyPlan(adapters, nextOptions.plan);
    applyOptions(adapters, nextOptions);
    returnToForeground();
  }

  async function loadSamplesFile(): Promise<void> {
    const bytes = await chooseFileBytes();
    try {
      if (bytes) await reinstallApp(parseSamplesFile(bytes));
    } catch (error) {
      setMessage(String(error));
    }
  }

  function skipTime(methodName: 'skipToBedtime' | 'skipToWaking'): void {
    if (!installation) return;
    installation.sleeper[methodName]();
    const now = new Date(installation.adapters.clock.getTime());
    setMessage(
      `It is ${now.toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' })}.`,
    );
    returnToForeground();
  }

  const actions = {
    'Skip to bedtime': () => skipTime('skipToBedtime'),
    'Sleep a night': () => skipTime('skipToWaking'),
    'Pull to refresh': pullToRefresh,
    'Return to foreground': returnToForeground,
    Relaunch: relaunchApp,
    'Load a samples file…': loadSamplesFile,
  };
  return (
    <View style={[styles.page, hasPanel && styles.desktop]}>
      <View style={hasPanel ? styles.phone : styles.page}>
        {adapters && <App key={launchCount} adapters={adapters} controls={browserControls} />}
      </View>
      {hasPanel && (
        <DevPanel
          options={options}
          onOptionChange={changeOption}
          actions={actions}
          message={message}
        />
      )}
    </View>
  );
}

/** react-native-web reports this event as a change of `AppState`. */
function returnToForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 16,
    backgroundColor: '#52525b',
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: '#18181b',
  },
});
