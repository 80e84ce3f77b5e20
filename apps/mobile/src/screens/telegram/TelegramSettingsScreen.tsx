import { parseBusinessChanges, type BusinessChanges } from '@toshdaftar/domain';
import { useEffect, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/basics/Button';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { setFormValue, useAppForm, type AppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/states/Notice';
import type { ApiSchemas } from '../../hooks/data/useApi';
import { useSession } from '../../hooks/data/useSession';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useTelegramTest } from '../../hooks/data/useTelegram';
import { useUpdateBusiness } from '../../hooks/data/useUpdateBusiness';
import { ChatIdSteps } from './ChatIdSteps';
import { describeRefusal } from './refusalReasons';
import { TelegramErrorNotice } from './TelegramErrorNotice';

type TelegramForm = AppForm<{ telegramChatId: string }, BusinessChanges>;

function TestResult({ ok, reason }: ApiSchemas['TelegramResult']): ReactElement {
  const { t } = useTranslation();
  if (ok)
    return (
      <Notice tone="positive" title={t('telegram.test.sentTitle')} message={t('telegram.test.sentMessage')} />
    );
  const { cause, advice } = describeRefusal(reason, t);
  return <Notice tone="negative" title={cause} message={advice} />;
}

function ConnectionTest({ form }: { form: TelegramForm }): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { isDirty } = useFormState({ control: form.control });
  const chatIdText = useWatch({ control: form.control, name: 'telegramChatId' });
  const test = useTelegramTest();

  const sendTest = form.handleSubmit(({ telegramChatId = null }) => {
    Keyboard.dismiss();
    // A pasted link gives way to its id, which may be the saved one.
    setFormValue(form, 'telegramChatId', telegramChatId ?? '');
    test.mutate(telegramChatId);
  });

  return (
    <>
      <Button
        variant="secondary"
        icon="paper-plane-outline"
        label={t(isDirty ? 'telegram.test.saveAndSend' : 'telegram.test.send')}
        isLoading={test.isPending}
        isDisabled={!isOnline || chatIdText.trim() === ''}
        onPress={sendTest}
      />
      {test.error && <TelegramErrorNotice error={test.error} />}
      {test.data && !isDirty && <TestResult {...test.data} />}
    </>
  );
}

export function TelegramSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const updateBusiness = useUpdateBusiness();
  const savedChatId = useSession().business.telegramChatId ?? '';
  const form: TelegramForm = useAppForm({ telegramChatId: savedChatId }, parseBusinessChanges);

  // The test saves the typed id, and the server replaces the id of a group that has become a supergroup.
  useEffect(() => form.reset({ telegramChatId: savedChatId }), [form, savedChatId]);

  return (
    <FormScreen
      title={t('telegram.title')}
      subtitle={t('telegram.subtitle')}
      form={form}
      needsServer
      onSubmit={async (changes) => void (await updateBusiness.mutateAsync(changes))}
    >
      <TextField
        control={form.control}
        name="telegramChatId"
        label={t('telegram.chatId')}
        hint={t('telegram.chatIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
      />
      <ConnectionTest form={form} />
      <ChatIdSteps />
    </FormScreen>
  );
}
