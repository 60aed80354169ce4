import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui';
import { accountApi } from '@/services/account';
import { useSession } from '@/store/session';

/** The operator's page, if there is one. It is read before sign-in too, so outside the account's cache. */
export const PrivacyLink = () => {
  const server = useSession(session => session.server);
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    let current = true;
    void accountApi(null)
      .getServerInfo({})
      .then(
        info => info.privacyUrl,
        () => null
      )
      .then(found => current && setUrl(found));
    return () => void (current = false);
  }, [server]);

  return (
    url && <Button title="Privacy policy" variant="plain" compact onPress={() => openURL(url)} />
  );
};
