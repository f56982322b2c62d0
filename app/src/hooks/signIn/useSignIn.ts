import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useStoreDispatch } from '../../redux/hooks';
import { startSession } from '../../redux/sessionThunks';
import { hasErrorCode } from '../../services/requestError';
import { exchangeReturnLink, openSignInSession } from '../../services/singleSignOn';

/** Runs the browser session, then exchanges its return link for a session or an emailed code. */
export function useSignIn({ navigation, route }: ScreenProps<'SignIn'>) {
  const { campus, returnLink } = route.params;
  const dispatch = useStoreDispatch();

  const browserSession = useMutation({ mutationFn: () => openSignInSession(campus) });
  const exchange = useMutation({
    mutationFn: exchangeReturnLink,
    async onSuccess(result) {
      if (result.status === 'signed_in') return dispatch(startSession(result.token));
      const { ticket, email } = result;
      if (email) navigation.navigate('EmailCode', { ticket, email });
      else navigation.navigate('EmailAddress', { ticket, campus });
    },
  });

  // The browser session and Linking can both deliver a link. As a param, it is exchanged once.
  const exchangeLink = exchange.mutate;
  useEffect(() => {
    if (returnLink) exchangeLink(returnLink);
  }, [returnLink, exchangeLink]);

  function continueSignIn() {
    if (returnLink && hasErrorCode(exchange.error, 'connection_failed'))
      return exchangeLink(returnLink);
    exchange.reset();
    navigation.setParams({ returnLink: undefined });
    browserSession.mutate(undefined, {
      onSuccess: (link) => link && navigation.setParams({ returnLink: link }),
    });
  }

  return {
    continueSignIn,
    isPending: browserSession.isPending || exchange.isPending,
    error: exchange.error ?? browserSession.error,
  };
}
