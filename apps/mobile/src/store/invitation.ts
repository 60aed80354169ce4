import { create } from 'zustand';

interface InvitationState {
  /** From a join link, until Join or Create takes it up. */
  code: string | null;
  /** The child to open once this membership is the active one. */
  landing: { membershipId: string; childId: string } | null;
}

export const useInvitation = create<InvitationState>(() => ({ code: null, landing: null }));
