import { useState } from 'react';

import { ListRow, RowGroup, Titled } from '@/components/ui';
import { signOut } from '@/services/session';
import { useSession } from '@/store/session';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LoginSheet } from './LoginSheet';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { PrivacyLink } from './PrivacyLink';

/** On Me, and on Join or Create for somebody who has no kindergarten. */
export const AccountRows = () => {
  const displayName = useSession(session => session.user?.displayName ?? '');
  const [sheet, setSheet] = useState<'name' | 'login' | 'password' | 'delete'>();
  const close = () => setSheet(undefined);

  return (
    <Titled title="Account">
      <RowGroup>
        <ListRow icon="person-outline" title="Change name" onPress={() => setSheet('name')} />
        <ListRow
          icon="at-outline"
          title="Change phone or e-mail"
          onPress={() => setSheet('login')}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Change password"
          onPress={() => setSheet('password')}
        />
        <ListRow icon="log-out-outline" title="Sign out" danger onPress={signOut} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          title="Delete account"
          danger
          onPress={() => setSheet('delete')}
        />
      </RowGroup>
      <PrivacyLink />
      {sheet === 'name' && <NameSheet displayName={displayName} onClose={close} />}
      {sheet === 'login' && <LoginSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Titled>
  );
};
