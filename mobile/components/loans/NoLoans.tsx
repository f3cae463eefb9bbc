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
  const { has, canOpen } = useOffering();
  const check = useCheckButton();
  if (!bureauChecked && !has('bureau')) {
    const add = { label: text.addByHand, onPress: () => navigate('LoanForm') };
    return (
      <EmptyState icon="cash" title={text.noneAdded} message={text.noneAddedHelp} action={add} />
    );
  }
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

export function UncheckedLoansNotice(): ReactElement | null {
  const text = useText(loansText);
  const check = useCheckButton();
  return useOffering().has('bureau') ? <Banner message={text.mayBeMore} action={check} /> : null;
}
