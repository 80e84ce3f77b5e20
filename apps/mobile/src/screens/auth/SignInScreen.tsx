import { assertNoIssues, LANGUAGES } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { Chip } from '../../components/basics/Chip';
import { PasswordField, TextField } from '../../components/forms/TextField';
import { useAppForm } from '../../components/forms/useAppForm';
import { CenteredPage } from '../../components/layout/CenteredPage';
import { Notice } from '../../components/states/Notice';
import { useSignIn, useUnsentChangeCounts, type Credentials } from '../../hooks/data/useAuth';
import { usePreferences } from '../../hooks/data/usePreferences';
import type { SignOutReason } from '../../hooks/data/useSession';
import { useErrorText } from '../../hooks/useErrorText';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/createI18n';
import { createThemedStyles, GOLD_BORDER, RADII, SPACING } from '../../theme';
import { Wordmark } from './Wordmark';

function parseCredentials(credentials: Credentials): Credentials {
  const blankFields = (['login', 'password'] as const).filter((field) => credentials[field] === '');
  assertNoIssues(blankFields.map((field) => ({ field, reason: 'required' })));
  return credentials;
}

function UnsentChangesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const lines = useUnsentChangeCounts().map(
    ({ name, count }) => `${name}: ${t('terms.counts.entries', { count, number: count })}`,
  );
  if (lines.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t('auth.unsentTitle')}
      message={[...lines, t('auth.unsentHint')].join('\n')}
    />
  );
}

function LanguageChips(): ReactElement {
  const styles = useStyles();
  const currentLanguage = useLanguage();
  const { setLanguage } = usePreferences();
  return (
    <View style={styles.languages}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          isSelected={language === currentLanguage}
          onPress={() => setLanguage(language)}
        />
      ))}
    </View>
  );
}

export function SignInScreen({ signOutReason }: { signOutReason: SignOutReason | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { describeError } = useErrorText();
  const signIn = useSignIn();
  const { control, handleSubmit, setFocus } = useAppForm({ login: '', password: '' }, parseCredentials);
  const submitForm = handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  return (
    <CenteredPage>
      <Wordmark />
      <View style={styles.card}>
        <TextField
          control={control}
          name="login"
          label={t('auth.login')}
          icon="person-outline"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          icon="lock-closed-outline"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
        />
        {signIn.error && <Notice tone="negative" message={describeError(signIn.error)} />}
        {signIn.isIdle && signOutReason === 'disabled' && (
          <Notice tone="negative" message={t('errors.disabled')} />
        )}
        {signIn.isIdle && signOutReason === 'expired' && (
          <Notice tone="info" message={t('errors.invalid_token')} />
        )}
        <Button label={t('auth.signIn')} onPress={submitForm} isLoading={signIn.isPending} />
        <AppText variant="secondary" align="center">
          {t('auth.hint')}
        </AppText>
      </View>
      <UnsentChangesNotice />
      <LanguageChips />
    </CenteredPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.lg,
    padding: 20,
    borderRadius: RADII.summary,
    borderWidth: 1,
    borderColor: GOLD_BORDER,
    backgroundColor: colors.barBackground,
  },
  languages: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
}));
