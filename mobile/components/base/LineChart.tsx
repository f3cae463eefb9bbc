import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { gridValues, smoothPath } from '@/utils/chart';

interface ChartPoint {
  label: string;
  value: number;
  /** A few characters flagged above the point, such as `+12`. */
  marker?: string;
  isChosen?: boolean;
  /** A tap near the point. Give a screen reader another way to choose it. */
  onChoose?: () => void;
}

interface LineChartProps {
  points: readonly ChartPoint[];
  /** What a screen reader says in place of the drawing. */
  summary: string;
  height?: number;
  formatValue?: (value: number) => string;
  /** The room for the values at the left. */
  axisWidth?: number;
}

const MARGIN = { top: 22, right: 16, bottom: 24 };
const LABEL_WIDTH = 44;
const fontFamily = Platform.select({ web: 'system-ui, sans-serif' });

export function LineChart({
  points,
  summary,
  height = 180,
  formatValue = String,
  axisWidth = 38,
}: LineChartProps): ReactElement {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(0);
  const grid = gridValues(points.map((point) => point.value));
  const [low, high] = [Math.min(...grid), Math.max(...grid)];
  const [left, right, floor] = [axisWidth + 6, width - MARGIN.right, height - MARGIN.bottom];
  const step = (right - left) / Math.max(1, points.length - 1);
  const yOf = (value: number): number =>
    floor - ((value - low) / (high - low)) * (floor - MARGIN.top);
  const placed = points.map((point, index) => ({
    ...point,
    x: right - (points.length - 1 - index) * step,
    y: yOf(point.value),
  }));
  const line = smoothPath(placed);
  const labelEvery = Math.ceil(LABEL_WIDTH / step);
  const font = { fontSize: 11, fontFamily, fill: colors.subtle };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onStartShouldSetResponder={() => points.some((point) => point.onChoose)}
      onResponderRelease={({ nativeEvent }) =>
        placed.find(({ x }) => Math.abs(x - nativeEvent.locationX) <= step / 2)?.onChoose?.()
      }
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && points.length > 0 && (
        <Svg width={width} height={height} style={{ pointerEvents: 'none' }}>
          {grid.map((value) => (
            <G key={value}>
              <Line
                x1={axisWidth}
                x2={width}
                y1={yOf(value)}
                y2={yOf(value)}
                stroke={colors.line}
                strokeDasharray="4 6"
              />
              <SvgText x={axisWidth - 8} y={yOf(value) + 4} textAnchor="end" {...font}>
                {formatValue(value)}
              </SvgText>
            </G>
          ))}
          <Path d={`${line}V${floor}H${placed[0]?.x}Z`} fill={tones.primary.fill} opacity={0.12} />
          <Path d={line} fill="none" stroke={tones.primary.fill} strokeWidth={2.5} />
          {placed.map(({ x, y, label, marker, isChosen }, index) => (
            <G key={index}>
              {isChosen && <Circle cx={x} cy={y} r={11} fill={tones.primary.fill} opacity={0.25} />}
              <Circle
                cx={x}
                cy={y}
                r={marker ? 6 : 4.5}
                fill={tones[marker ? 'success' : 'primary'].fill}
                stroke={colors.surface}
                strokeWidth={2}
              />
              {marker !== undefined && (
                <SvgText
                  x={x}
                  y={y - 11}
                  textAnchor="middle"
                  {...font}
                  fontWeight="700"
                  fill={tones.success.text}
                >
                  {marker}
                </SvgText>
              )}
              {(points.length - 1 - index) % labelEvery === 0 && (
                <SvgText x={x} y={height - 5} textAnchor="middle" {...font}>
                  {label}
                </SvgText>
              )}
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
