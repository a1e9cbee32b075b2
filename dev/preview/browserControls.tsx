import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { Controls, DateTimePickerProps } from '@/components/ui/controls';
import { formatPickerValue } from '@/components/ui/forms/formatPickerValue';
import { useColor } from '@/components/ui/useColor';
import { formatClockTime } from '@/domain/format';
import { isDateInRange } from '@/domain/time';
import { useLocale } from '@/stores/session/SessionContext';
import { UK_LOCALE } from '../FakeDevice';

const REFRESH_EVENT = 'pull-to-refresh';

export function pullToRefresh(): void {
  window.dispatchEvent(new Event(REFRESH_EVENT));
}

/** react-native-web passes the scroll view as `children`. */
function BrowserRefreshControl({
  refreshing,
  onRefresh,
  style,
  children,
}: RefreshControlProps): ReactElement {
  useEffect(() => {
    const handleRefresh = (): void => void onRefresh?.();
    window.addEventListener(REFRESH_EVENT, handleRefresh);
    return () => window.removeEventListener(REFRESH_EVENT, handleRefresh);
  }, [onRefresh]);

  return (
    <View style={style}>
      {refreshing && <ActivityIndicator style={{ paddingTop: 16 }} />}
      {children}
    </View>
  );
}

/** Looks like the phone's picker button, and opens the browser's picker. */
function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  function reportChange(text: string): void {
    if (text === '') return;
    if (props.mode === 'time')
      props.onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3)));
    else if (isDateInRange(text, { start: props.minimumDate, end: props.maximumDate }))
      props.onChange(text);
  }

  const valueProps =
    props.mode === 'time'
      ? { value: formatClockTime(props.value, UK_LOCALE) }
      : { value: props.value, min: props.minimumDate, max: props.maximumDate };
  return (
    <View
      style={{
        minHeight: 44,
        justifyContent: 'center',
        paddingHorizontal: 16,
        borderRadius: 12,
        backgroundColor: useColor('default'),
      }}
    >
      <AppText aria-hidden variant="label">
        {formatPickerValue(props, useLocale())}
      </AppText>
      <input
        {...valueProps}
        type={props.mode}
        aria-label={props.accessibilityLabel}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => reportChange(event.currentTarget.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}

export const browserControls: Controls = {
  DateTimePicker: BrowserDateTimePicker,
  RefreshControl: BrowserRefreshControl,
};
