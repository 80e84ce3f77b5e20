import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Today's date in the time zone of the business. The runtime sets it before anything renders. */
export const todaySlice = createSlice({
  name: 'today',
  initialState: '',
  reducers: {
    todayChanged: (_state, { payload }: PayloadAction<string>) => payload,
  },
});

export const { todayChanged } = todaySlice.actions;
