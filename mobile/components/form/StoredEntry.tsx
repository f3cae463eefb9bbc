import { useState, type ReactElement } from 'react';
import { Page } from '@/components/base/Page';
import { EmptyState, QueryState, type QueryResult } from '@/components/base/States';
import { useText } from '@/hooks/useText';
import { formText } from './words';

interface StoredEntryProps<Item> {
  title: string;
  query: QueryResult;
  found: Item | undefined;
  children: (item: Item) => ReactElement;
}

/** Waits for the entry that a form changes, and then holds it, so no refetch takes the form away. */
export function StoredEntry<Item>({
  title,
  query,
  found,
  children,
}: StoredEntryProps<Item>): ReactElement {
  const text = useText(formText);
  const [held, setHeld] = useState(found);
  if (found && !held) setHeld(found);
  if (held) return children(held);
  return (
    <Page title={title} query={query}>
      <QueryState query={query}>
        {() => <EmptyState icon="search" title={text.gone} message={text.goneNote} />}
      </QueryState>
    </Page>
  );
}
