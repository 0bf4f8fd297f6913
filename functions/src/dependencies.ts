import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/options';

export interface Settings {
  /** Base URL of the web function, without a trailing slash. */
  publicBaseUrl: string;
  operatorName: string;
  operatorAddress: string;
  supportEmail: string;
  androidPackage: string;
  /** SHA-256 fingerprints of the Android signing certificates. */
  androidCertificateFingerprints: string[];
  /** `<team id>.<bundle id>`, or null without an iOS release. */
  iosAppId: string | null;
  playStoreUrl: string | null;
  appStoreUrl: string | null;
  /** HMAC key for sign-in codes, phone numbers and IP addresses. */
  signInSecret: string;
  /** ISO 3166-1 alpha-2 codes of the countries to which sign-in codes are sent. */
  signInCountryCodes: string[];
  /** The addresses, in CIDR notation, of the proxies in front of the web function. */
  trustedProxyRanges: string[];
  maxCodesPerIpPerDay: number;
  maxCodesPerDay: number;
}

export interface SmsGateway {
  /** Rejects when the gateway does not accept the message. `phone` is in E.164 form. */
  sendMessage(phone: string, text: string): Promise<void>;
}

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
  /** On the phone, a message replaces an earlier one with the same key. At most 64 bytes. */
  collapseKey: string;
}

export interface PushTicket {
  token: string;
  receiptId: string;
}

export interface PushResult {
  /** One for each accepted message. */
  tickets: PushTicket[];
  unregisteredTokens: string[];
  /** The recipients to try again later, when the push service was unavailable. */
  unsentTokens?: string[];
}

export interface PushSender {
  sendMessages(messages: PushMessage[]): Promise<PushResult>;
  /** Returns the tokens whose delivery receipt reports that the app was uninstalled. */
  findUnregisteredTokens(tickets: PushTicket[]): Promise<string[]>;
}

/** Everything that has a second implementation. */
export interface RuntimeDependencies {
  settings: Settings;
  smsGateway: SmsGateway;
  pushSender: PushSender;
}

/** The argument of `createFunctions`. Each entry point builds one. */
export interface FunctionDependencies {
  globalOptions: GlobalOptions;
  /** Called when an instance starts. Settings and secrets are not readable during a deployment. */
  loadRuntimeDependencies(): RuntimeDependencies;
}

/** The first argument of every handler. */
export interface ServerContext extends RuntimeDependencies {
  firestore: Firestore;
  auth: Auth;
}
