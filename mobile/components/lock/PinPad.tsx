import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Inline, Stack } from '@/components/base/Layout';
import { Heading, Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useText } from '@/hooks/useText';
import { PIN_LENGTH } from '@/store/lock';
import { lockText } from './words';

const ROWS = ['123', '456', '789'];
const KEY = { flex: 1, minHeight: 60, alignItems: 'center' } as const;

const Dot = styled.View<{ $isFilled: boolean }>`
  width: 16px;
  height: 16px;
  border-radius: 8px;
  border: 2px solid ${({ theme }) => theme.colors.button};
  background-color: ${({ theme, $isFilled }) => ($isFilled ? theme.colors.button : 'transparent')};
`;

interface PinPadProps {
  prompt: string;
  problem?: string;
  onEntered: (pin: string) => void;
}

/** Keys of its own, so that no keyboard app sees or remembers the PIN. */
export function PinPad({ prompt, problem, onEntered }: PinPadProps): ReactElement {
  const text = useText(lockText);
  const [typed, setTyped] = useState('');

  function add(digit: string): void {
    const pin = typed + digit;
    setTyped(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onEntered(pin);
  }

  const keyOf = (digit: string): ReactElement => (
    <Touchable key={digit} style={KEY} onPress={() => add(digit)}>
      <Text variant="figure" weight="500">
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <Stack gap="lg">
      <Stack gap="lg" align="center">
        <Heading>{prompt}</Heading>
        <Inline gap="md" accessible role="img" aria-label={text.entered(typed.length)}>
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <Dot key={index} $isFilled={index < typed.length} />
          ))}
        </Inline>
        <Text role="alert" variant="small" color="danger" align="center">
          {problem ?? ' '}
        </Text>
      </Stack>
      <Stack gap="none">
        {ROWS.map((row) => (
          <Inline key={row}>{row.split('').map(keyOf)}</Inline>
        ))}
        <Inline>
          <View style={KEY} />
          {keyOf('0')}
          <Touchable style={KEY} onPress={() => setTyped(typed.slice(0, -1))}>
            <Text color="muted">{text.erase}</Text>
          </Touchable>
        </Inline>
      </Stack>
    </Stack>
  );
}
