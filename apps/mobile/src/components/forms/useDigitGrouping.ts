import { groupAfterBackspace, groupNumberText } from '@toshdaftar/domain';
import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

interface DigitGrouping {
  formatText: (text: string, previousText: string) => string;
  onKeyPress: TextInputProps['onKeyPress'];
}

/** Groups an input's digits as they are typed. */
export function useDigitGrouping(): DigitGrouping {
  // The text alone cannot tell a deleted space from the same number pasted without it.
  const isBackspace = useRef(false);
  return {
    formatText: (text, previousText) => {
      const groupedText = isBackspace.current
        ? groupAfterBackspace(text, previousText)
        : groupNumberText(text);
      isBackspace.current = false;
      return groupedText;
    },
    onKeyPress: ({ nativeEvent }) => {
      isBackspace.current = nativeEvent.key === 'Backspace';
    },
  };
}
