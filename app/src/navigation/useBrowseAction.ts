import type { ButtonProps } from '../components/ui';
import { useAppNavigation } from './useAppNavigation';

/** Returns the button of an empty state that opens the Marketplace tab. */
export function useBrowseAction(): ButtonProps {
  const navigation = useAppNavigation();
  return {
    label: 'Browse Marketplace',
    onPress: () => navigation.popTo('Tabs', { screen: 'Marketplace' }),
  };
}
