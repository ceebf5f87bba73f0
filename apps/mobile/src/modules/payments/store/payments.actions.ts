import { createAction } from '@reduxjs/toolkit';

/** The customer's latest word on what should pay. */
export const defaultMethodChosen = createAction('payments/defaultChosen');
