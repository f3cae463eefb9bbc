import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Page, ShowMore } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { CompareFields } from '@/components/compare/CompareFields';
import { SavedComparisons } from '@/components/compare/SavedComparisons';
import { compareText } from '@/components/compare/words';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { useCompareForm } from '@/hooks/compare/useCompareForm';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useComparisonsInfiniteQuery } from '@/services/api/compare';
import { itemsOf } from '@/services/api/endpoints';

const PAGE_SIZE = 10;

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const text = useText(compareText);
  const isOnline = useOnline();
  const query = useComparisonsInfiniteQuery({ query: { limit: PAGE_SIZE } });
  const { form, submit } = useCompareForm(route.params?.again);

  const saved = (
    <>
      <QueryState query={query}>
        {(pages) => <SavedComparisons items={itemsOf(pages)} />}
      </QueryState>
      <ShowMore paging={query} />
    </>
  );
  const footer = (
    <Button
      label={form.isSubmitting ? text.asking : text.submit}
      needsNetwork
      loading={form.isSubmitting}
      onPress={submit}
    />
  );
  return (
    <Page title={text.title} query={query} footer={footer} scrollKey={route.params?.again}>
      {/* Offline, the saved offers are all that is of use, so they come first. */}
      {!isOnline && saved}
      <Banner
        tone="success"
        icon="shield-checkmark"
        title={text.noImpactTitle}
        message={text.noImpact}
      />
      <CompareFields control={form.control} />
      {isOnline && saved}
      <LeaveGuard when={form.hasUnsavedText} />
    </Page>
  );
}
