import { Linking } from 'react-native';
import { showToast } from '@/components/base/Toast';
import { baseText } from '@/components/base/words';
import { useText } from './useText';

/** Leaves the app for a web page or the dialler. In a browser, the new tab gets no opener. */
export function useOpenLink(): (url: string) => void {
  const text = useText(baseText);
  return (url) => void Linking.openURL(url).catch(() => showToast(text.cannotOpen, 'danger'));
}
