// The development server's identity provider, which needs no password.
import axios from 'axios';

export interface TestAccount {
  subject: string;
  name: string;
  description: string;
}

export async function listTestAccounts(apiUrl: string): Promise<TestAccount[]> {
  const response = await axios.get<TestAccount[]>(
    `${apiUrl}/dev/identity/accounts`,
  );
  return response.data;
}

export async function createIdToken(
  apiUrl: string,
  account: TestAccount,
  nonce: string,
): Promise<string> {
  const response = await axios.post<{ idToken: string }>(
    `${apiUrl}/dev/identity/token`,
    { ...account, nonce },
  );
  return response.data.idToken;
}
