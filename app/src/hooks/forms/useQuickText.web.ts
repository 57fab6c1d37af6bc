import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useLateReport } from './useLateReport';
import type { QuickText } from './useQuickText';

export function useQuickText(value: string, onChangeText: (text: string) => void): QuickText {
  const ref = useRef<TextInput & HTMLInputElement>(null);
  const [defaultValue] = useState(value);
  const report = useLateReport(onChangeText);

  useLayoutEffect(() => {
    if (ref.current && ref.current.value !== value) ref.current.value = value;
  }, [value]);

  return { ref, defaultValue, onChangeText: report.soon, onBlur: report.now };
}
