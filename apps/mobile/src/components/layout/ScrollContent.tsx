import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Stack } from './Stack';
import { useScrollProps } from './useScrollProps';

/** The body of a screen whose length is bounded. Use `SectionedList` for rows that can grow without limit. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView {...useScrollProps()}>
      <Stack>{children}</Stack>
    </ScrollView>
  );
}
