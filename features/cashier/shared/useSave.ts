import { useRef, useState } from 'react';

import type { ParseResult } from '@/domain/parseResult';
import { playLightHaptic } from '@/services/device/haptics';

import { useErrorText } from './useErrorText';

/** Runs one write of the seller session at a time, and keeps the text of its error. */
export function useSave(currency: string) {
  const getErrorText = useErrorText(currency);
  const [isSaving, setIsSaving] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  // The second tap of a double tap can arrive before `isSaving` has disabled the button.
  const isLockedRef = useRef(false);

  function save<Value>(write: () => Promise<ParseResult<Value>>, onSaved: (value: Value) => void) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsSaving(true);
    setErrorCode(null);
    void write().then((result) => {
      isLockedRef.current = false;
      setIsSaving(false);
      if ('errorCode' in result) return setErrorCode(result.errorCode);
      playLightHaptic();
      onSaved(result.value);
    });
  }

  return {
    save,
    isSaving,
    saveError: errorCode === null ? null : getErrorText(errorCode),
    clearSaveError: () => setErrorCode(null),
  };
}
