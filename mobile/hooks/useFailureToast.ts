import { showToast } from '@/components/base/Toast';
import { toFailure } from '@/services/http/failure';
import { useLanguage } from './useText';

/** Shows why a call failed: `save(request).unwrap().then(onSaved, toastFailure)`. */
export function useFailureToast(): (error: unknown) => void {
  const language = useLanguage();
  return (error) => showToast(toFailure(error, language).message, 'danger');
}
