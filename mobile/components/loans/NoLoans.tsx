import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import type { ButtonProps } from '@/components/base/Button';
import { EmptyState } from '@/components/base/States';
import { useScoreCheck } from '@/hooks/credit/useScoreCheck';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { loansText } from './words';

function useCheckButton(): ButtonProps {
  const text = useText(loansText);
  const { run, isRunning, secondsLeft } = useScoreCheck(undefined);
  return {
    label: text.check,
    needsNetwork: true,
    loading: isRunning,
    disabled: secondsLeft > 0,
    onPress: run,
  };
}

/** Before the first score check, "no loans" would be a guess. */
export function NoLoans({ bureauChecked }: { bureauChecked: boolean }): ReactElement {
  const text = useText(loansText);
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  const check = useCheckButton();
  if (!bureauChecked) {
    return (
      <EmptyState
        icon="search"
        title={text.unchecked}
        message={text.uncheckedHelp}
        action={check}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-circle"
      tone="success"
      title={text.none}
      message={text.noneHelp}
      action={
        canOpen('Compare')
          ? { label: text.compare, variant: 'secondary', onPress: () => navigate('Compare') }
          : undefined
      }
    />
  );
}

export function OnlyLinkedLoansNotice(): ReactElement {
  const text = useText(loansText);
  return <Banner message={text.onlyLinked} action={useCheckButton()} />;
}
