import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Logger } from '@/lib/logger/types';

export type ToastKind = 'success' | 'info' | 'error';

const VISIBLE_MS: Record<ToastKind, number> = { success: 2500, info: 4000, error: 6000 };

export function showToast(kind: ToastKind, title: string, detail?: string): void {
  Toast.show({ type: kind, text1: title, text2: detail, visibilityTime: VISIBLE_MS[kind] });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

/** Returns a `catch` handler that logs `message` with the cause, and shows `title` and `detail`. */
export function createErrorHandler(
  logger: Logger,
  message: string,
  title: string,
  detail: string,
): (cause: unknown) => void {
  return (cause) => {
    logger.logError(message, cause);
    showError(title, detail);
  };
}

export function showError(title: string, detail: string): void {
  showToast('error', title, detail);
}
