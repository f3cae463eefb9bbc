import type { Institution } from '@csf/contract/institutions/schemas';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Text } from './Text';
import { useLanguage } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { institutionNameIn, monogramOf } from '@/utils/institution';

const TONES: Tone[] = ['primary', 'secondary', 'success', 'warning', 'danger'];

const Tile = styled.View<{ $size: number; $face: string }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 3}px;
  background-color: ${({ $face }) => $face};
  align-items: center;
  justify-content: center;
`;

function toneOf(id: string): Tone {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'neutral';
}

interface MonogramProps {
  institution: Institution;
  size?: number;
}

/** Stands in for a logo. A tile, so that an institution never looks like an account's round icon. */
export function Monogram({ institution, size = 44 }: MonogramProps): ReactElement {
  const letters = monogramOf(institutionNameIn(useLanguage(), institution));
  const { bankTiles, tones } = useTheme();
  const { tint, text } = tones[toneOf(institution.id)];
  const { face, ink } = bankTiles[institution.id] ?? { face: tint, ink: text };
  const fontSize = size * (letters.length > 2 ? 0.3 : 0.4);
  return (
    <Tile aria-hidden $size={size} $face={face}>
      <Text
        allowFontScaling={false}
        weight="700"
        style={{ fontSize, lineHeight: size, color: ink }}
      >
        {letters}
      </Text>
    </Tile>
  );
}
