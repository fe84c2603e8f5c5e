export type PasskeyTables = {
  passkeys: {
    id: string;
    userId: string;
    credentialId: string;
    /** COSE, in base64url. */
    publicKey: string;
    counter: number;
    createdAt: number;
    lastUsedAt: number | null;
  };
  /** `userId` is set for adding a passkey, and null for signing in. */
  passkeyChallenges: { challenge: string; userId: string | null; expiresAt: number };
};
