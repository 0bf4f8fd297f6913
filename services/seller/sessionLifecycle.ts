import { signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

import { callFunction } from '../firebase/callFunction';
import type { ServiceContext } from '../serviceContext';
import { createTaskQueue } from '../taskQueue';
import { openAccountSession, type AccountSession } from './accountSession';
import {
  eraseAccountData,
  readSessionRecord,
  writeSessionRecord,
  type SessionRecord,
} from './local/sessionRecord';
import {
  createCodeVerifier,
  toRequestFailure,
  toSignInFailure,
  type RequestFailure,
  type SignInFailure,
} from './remote/accountRequests';
import {
  SIGNED_OUT_STATE,
  type DeletionNotice,
  type SellerAccount,
  type SellerState,
} from './sellerState';

type Erasure = NonNullable<SessionRecord['erasure']>;
type UnsentChanges = { errorCode: 'unsent_changes' };

/** Signs accounts in and out, and erases their data. Its steps never overlap. */
export function createSessionLifecycle(context: ServiceContext) {
  const { storage, sellerClient } = context;
  const state = createStore<SellerState>(() => SIGNED_OUT_STATE);
  const runStep = createTaskQueue();
  const signInWithCode = createCodeVerifier(context);
  let session: AccountSession | undefined;

  function updateRecords(changes: Partial<SellerState>) {
    state.setState({ ...changes, revision: state.getState().revision + 1 });
  }

  async function closeAccount() {
    const closingSession = session;
    session = undefined;
    await closingSession?.close();
  }

  async function openAccount(account: SellerAccount) {
    await closeAccount();
    const openedSession: AccountSession = await openAccountSession(context, account, {
      onStateChange: state.setState,
      onRecordsChange: updateRecords,
      // If the erasure fails, the next sync or start finds the deletion again.
      onDeleted: (notice) =>
        void runStep(() => applyRemoteDeletion(openedSession, notice)).catch(() => undefined),
    });
    session = openedSession;
    session.publishRecords();
    void session.syncNow();
  }

  async function finishErasure(account: SellerAccount, erasure: Erasure) {
    await eraseAccountData(context, account.id);
    if (erasure === 'account') {
      // Not awaited, because Firebase queues it behind a request of its own start-up.
      void signOut(sellerClient.auth).catch(() => undefined);
      await writeSessionRecord(storage, null);
    } else {
      await writeSessionRecord(storage, { account, erasure: null });
      await openAccount(account);
    }
  }

  async function erase(account: SellerAccount, erasure: Erasure, notice: DeletionNotice | null) {
    await writeSessionRecord(storage, { account, erasure });
    await closeAccount();
    const keptState = erasure === 'store' && { account, status: 'restoring' as const };
    updateRecords({ ...SIGNED_OUT_STATE, ...keptState, deletionNotice: notice });
    await finishErasure(account, erasure);
  }

  async function applyRemoteDeletion(reportingSession: AccountSession, notice: DeletionNotice) {
    if (reportingSession !== session) return;
    await erase(session.account, notice === 'store_deleted' ? 'store' : 'account', notice);
  }

  function hasUnsentChanges() {
    const unreadableCount = session?.outbox.state.getState().unreadableCount ?? 0;
    return state.getState().pendingChanges.length + unreadableCount > 0;
  }

  function requestDeletion(functionName: string, erasure: Erasure) {
    return runStep(async (): Promise<{ value: null } | RequestFailure> => {
      if (!session) return { errorCode: 'unknown' };
      const { account } = session;
      try {
        await callFunction(context, sellerClient, functionName, null);
        await erase(account, erasure, null);
        return { value: null };
      } catch (error) {
        return toRequestFailure(error);
      }
    });
  }

  async function verifyCode(phone: string, code: string): Promise<{ value: null } | SignInFailure> {
    const previousAccount = session?.account;
    // Another number's account replaces this one only through `signOut`, which guards unsent work.
    if (previousAccount && previousAccount.phone !== phone) return { errorCode: 'invalid_phone' };
    try {
      const account = { id: await signInWithCode(phone, code), phone };
      // The same number with a new id means that the previous account was deleted.
      if (previousAccount && previousAccount.id !== account.id) {
        await closeAccount();
        await eraseAccountData(context, previousAccount.id);
      }
      await writeSessionRecord(storage, { account, erasure: null });
      await openAccount(account);
      return { value: null };
    } catch (error) {
      return toSignInFailure(error);
    }
  }

  return {
    state,
    getAccountSession: () => session,
    controls: {
      /** Reads only local storage, then starts a sync without waiting for it. */
      start: () =>
        runStep(async () => {
          const record = await readSessionRecord(storage);
          if (record?.erasure) await finishErasure(record.account, record.erasure);
          else if (record) await openAccount(record.account);
        }),
      stop() {
        void closeAccount();
        // A step in progress can still open an account.
        void runStep(closeAccount);
      },
      verifyCode: (phone: string, code: string) => runStep(() => verifyCode(phone, code)),
      signOut: ({ discardUnsentChanges = false } = {}) =>
        runStep(async (): Promise<{ value: null } | UnsentChanges> => {
          if (hasUnsentChanges() && !discardUnsentChanges) return { errorCode: 'unsent_changes' };
          if (session) await erase(session.account, 'account', null);
          return { value: null };
        }).catch(() => ({ errorCode: 'storage_failed' as const })),
      deleteStore: () => requestDeletion('deleteStore', 'store'),
      deleteAccount: () => requestDeletion('deleteAccount', 'account'),
      dismissDeletionNotice: () => state.setState({ deletionNotice: null }),
    },
  };
}
