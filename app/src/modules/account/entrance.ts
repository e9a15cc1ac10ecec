import type { Credentials, ResetConfirmation } from '@landau/contract';

/** What the screens before sign-in can ask of the runtime. */
export interface Entrance {
  signIn(credentials: Credentials): Promise<void>;
  requestCode(email: string): Promise<unknown>;
  choosePassword(confirmation: ResetConfirmation): Promise<unknown>;
}
