import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useInvitation } from '@/store/invitation';
import { useSession } from '@/store/session';
import { codeInLink } from '@sprout/core';

function followLink(url: string | null): void {
  const code = codeInLink(url ?? '');
  if (code) useInvitation.setState({ code });
}

/** Leads somebody who came by a join link through Register to the invitation, and then to their child. */
export const JoinLinkGuide = () => {
  const navigation = useNavigation();
  const { code, landing } = useInvitation();
  const signedIn = useSession(session => session.token !== null);
  const activeId = useSession(session => session.activeId);

  useEffect(() => {
    void Linking.getInitialURL().then(followLink);
    const links = Linking.addEventListener('url', ({ url }) => followLink(url));
    return () => links.remove();
  }, []);

  useEffect(() => {
    if (code) navigation.navigate(signedIn ? 'JoinOrCreate' : 'Register');
  }, [navigation, code, signedIn]);

  useEffect(() => {
    if (landing?.membershipId !== activeId) return;
    navigation.navigate(
      'Tabs',
      { screen: 'Growth', params: { childId: landing.childId } },
      { pop: true }
    );
    useInvitation.setState({ landing: null });
  }, [navigation, landing, activeId]);

  return null;
};
