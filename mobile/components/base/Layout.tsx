import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Space } from '@/theme';
import { compiled } from '@/theme/compiled';

export interface LayoutProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one below another. */
export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: LayoutProps): ReactElement {
  const { space } = useTheme();
  const own = compiled({
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  });
  return <View style={[own, style]} {...rest} />;
}

/** Children side by side. With `wrap` they move to the next line when large text needs it. */
export function Inline({ wrap, style, ...rest }: LayoutProps & { wrap?: boolean }): ReactElement {
  const own = compiled({ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' });
  return <Stack gap="sm" align="center" style={[own, style]} {...rest} />;
}

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.faintLine};
`;
