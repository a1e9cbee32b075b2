import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { hideBrowserDecorations, installBrowserShims } from './preview/browserShims';
import { Preview } from './preview/Preview';

installBrowserShims();
hideBrowserDecorations();
registerRootComponent(Preview);
