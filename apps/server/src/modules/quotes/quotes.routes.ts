import { endpoints } from '@cargo-ride/contract';
import type { Core } from '../../core/core';
import { route } from '../../core/http/route';
import type { ServerModule } from '../../core/module';
import { createQuote, type QuoteServices } from './create-quote';
import { currentEtasOf } from './pickup-times';
import { deleteExpiredQuotes, deleteQuotesOf } from './stored-quotes';

export const quotesModule = (
  core: Core,
  services: QuoteServices,
): ServerModule => ({
  routes: [
    route(endpoints.createQuote, ({ userId, body }) =>
      createQuote(core, services, userId, body),
    ),
    route(endpoints.getQuoteEtas, ({ userId, params }) =>
      currentEtasOf(core, services.router, userId, params.id),
    ),
  ],
  jobs: [
    {
      name: 'delete expired quotes',
      everyS: 60,
      run: () => deleteExpiredQuotes(core.db, core.clock.now()),
    },
  ],
  eraseUser: deleteQuotesOf,
});
