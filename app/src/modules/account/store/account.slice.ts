import type { Company, User } from '@landau/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { synced } from '../../../core/sync/sync.slice';

export interface Account {
  user: User;
  company: Company;
}

function takeUser(account: Account, user: User): void {
  // A slow reply must not undo a newer one.
  if (user.updatedAt >= account.user.updatedAt) account.user = user;
}

export const accountSlice = createSlice({
  name: 'account',
  // A store is only ever built with its account in it.
  initialState: {} as Account,
  reducers: {
    userReceived: (account, { payload }: PayloadAction<User>) =>
      takeUser(account, payload),
  },
  extraReducers: builder =>
    builder.addCase(synced, (account, { payload }) => {
      if (payload.user) takeUser(account, payload.user);
      if (payload.company) account.company = payload.company;
    }),
  selectors: {
    selectUser: account => account.user,
    selectCompany: account => account.company,
  },
});

export const { userReceived } = accountSlice.actions;
export const { selectUser, selectCompany } = accountSlice.selectors;
