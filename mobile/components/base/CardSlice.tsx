import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { compiled } from '@/theme/compiled';
import { Stack, type LayoutProps } from './Layout';

interface CardSliceProps extends LayoutProps {
  opens: boolean;
  closes: boolean;
}

/** Rows of a `joined` list together draw one card, so that each can be drawn or dropped as it scrolls. */
export function CardSlice({ opens, closes, style, ...rest }: CardSliceProps): ReactElement {
  const { colors, radius, space } = useTheme();
  const [top, bottom] = [opens ? radius.md : 0, closes ? radius.md : 0];
  const own = compiled({
    backgroundColor: colors.card,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: top,
    borderTopRightRadius: top,
    borderBottomLeftRadius: bottom,
    borderBottomRightRadius: bottom,
  });
  return <Stack style={[own, style]} {...rest} />;
}
