import type { ReactElement } from 'react';
import { Stack } from '@/components/base/Layout';
import { MenuCard } from '@/components/base/MenuCard';
import { Page } from '@/components/base/Page';
import { Heading } from '@/components/base/Text';
import { moreText } from '@/components/more/words';
import { AccountCard } from '@/components/settings/AccountCard';
import { useOffering } from '@/hooks/useOffering';
import { useSession } from '@/hooks/useSession';
import { useText } from '@/hooks/useText';
import { MENU_ICONS, type MenuEntry } from '@/navigation/menu';
import type { ScreenProps } from '@/navigation/types';

const GROUPS: { name: keyof typeof moreText.ko.groups; entries: MenuEntry[] }[] = [
  { name: 'staff', entries: ['AgentConsole'] },
  { name: 'credit', entries: ['Plan', 'Raise', 'Reports'] },
  { name: 'loans', entries: ['Compare', 'Loans', 'RateCut'] },
  {
    name: 'money',
    entries: ['Upcoming', 'Import', 'Spending', 'Recommend', 'Products', 'Valuation'],
  },
  { name: 'help', entries: ['Inquiries', 'Settings'] },
];

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const text = useText(moreText);
  const { user } = useSession();
  const { canOpen } = useOffering();
  const groups = GROUPS.filter(
    ({ name, entries }) => entries.some(canOpen) && (name !== 'staff' || user?.isAgent),
  );
  return (
    <Page title={text.title}>
      <AccountCard />
      {groups.map(({ name, entries }) => (
        <Stack key={name} gap="sm">
          <Heading
            variant="small"
            weight="700"
            color="muted"
            style={{ marginTop: 4, marginLeft: 4 }}
          >
            {name === 'help' && !canOpen('Inquiries') ? text.groups.app : text.groups[name]}
          </Heading>
          {entries.filter(canOpen).map((entry) => (
            <MenuCard
              key={entry}
              {...MENU_ICONS[entry]}
              {...text.entries[entry]}
              onPress={() => navigation.navigate(entry)}
            />
          ))}
        </Stack>
      ))}
    </Page>
  );
}
