import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { showToast } from '@/components/base/Toast';
import { Toggle } from '@/components/form/Toggle';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useOffering } from '@/hooks/useOffering';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import type { ExportOutcome } from '@/services/api/export';
import { useChooseTextsMutation, useSaveCalendarMutation } from '@/services/api/upcoming';
import { upcomingText } from './words';

export function RemindersCard({ wantsTexts }: { wantsTexts: boolean }): ReactElement {
  const text = useText(upcomingText);
  const toastFailure = useFailureToast();
  const isOnline = useOnline();
  const { has } = useOffering();
  const [chooseTexts, choosing] = useChooseTextsMutation();
  const [saveCalendar, saving] = useSaveCalendarMutation();

  function tell(outcome: ExportOutcome): void {
    if (outcome === 'saved') showToast(text.calendarSaved);
    if (outcome === 'unwritable') showToast(text.calendarUnwritable, 'danger');
  }

  return (
    <Card title={text.reminders} gap="md">
      {has('identity') && (
        <Toggle
          label={text.texts}
          description={text.textsHelp}
          value={wantsTexts}
          disabled={!isOnline || choosing.isLoading}
          onChange={(enabled) => chooseTexts({ body: { enabled } }).unwrap().catch(toastFailure)}
        />
      )}
      <Button
        variant="secondary"
        icon="calendar"
        label={text.saveCalendar}
        needsNetwork
        loading={saving.isLoading}
        onPress={() => saveCalendar().unwrap().then(tell, toastFailure)}
      />
    </Card>
  );
}
