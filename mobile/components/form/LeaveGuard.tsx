import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/base/Sheet';
import { useText } from '@/hooks/useText';
import { askBeforeUnload } from '@/services/device/unload';
import { formText } from './words';

interface LeaveGuardProps {
  when: boolean;
  /** Where what would be lost is not typed text. */
  words?: Record<'leaveTitle' | 'leaveMessage' | 'leave' | 'stay', string>;
  onLeave?: () => void;
}

/** Asks before Back or a reload drops typed text. Pass a form's `hasUnsavedText`. */
export function LeaveGuard({ when, words, onLeave }: LeaveGuardProps): ReactElement {
  const text = { ...useText(formText), ...words };
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useEffect(() => (when ? askBeforeUnload() : undefined), [when]);
  return (
    <ConfirmSheet
      visible={leaving !== undefined}
      title={text.leaveTitle}
      message={text.leaveMessage}
      confirmLabel={text.leave}
      cancelLabel={text.stay}
      destructive
      onConfirm={() => {
        onLeave?.();
        if (leaving) navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(undefined)}
    />
  );
}
