import { bureauName, type OwnScore } from '@csf/contract/credit/schemas';
import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Card } from '@/components/base/Card';
import { EntryPage } from '@/components/form/EntryPage';
import { SegmentedField } from '@/components/form/SegmentedField';
import { DayField, TextField } from '@/components/form/TextField';
import { useScoreForm } from '@/hooks/credit/useScoreForm';
import { useText } from '@/hooks/useText';
import { ownScoreText } from './own-score-words';
import { OwnScoreRow } from './OwnScoresCard';

const BUREAUS = bureauName.options.map((value) => ({ value, label: value }));

export function ScoreForm({ recorded }: { recorded: OwnScore | undefined }): ReactElement {
  const text = useText(ownScoreText);
  const entry = useScoreForm(recorded);
  const { control } = entry.form;
  const removal = { label: text.remove, question: text.removeQuestion, message: text.removeNote };

  if (recorded && recorded.source !== 'typed') {
    return (
      <EntryPage title={text.fromFileTitle} entry={{ ...entry, save: undefined }} removal={removal}>
        <Card>
          <OwnScoreRow score={recorded} />
        </Card>
        <Banner message={text.fromFileNote} />
      </EntryPage>
    );
  }
  return (
    <EntryPage
      title={recorded ? text.edit : text.record}
      entry={entry}
      removal={recorded && removal}
    >
      <Card gap="lg">
        <SegmentedField
          control={control}
          name="bureau"
          label={text.bureau}
          hint={text.bureauHint}
          options={BUREAUS}
        />
        <TextField
          control={control}
          name="score"
          label={text.score}
          hint={text.scoreHint}
          inputMode="numeric"
          onSubmitEditing={entry.save}
        />
        <DayField control={control} name="date" label={text.date} onSubmitEditing={entry.save} />
      </Card>
      <Banner tone="neutral" icon="create" message={text.ownWordNote} />
    </EntryPage>
  );
}
