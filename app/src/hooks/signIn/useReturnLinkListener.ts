import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { findReturnLinkCampus } from '../../services/singleSignOn';

/**
 * Passes a return link that arrives outside the browser session to the Sign-in screen: one that
 * launches the app, or one that Android delivers after the session has reported `dismiss`.
 */
export function useReturnLinkListener(): void {
  const navigation = useAppNavigation();

  useEffect(() => {
    async function handleUrl(url: string | null) {
      const campus = url && (await findReturnLinkCampus(url));
      if (campus) navigation.navigate('SignIn', { campus, returnLink: url }, { pop: true });
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => void handleUrl(url));
    return () => subscription.remove();
  }, [navigation]);
}
