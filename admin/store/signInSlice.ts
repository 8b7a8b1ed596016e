import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SignIn {
  /** Stays through an expiry, so that the open page and what was typed in it stay too. */
  login: string | null;
  passwordNeeded: boolean;
}

const initialState: SignIn = { login: null, passwordNeeded: false };

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signedIn: (_, { payload: login }: PayloadAction<string>) => ({ login, passwordNeeded: false }),
    signInRefused: ({ login }) => ({ login, passwordNeeded: true }),
    signedOut: () => ({ login: null, passwordNeeded: true }),
  },
});

export const { signedIn, signInRefused, signedOut } = signInSlice.actions;
