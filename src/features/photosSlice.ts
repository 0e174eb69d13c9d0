import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Problem} from '../services/problems';

/** A photo whose file is on this phone. */
export type OwnPhoto = {
  id: string;
  takenAt: string;
  isUploaded: boolean;
  lastError: Problem | null;
};

const initialState: Record<string, OwnPhoto> = {};

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    stored(photos, {payload: photo}: PayloadAction<OwnPhoto>) {
      photos[photo.id] = photo;
    },
    removed(photos, {payload: id}: PayloadAction<string>) {
      delete photos[id];
    },
  },
});
