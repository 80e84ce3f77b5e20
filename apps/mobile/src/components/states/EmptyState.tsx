import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '../../theme';
import { AppText } from '../basics/AppText';
import { Button, type ButtonProps } from '../basics/Button';
import type { IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { Card } from '../layout/Card';
import { Stack } from '../layout/Stack';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Shows "Add". Leave it out when the member may not add. */
  onAdd?: () => void;
  /** A button other than "Add". */
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'accentText',
  title,
  message,
  onAdd,
  action,
}: EmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs">
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" align="center">
          {message}
        </AppText>
      </Stack>
      {onAdd && <Button icon="add" label={t('common.add')} onPress={onAdd} />}
      {action && <Button {...action} />}
    </Card>
  );
}

/** The state of a list whose search or filter matches nothing. */
export function NoMatchState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="info"
      title={t('common.noMatchTitle')}
      message={t('common.noMatchMessage')}
      action={{ label: t('common.clearFilter'), variant: 'secondary', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: SPACING.xl },
});
