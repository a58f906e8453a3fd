import express, { Router } from 'express';
import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { limitByAddress } from '../../middleware/addressRateLimit.js';
import { createErrorHandler } from '../../middleware/errorHandler.js';
import { deleteAccount } from '../accounts.js';
import { renderDeletedPage, renderFormPage } from './templates.js';
import { TRANSLATIONS } from './translations.js';

const LANGUAGES = Object.keys(TRANSLATIONS);

const FORM_SCHEMA = z.object({
  email: z.string(),
  password: z.string().min(1),
  confirmation: z.literal('on'),
});

function selectLanguage(request) {
  const { language } = request.query;
  return LANGUAGES.includes(language)
    ? language
    : request.acceptsLanguages(LANGUAGES) || 'en';
}

function sendFormWithError(request, response, error) {
  response.send(
    renderFormPage(selectLanguage(request), {
      email: request.body?.email,
      errorCode: error.code,
    }),
  );
}

// The form sends the password and uses no cookie, so it needs no CSRF token.
export function createDeletionPageRouter(dependencies) {
  const { logger, rateLimiters } = dependencies;
  const router = Router();

  router.get('/account-deletion', (request, response) => {
    response.send(renderFormPage(selectLanguage(request)));
  });

  router.post(
    '/account-deletion',
    express.urlencoded({ limit: '8kb', inflate: false }),
    limitByAddress(rateLimiters.authRequestsPerAddress),
    async (request, response) => {
      const form = FORM_SCHEMA.safeParse(request.body);
      if (!form.success) {
        throw new ApiError('invalid_request');
      }
      await deleteAccount(dependencies, form.data);
      response.send(renderDeletedPage(selectLanguage(request)));
    },
    createErrorHandler(logger, sendFormWithError),
  );

  return router;
}
