import { MAX_SCORE } from '@csf/contract/credit/grade';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useText } from '@/hooks/useText';
import { Stack } from './Layout';
import { Text } from './Text';
import { baseText } from './words';

const [WIDTH, HEIGHT, RADIUS, STROKE] = [224, 152, 100, 14];
const SMALL = 0.58;
const CENTER = WIDTH / 2;
const SWEEP = (210 * Math.PI) / 180;

function pointAt(share: number): { x: number; y: number } {
  const angle = (share - 0.5) * SWEEP;
  return { x: CENTER + RADIUS * Math.sin(angle), y: CENTER - RADIUS * Math.cos(angle) };
}

function arcTo(share: number, start = 0): string {
  const [from, to] = [pointAt(start), pointAt(share)];
  const isLong = (share - start) * SWEEP > Math.PI;
  return `M${from.x} ${from.y}A${RADIUS} ${RADIUS} 0 ${Number(isLong)} 1 ${to.x} ${to.y}`;
}

/** The way to the range is faint, and the range itself solid. */
function RangePaths({ score, low, high }: Record<'score' | 'low' | 'high', number>): ReactElement {
  const { fill, tint } = useTheme().tones[low + high < 2 * score ? 'danger' : 'success'];
  const between = (from: number, to: number): string => arcTo(to / MAX_SCORE, from / MAX_SCORE);
  const way = between(Math.min(score, low), Math.max(score, high));
  const stroke = { fill: 'none', strokeWidth: STROKE };
  return (
    <>
      <Path d={way} stroke={tint} {...stroke} />
      <Path d={way} stroke={fill} strokeOpacity={0.3} {...stroke} />
      <Path d={between(low, high)} stroke={fill} strokeLinecap="round" {...stroke} />
    </>
  );
}

interface ScoreArcProps {
  /** Null draws an empty dial. */
  score: number | null;
  /** An earlier, lower score. The stretch gained since is drawn in green. */
  before?: number | null;
  /** Scores that it may move to: green above the present one, and red below. */
  range?: { low: number; high: number };
  /** Draws it small, with this word in place of the scale. */
  small?: string;
  /** Under the dial. */
  children?: ReactNode;
}

export function ScoreArc({ score, before, range, small, children }: ScoreArcProps): ReactElement {
  const { colors, tones } = useTheme();
  const words = useText(baseText);
  const share = (score ?? 0) / MAX_SCORE;
  const gainedFrom = (before ?? MAX_SCORE) / MAX_SCORE;
  const size = small ? SMALL : 1;
  const tip = pointAt(share);
  const stroke = { fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;
  return (
    <Stack align="center" gap="sm">
      <View
        {...(score === null
          ? { 'aria-hidden': true }
          : { accessible: true, role: 'img', 'aria-label': words.score(score) })}
      >
        <Svg width={WIDTH * size} height={HEIGHT * size} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={arcTo(1)} stroke={colors.faintLine} {...stroke} />
          {score !== null && <Path d={arcTo(share)} stroke={tones.primary.fill} {...stroke} />}
          {gainedFrom < share && (
            <Path d={arcTo(share, gainedFrom)} stroke={tones.success.fill} {...stroke} />
          )}
          {range && score !== null && <RangePaths score={score} {...range} />}
          {score !== null && <Circle cx={tip.x} cy={tip.y} r={4} fill={colors.onButton} />}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.face, small ? styles.smallFace : null]}>
          <Text
            allowFontScaling={false}
            color={score === null ? 'subtle' : 'text'}
            style={[styles.number, small ? styles.smallNumber : null]}
          >
            {score ?? '?'}
          </Text>
          <Text allowFontScaling={false} color="subtle" style={styles.scale}>
            {small ?? words.scoreScale}
          </Text>
        </View>
      </View>
      {children}
    </Stack>
  );
}

// The dial has a fixed size, and its figure is already larger than any text setting makes text.
const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: 10 },
  number: { fontSize: 56, lineHeight: 64, fontWeight: '700', letterSpacing: -1 },
  smallFace: { paddingBottom: 2 },
  smallNumber: { fontSize: 36, lineHeight: 40 },
  scale: { fontSize: 14, lineHeight: 20 },
});
