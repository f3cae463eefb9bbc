/** Encrypted storage for one member. Without a key it reads nothing and writes nothing. */
export interface Vault {
  /** Wipes whatever was there and makes a new key. */
  create(): Promise<void>;
  read(name: string): Promise<string | null>;
  write(name: string, text: string): Promise<void>;
  wipe(): Promise<void>;
}

export interface Tokens {
  memberId: string;
  accessToken: string;
  refreshToken: string;
  /** By the device's clock. The first release did not note it. */
  receivedAt?: number;
}

export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
}

/** What outlives a sign-out. Nothing in it names a person. */
export interface DeviceStore {
  read(name: 'device-token' | 'owed-sign-outs'): Promise<string | null>;
  write(name: 'device-token' | 'owed-sign-outs', text: string): Promise<void>;
}
