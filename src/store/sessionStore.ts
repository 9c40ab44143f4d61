import { create } from 'zustand';

export interface Session {
  userId: string;
  /** The phone number or e-mail address that the user signed in with. */
  identifier: string;
  token: string;
}

interface SessionState {
  session: Session | null;
  setSession(session: Session | null): void;
}

/** The session in memory. The account service persists and restores it. */
export const useSessionStore = create<SessionState>()(set => ({
  session: null,
  setSession: session => set({ session }),
}));
