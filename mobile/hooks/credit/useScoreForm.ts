import { scoreInput, type ScoreInput } from '@csf/contract/credit/input';
import type { OwnScore } from '@csf/contract/credit/schemas';
import type { z } from 'zod';
import { ownScoreText } from '@/components/credit/own-score-words';
import { type FormEntry, useEntry } from '@/hooks/useEntry';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import {
  useAddScoreMutation,
  useChangeScoreMutation,
  useDeleteScoreMutation,
} from '@/services/api/credit';
import { serverToday } from '@/services/clock';

type ScoreEntry = FormEntry<z.input<typeof scoreInput>, ScoreInput>;

export function useScoreForm(recorded: OwnScore | undefined): ScoreEntry {
  const text = useText(ownScoreText);
  const form = useSchemaForm(scoreInput, {
    bureau: recorded?.bureau ?? 'KCB',
    score: String(recorded?.score ?? ''),
    date: recorded?.date ?? serverToday(),
  });
  return useEntry(form, recorded?.id, {
    add: useAddScoreMutation(),
    change: useChangeScoreMutation(),
    remove: useDeleteScoreMutation(),
    wordSaved: () => text.saved,
  });
}
