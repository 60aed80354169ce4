export interface SignInTables {
  /** An account's phone number in international form, where its country was known. */
  accountNumbers: { userId: string; number: string };
  resetCodes: {
    userId: string;
    membershipId: string;
    codeHash: string;
    createdBy: string;
    createdMs: number;
  };
  /** Accounts whose password was set with a reset code, and so may be known to a principal. */
  resetAccounts: { userId: string };
}

export const SIGN_IN_TABLES = ['accountNumbers', 'resetCodes', 'resetAccounts'] as const;
