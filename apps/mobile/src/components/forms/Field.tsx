import { createContext, use, useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../basics/AppText';
import { useAnnouncement } from '../basics/useAnnouncement';

/** The mounted fields of a form by name, so that the form can scroll to its first error. */
export const FieldViewsContext = createContext<Map<string, View> | null>(null);

/** Scrolls the form to its last field. */
export const ScrollToEndContext = createContext<(() => void) | undefined>(undefined);

interface FieldFrameProps extends PropsWithChildren {
  name: string;
  label?: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({ name, label, hint, error, children }: FieldFrameProps): ReactElement {
  const fieldViews = use(FieldViewsContext);
  const registerView = useCallback(
    (view: View | null) => {
      if (view) fieldViews?.set(name, view);
      else fieldViews?.delete(name);
    },
    [fieldViews, name],
  );
  useAnnouncement(label && error ? `${label}: ${error}` : error);

  return (
    <View ref={registerView} collapsable={false} style={styles.field}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {error !== undefined ? (
        <AppText role="alert" variant="secondary" tone="negative">
          {error}
        </AppText>
      ) : (
        hint !== undefined && <AppText variant="secondary">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
