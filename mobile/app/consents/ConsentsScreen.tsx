import {
  CONSENT_TYPES,
  missingRequiredConsent,
  REQUIRED_CONSENTS,
} from '@csf/contract/consents/rules';
import { useState, type ReactElement } from 'react';
import { SettingsButton } from '@/components/auth/SettingsButton';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { ConfirmSheet } from '@/components/base/Sheet';
import { showToast } from '@/components/base/Toast';
import { ConsentCard } from '@/components/consents/ConsentCard';
import { consentsText } from '@/components/consents/words';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Checkbox } from '@/components/form/Toggle';
import { formText } from '@/components/form/words';
import { useConsentsForm } from '@/hooks/consents/useConsentsForm';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';

/** The gate before Home, and later the place where a member changes their mind. */
export function ConsentsScreen(): ReactElement {
  const text = useText(consentsText);
  const formWords = useText(formText);
  const toastFailure = useFailureToast();
  const { consents, isGate, hasChanges, withdrawn, isSaving, change, save } = useConsentsForm();
  const [isAsking, setAsking] = useState(false);
  const hasRequired = missingRequiredConsent(consents) === undefined;
  const warnings = [
    ...(hasRequired ? [] : [text.withdrawRequired]),
    ...(withdrawn.includes('mydata') ? [text.withdrawMydata] : []),
  ];

  function saveNow(): void {
    setAsking(false);
    save().then(() => !isGate && showToast(text.saved), toastFailure);
  }

  const footer = (
    <Button
      label={isGate ? text.proceed : formWords.save}
      disabled={isGate ? !hasRequired : !hasChanges}
      loading={isSaving}
      needsNetwork
      onPress={warnings.length > 0 ? () => setAsking(true) : saveNow}
    />
  );
  return (
    <Page title={text.title} right={isGate && <SettingsButton />} footer={footer}>
      {isGate && (
        <Card>
          <Checkbox
            label={text.allRequired}
            description={text.intro}
            value={hasRequired}
            onChange={(isGranted) => change(REQUIRED_CONSENTS, isGranted)}
          />
        </Card>
      )}
      {CONSENT_TYPES.map((type) => (
        <ConsentCard
          key={type}
          type={type}
          isGranted={consents[type]}
          onChange={(isGranted) => change([type], isGranted)}
        />
      ))}
      <ConfirmSheet
        destructive
        visible={isAsking}
        title={text.withdrawTitle}
        message={warnings.join('\n\n')}
        confirmLabel={text.withdraw}
        onConfirm={saveNow}
        onClose={() => setAsking(false)}
      />
      <LeaveGuard when={hasChanges && !isGate} words={text.unsaved} />
    </Page>
  );
}
