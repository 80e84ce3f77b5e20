import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { useAction } from '../../components/overlays/useAction';
import { useSignOut } from '../../hooks/data/useAuth';
import { useUnsentCount } from '../../hooks/data/useUnsentCount';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();

  const confirmSignOut = (): Promise<void> =>
    runAction({
      confirmation: {
        title: t('auth.signOutTitle'),
        message: unsentCount > 0 ? t('auth.signOutUnsent', { count: unsentCount }) : t('auth.signOutMessage'),
        confirmLabel: t('auth.signOut'),
        isDestructive: true,
      },
      run: () => signOut.mutateAsync(),
    });

  return (
    <Button variant="secondary" icon="log-out-outline" label={t('auth.signOut')} onPress={confirmSignOut} />
  );
}
