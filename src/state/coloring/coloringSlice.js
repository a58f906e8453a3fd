import { createSlice } from '@reduxjs/toolkit';

export const coloringSlice = createSlice({
  name: 'coloring',
  initialState: {},
  reducers: {},
});
