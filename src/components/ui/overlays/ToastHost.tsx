import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastKind } from '@/stores/session/toasts';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Clears the tab bar and a sheet's save button. */
const BOTTOM_OFFSET = 76;

const ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'accent' },
  error: { icon: CircleAlert, color: 'danger' },
} as const;

function renderToast(
  kind: ToastKind,
  { text1, text2, isVisible }: ToastConfigParams<unknown>,
): ReactElement {
  return (
    <View
      aria-hidden={!isVisible}
      className="mx-4 max-w-[92%] flex-row items-center gap-3 rounded-3xl border border-border bg-surface-secondary py-3 pr-5 pl-4 shadow-lg"
    >
      <Icon {...ICONS[kind]} />
      <View className="shrink">
        <AppText variant="detail" className="font-semibold">
          {text1}
        </AppText>
        {text2 && (
          <AppText variant="caption" color="muted">
            {text2}
          </AppText>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast('success', params),
  info: (params) => renderToast('info', params),
  error: (params) => renderToast('error', params),
};

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}
