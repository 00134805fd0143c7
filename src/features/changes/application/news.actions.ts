import { createAction } from '@reduxjs/toolkit';

import type { News } from '../domain/news.rules';

/** The screens turn this into a toast. */
export const announced = createAction<News>('changes/announced');
