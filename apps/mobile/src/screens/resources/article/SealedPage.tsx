import { openURL } from 'expo-linking';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { usePalette } from '@/config/theme';
import { toast } from '@/store/overlays';

import type { SealedPageProps } from './page';

/** The view shows its own page and no other. A link opens in the app that the phone has for it. */
function mayLoad({ url }: WebViewNavigation): boolean {
  if (/^(https?|mailto|tel):/i.test(url)) {
    openURL(url).catch(() => toast('No app on this phone can open that link.', 'failed'));
  }
  return url === 'about:blank';
}

/** The app's one web view: no scripts, no storage and no files. */
export const SealedPage = ({ html, label }: SealedPageProps) => (
  <WebView
    source={{ html }}
    accessibilityLabel={label}
    javaScriptEnabled={false}
    domStorageEnabled={false}
    allowFileAccess={false}
    allowsLinkPreview={false}
    setSupportMultipleWindows={false}
    // The web view would hand any address outside this list to the system unasked.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={mayLoad}
    // The page is already sized for the system's text setting.
    textZoom={100}
    style={{ backgroundColor: usePalette().card }}
  />
);
