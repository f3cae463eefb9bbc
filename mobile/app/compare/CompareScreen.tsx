import type { ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Page, ShowMore } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { CompareFields } from '@/components/compare/CompareFields';
import { CurrentLoanCard } from '@/components/compare/CurrentLoanCard';
import { refinanceText } from '@/components/compare/refinance-words';
import { SavedComparisons } from '@/components/compare/SavedComparisons';
import { compareText } from '@/components/compare/words';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { SubmitOnEnter } from '@/components/form/SubmitOnEnter';
import { useCompareForm } from '@/hooks/compare/useCompareForm';
import { useRefinancing } from '@/hooks/compare/useRefinancing';
import { useOnline } from '@/hooks/useOnline';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useComparisonsInfiniteQuery } from '@/services/api/compare';
import { itemsOf } from '@/services/api/endpoints';

const PAGE_SIZE = 10;

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const text = useText(compareText);
  const isOnline = useOnline();
  const query = useComparisonsInfiniteQuery({ query: { limit: PAGE_SIZE } });
  const words = useText(refinanceText);
  const refinancing = useRefinancing(route.params?.loanId);
  const { form, submit } = useCompareForm(route.params?.again, refinancing);
  const { comparisonId } = refinancing ?? {};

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
    <Page
      title={refinancing ? words.title : text.title}
      query={query}
      footer={footer}
      scrollKey={route.params?.again}
    >
      {/* Offline, the saved offers are all that is of use, so they come first. */}
      {!isOnline && saved}
      {refinancing && <CurrentLoanCard refinancing={refinancing} />}
      {comparisonId && (
        <Banner
          message={words.lastOffers}
          action={{
            label: words.seeOffers,
            onPress: () => navigation.navigate('Comparison', { id: comparisonId }),
          }}
        />
      )}
      <Banner
        tone="success"
        icon="shield-checkmark"
        title={text.noImpactTitle}
        message={text.noImpact}
      />
      <SubmitOnEnter value={submit}>
        <CompareFields control={form.control} />
      </SubmitOnEnter>
      {refinancing && (
        <Button
          variant="text"
          label={words.ownOffer}
          onPress={() => navigation.navigate('Refinance', { loanId: refinancing.loan.id })}
        />
      )}
      {isOnline && saved}
      <LeaveGuard when={form.hasUnsavedText} />
    </Page>
  );
}
