interface Point {
  x: number;
  y: number;
}

const MOST_GAPS = 3;

/** Round values for grid lines, the outer two of which enclose every value. */
export function gridValues(values: readonly number[]): number[] {
  if (values.length === 0) return [0, 1];
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const rough = Math.max(5, (most - least) / MOST_GAPS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((multiple) => multiple * magnitude >= rough) ?? 10);
  const high = Math.ceil(most / step) * step || step;
  const low = Math.min(high - step, Math.floor(least / step) * step);
  return Array.from({ length: (high - low) / step + 1 }, (_, index) => low + index * step);
}

/** Flat at a peak or a trough, else the gentler neighbouring slope, so the curve never overshoots. */
function slopeAt(points: readonly Point[], index: number): number {
  const [before, here, after] = [points[index - 1], points[index], points[index + 1]];
  if (!before || !here || !after) return 0;
  const into = (here.y - before.y) / (here.x - before.x);
  const out = (after.y - here.y) / (after.x - here.x);
  return into * out <= 0 ? 0 : Math.sign(into) * Math.min(Math.abs(into), Math.abs(out));
}

/** An SVG path through points that run left to right. */
export function smoothPath(points: readonly Point[]): string {
  const segments = points.map((to, index) => {
    const from = points[index - 1];
    if (!from) return `M${to.x} ${to.y}`;
    const reach = (to.x - from.x) / 3;
    const leave = `${from.x + reach} ${from.y + reach * slopeAt(points, index - 1)}`;
    const arrive = `${to.x - reach} ${to.y - reach * slopeAt(points, index)}`;
    return `C${leave} ${arrive} ${to.x} ${to.y}`;
  });
  return segments.join('');
}
