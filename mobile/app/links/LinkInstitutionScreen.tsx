import type { Institution, InstitutionKind } from '@csf/contract/institutions/schemas';
import { searchInstitutions } from '@csf/contract/links/search';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/base/Button';
import { Inline } from '@/components/base/Layout';
import { Page } from '@/components/base/Page';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { EmptyState, QueryState } from '@/components/base/States';
import { Heading, Text } from '@/components/base/Text';
import { Input } from '@/components/form/Input';
import { chooseText } from '@/components/links/choose-words';
import { InstitutionChoice } from '@/components/links/InstitutionChoice';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/types';
import { useHoldingsQuery } from '@/services/api/accounts';
import { useInstitutionsQuery } from '@/services/api/links';

const KINDS: InstitutionKind[] = ['bank', 'card', 'savings_bank', 'lender'];

export function LinkInstitutionScreen({
  navigation,
}: ScreenProps<'LinkInstitution'>): ReactElement {
  const text = useText(chooseText);
  const query = useInstitutionsQuery();
  const links = useHoldingsQuery().currentData?.links ?? [];
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState<InstitutionKind>('bank');
  const [chosen, setChosen] = useState<string[]>([]);

  const search = useDeferredValue(typed.trim());
  const directory = query.currentData;
  const found = useMemo(() => searchInstitutions(directory ?? [], search), [directory, search]);
  const internetOnly = found.filter((it) => it.internetOnly);
  const listed = search ? found : found.filter((it) => it.kind === kind && !it.internetOnly);

  const choose = (ids: string[]): void => setChosen([...new Set([...chosen, ...ids])]);
  const choiceOf = (institution: Institution): ReactElement => {
    const { id } = institution;
    const isChosen = chosen.includes(id);
    return (
      <InstitutionChoice
        key={id}
        institution={institution}
        isChosen={isChosen}
        isLinked={links.some((link) => link.institutionId === id && link.status !== 'expired')}
        onToggle={() => (isChosen ? setChosen(chosen.filter((it) => it !== id)) : choose([id]))}
      />
    );
  };

  const browsing = (
    <>
      <Inline wrap justify="space-between">
        <Heading>{text.internetOnly}</Heading>
        <Button
          variant="text"
          compact
          label={text.chooseAll}
          onPress={() => choose(internetOnly.map((it) => it.id))}
        />
      </Inline>
      {internetOnly.map(choiceOf)}
      <SegmentedControl
        label={text.kindsLabel}
        options={KINDS.map((value) => ({ value, label: text.kinds[value] }))}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  const searching =
    found.length > 0 ? (
      <Text variant="small" color="muted" aria-live="polite">
        {text.found(found.length)}
      </Text>
    ) : (
      <EmptyState icon="search" tone="neutral" title={text.noMatch} message={text.noMatchHelp} />
    );

  return (
    <Page
      title={text.title}
      query={query}
      list={{ items: listed, keyOf: (it) => it.id, renderItem: choiceOf }}
      footer={
        <Button
          label={chosen.length > 0 ? text.next(chosen.length) : text.chooseSome}
          disabled={chosen.length === 0}
          needsNetwork
          onPress={() => navigation.navigate('LinkConsent', { institutions: chosen.join(',') })}
        />
      }
    >
      <Input
        label={text.search}
        placeholder={text.searchExample}
        returnKeyType="search"
        value={typed}
        onChangeText={setTyped}
        trailing={
          typed !== '' && (
            <IconButton
              icon="close-circle"
              tone="neutral"
              label={text.clear}
              onPress={() => setTyped('')}
            />
          )
        }
      />
      <QueryState query={query}>{() => (search ? searching : browsing)}</QueryState>
    </Page>
  );
}
