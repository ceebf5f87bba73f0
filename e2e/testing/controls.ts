import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Finds a control as a screen reader would: by its role and its whole name. */
const byRole =
  (role: Role) => (scope: Page | Locator, name?: string | RegExp) =>
    scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const sheet = byRole('dialog');
export const tab = byRole('tab');
