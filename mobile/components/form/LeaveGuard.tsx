import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/base/Sheet';
import { useText } from '@/hooks/useText';
import { formText } from './words';

/** Asks before Back drops typed text. Pass a form's `hasUnsavedText`. */
export function LeaveGuard({ when }: { when: boolean }): ReactElement {
  const text = useText(formText);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      visible={leaving !== undefined}
      title={text.leaveTitle}
      message={text.leaveMessage}
      confirmLabel={text.leave}
      cancelLabel={text.stay}
      destructive
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
