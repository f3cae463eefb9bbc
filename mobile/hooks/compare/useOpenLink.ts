import { Linking } from 'react-native';
import { showToast } from '@/components/base/Toast';
import { compareText } from '@/components/compare/words';
import { useText } from '@/hooks/useText';

/** Leaves the app for a lender's page or the dialler. In a browser, the new tab gets no opener. */
export function useOpenLink(): (url: string) => void {
  const text = useText(compareText);
  return (url) => void Linking.openURL(url).catch(() => showToast(text.cannotOpen, 'danger'));
}
