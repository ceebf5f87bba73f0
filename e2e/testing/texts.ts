import type { Language } from '@cargo-ride/contract';
import type { Page } from '@playwright/test';
import { createRequire } from 'node:module';

// The app's package is CommonJS, so its source cannot be imported by name.
const require = createRequire(import.meta.url);

export const textsIn = (language: Language) =>
  require(`../../apps/mobile/src/shared/i18n/locales/${language}`);

export const wordsOf = (texts: object | string): string[] =>
  typeof texts === 'string'
    ? (texts
        .replace(/{{\w+}}/g, '')
        .toLowerCase()
        .match(/\p{L}{2,}/gu) ?? [])
    : Object.values(texts).flatMap(wordsOf);

/** What the page shows, and what a screen reader would say of it. */
export const readPage = (page: Page) =>
  page.evaluate(() => [
    document.body.innerText,
    ...['aria-label', 'placeholder'].flatMap(name =>
      [
        ...document.querySelectorAll(`[${name}]:not([aria-hidden='true'] *)`),
      ].map(element => element.getAttribute(name)),
    ),
  ]);

/** Texts that are wider than their box, or that run off a side that does not scroll. */
export const findCutOffTexts = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));

    return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter(text => {
        const { left, right } = text.getBoundingClientRect();
        const runsOff = left < -1 || right > innerWidth + 1;
        return (
          text.scrollWidth > text.clientWidth + 1 ||
          (runsOff && !scrollsSideways(text))
        );
      })
      .map(text => text.textContent);
  });
