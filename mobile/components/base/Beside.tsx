import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { usePane } from '@/navigation/panes';

interface BesideProps {
  /** Fills the second pane while no row is open. Without it the list is a centred column. */
  idle: ReactNode;
  /** The list's page. */
  children: ReactElement;
}

export function Beside({ idle, children }: BesideProps): ReactElement {
  const { space, listWidth, panesWidth } = useTheme();
  const { side, opened } = usePane();
  const isIdle = side === 'list' && !opened && Boolean(idle);
  return (
    <View
      style={[
        { flex: 1, flexDirection: 'row' },
        isIdle && { width: '100%', maxWidth: panesWidth, alignSelf: 'center' },
      ]}
    >
      <View style={isIdle ? { width: listWidth } : { flex: 1 }}>{children}</View>
      {isIdle && (
        <ScrollView
          role="complementary"
          tabIndex={0}
          style={{ flex: 1 }}
          contentContainerStyle={{
            gap: space.md,
            paddingVertical: space.md,
            paddingLeft: space.xs,
            paddingRight: space.lg,
          }}
        >
          {idle}
        </ScrollView>
      )}
    </View>
  );
}
