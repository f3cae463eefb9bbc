import { MAX_SEARCH_LENGTH } from '@csf/contract/transactions/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTheme } from 'styled-components/native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Input } from '@/components/form/Input';
import { hasBounds, type Range } from '@/hooks/transactions/useSearch';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { RangeSheet } from './RangeSheet';
import { searchText } from './words';

interface SearchCardProps {
  typed: string;
  type: (text: string) => void;
  range: Range;
  setRange: (range: Range) => void;
  children: ReactNode;
}

function between<Bound>(ends: (Bound | undefined)[], word: (bound: Bound) => string): string[] {
  const words = ends.map((end) => (end === undefined ? '' : word(end)));
  return words.some(Boolean) ? [words.join(' ~ ').trim()] : [];
}

export function SearchCard({
  typed,
  type,
  range,
  setRange,
  children,
}: SearchCardProps): ReactElement {
  const text = useText(searchText);
  const format = useFormat();
  const { space } = useTheme();
  const [isNarrowing, setNarrowing] = useState(false);
  const bounds = [
    ...between([range.from, range.to], format.day),
    ...between([range.minAmount, range.maxAmount], format.won),
  ];
  return (
    <Card gap="sm">
      <Input
        label={text.query}
        placeholder={text.example}
        value={typed}
        onChangeText={type}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      {children}
      {bounds.length > 0 && <Text variant="small">{bounds.join('\n')}</Text>}
      <Inline wrap justify="space-between" style={{ margin: -space.xs, marginBottom: -space.md }}>
        <Button
          variant="text"
          compact
          icon="options"
          label={text.filter}
          onPress={() => setNarrowing(true)}
        />
        {hasBounds(range) && (
          <Button variant="text" compact label={text.clear} onPress={() => setRange({})} />
        )}
      </Inline>
      {isNarrowing && (
        <RangeSheet range={range} onChange={setRange} onClose={() => setNarrowing(false)} />
      )}
    </Card>
  );
}
