import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../sync/session';

export type SignOutReason = 'expired' | 'disabled';

interface SessionSliceState {
  status: 'restoring' | 'signed_out' | 'signed_in';
  signOutReason: SignOutReason | null;
  /** Kept after sign-out, because signed-in screens stay mounted while they animate out. */
  profile: Profile | null;
}

const initialState: SessionSliceState = { status: 'restoring', signOutReason: null, profile: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Profile>): SessionSliceState => {
      return { status: 'signed_in', signOutReason: null, profile: payload };
    },
    signedOut(state, { payload }: PayloadAction<SignOutReason | null>) {
      state.status = 'signed_out';
      state.signOutReason = payload;
    },
    profileChanged(state, { payload }: PayloadAction<Profile>) {
      state.profile = payload;
    },
  },
});

export const { signedIn, signedOut, profileChanged } = sessionSlice.actions;
