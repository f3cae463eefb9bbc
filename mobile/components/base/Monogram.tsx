import type { Institution } from '@csf/contract/institutions/schemas';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Text } from './Text';
import { useLanguage } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { institutionNameIn, monogramOf } from '@/utils/institution';

const TONES: Tone[] = ['primary', 'secondary', 'success', 'warning', 'danger'];

const FAMILIAR_TONES: Partial<Record<string, Tone>> = {
  kakaobank: 'warning',
  'k-bank': 'secondary',
  'toss-bank': 'primary',
};

const Tile = styled.View<{ $size: number; $tone: Tone }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 3}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
  align-items: center;
  justify-content: center;
`;

function toneOf(id: string): Tone {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return FAMILIAR_TONES[id] ?? TONES[sum % TONES.length] ?? 'neutral';
}

interface MonogramProps {
  institution: Institution;
  size?: number;
}

/** Stands in for a logo. A tile, so that an institution never looks like an account's round icon. */
export function Monogram({ institution, size = 44 }: MonogramProps): ReactElement {
  const letters = monogramOf(institutionNameIn(useLanguage(), institution));
  const tone = toneOf(institution.id);
  const fontSize = size * (letters.length > 2 ? 0.3 : 0.4);
  return (
    <Tile aria-hidden $size={size} $tone={tone}>
      <Text
        allowFontScaling={false}
        weight="700"
        color={tone}
        style={{ fontSize, lineHeight: size }}
      >
        {letters}
      </Text>
    </Tile>
  );
}
