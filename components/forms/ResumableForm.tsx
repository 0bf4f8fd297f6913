import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { spacing } from '@/constants/theme';
import { usePersistedStore } from '@/hooks/usePersistedStore';

import { Banner, ConfirmDialog, Screen } from '../ui';

/** One opening of a form, for `useFormSession`. */
export interface FormSession<State> {
  /** The stored state if there was one, otherwise `blankState`. */
  initialState: State;
  blankState: State;
  /** Says that the form was restored. It goes above the fields. */
  restoredBanner: ReactNode;
  writeState(state: State): void;
  clearState(): void;
}

interface ResumableFormProps<State> {
  /** Shown while the stored state loads. */
  header: ReactNode;
  /** Holds every unfinished form of one kind, by `formKey`. */
  storageKey: string;
  formKey: string;
  schema: z.ZodType<State>;
  createBlankState: () => State;
  /** Whether a stored state was already saved, by an app that was killed before clearing it. */
  isAlreadySaved?: (state: State) => boolean;
  children: (session: FormSession<State>) => ReactNode;
}

function LoadedForm<State>({
  storedForms,
  formKey,
  createBlankState,
  isAlreadySaved,
  children,
}: ResumableFormProps<State> & { storedForms: StoreApi<Record<string, State>> }) {
  const { t } = useTranslation();
  const [blankState] = useState(createBlankState);
  const [restoredState, setRestoredState] = useState(() => {
    const state = storedForms.getState()[formKey];
    return state && isAlreadySaved?.(state) ? undefined : state;
  });
  const [isConfirming, setIsConfirming] = useState(false);

  function clearState() {
    const { [formKey]: state, ...otherForms } = storedForms.getState();
    if (state) storedForms.setState(otherForms, true);
  }

  function resetForm() {
    clearState();
    setRestoredState(undefined);
    setIsConfirming(false);
  }

  const restoredBanner = restoredState ? (
    <Banner
      tone="neutral"
      icon="time-outline"
      message={t('seller.form.restored')}
      action={{ label: t('seller.form.startOver'), onPress: () => setIsConfirming(true) }}
      style={styles.banner}
    />
  ) : null;

  return (
    <Fragment key={restoredState ? 'restored' : 'blank'}>
      {children({
        initialState: restoredState ?? blankState,
        blankState,
        restoredBanner,
        writeState: (state) => storedForms.setState({ [formKey]: state }),
        clearState,
      })}
      {isConfirming && (
        <ConfirmDialog
          title={t('seller.form.startOverTitle')}
          message={t('seller.form.discardMessage')}
          confirmLabel={t('seller.form.discard')}
          onConfirm={resetForm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Fragment>
  );
}

/** Opens a form with what the seller left unfinished, by choice or because the app was killed. */
export function ResumableForm<State>(props: ResumableFormProps<State>) {
  const storedForms = usePersistedStore<Record<string, State>>({
    key: props.storageKey,
    schema: z.record(z.string(), props.schema),
    initialState: {},
  });
  if (!storedForms) return <Screen header={props.header} />;
  return <LoadedForm {...props} storedForms={storedForms} />;
}

const styles = StyleSheet.create({ banner: { margin: -spacing.lg, marginBottom: 0 } });
