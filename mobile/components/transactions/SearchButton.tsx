import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/base/Button';
import { useText } from '@/hooks/useText';
import { searchText } from './words';

export function SearchButton(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <IconButton
      icon="search"
      label={useText(searchText).title}
      needsNetwork
      onPress={() => navigate('Search')}
    />
  );
}
