import { pull } from 'es-toolkit/array';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Supplies the back button, which react-native-web lacks. */
export function installBrowserShims(): void {
  // The Escape key stands in for Android's back button.
  const listeners: BackListener[] = [];
  BackHandler.addEventListener = (_, listener) => {
    listeners.unshift(listener);
    return { remove: () => pull(listeners, [listener]) };
  };
  window.addEventListener(
    'keyup',
    (event) => {
      if (event.key === 'Escape') listeners.some((listener) => listener(event));
    },
    { capture: true },
  );
}

/** Removes the focus ring and resize handle that a browser adds to text fields and a phone does not. */
export function hideBrowserDecorations(): void {
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; resize: none; }';
  document.head.append(style);
}
