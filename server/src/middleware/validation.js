import { fileURLToPath } from 'node:url';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { ApiError } from '../errors.js';

const openApiMiddleware = OpenApiValidator.middleware({
  apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
  // The default mode accepts dates such as February 31.
  ajvFormats: { mode: 'full' },
  // Authentication runs earlier, so that no large body is read for an invalid token.
  validateSecurity: false,
  fileUploader: false,
});

// The validator expands `ids[a]` into an object, and then throws a TypeError on it.
function rejectNestedQuery(request, _response, next) {
  const name = Object.keys(request.query).find(key => key.includes('['));
  if (name) {
    throw new ApiError('invalid_request', {
      message: `/query/${name}: Unknown query parameter`,
    });
  }
  next();
}

// PostgreSQL cannot store either kind of character.
function assertStorableText(value, path) {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) {
      throw new ApiError('invalid_request', {
        message: `${path}: must not contain a NUL character or a lone surrogate`,
      });
    }
  } else if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      assertStorableText(child, `${path}/${key}`);
    }
  }
}

function rejectUnstorableText(request, _response, next) {
  // An operation without requestBody ignores the body, and no schema limits its depth.
  const body = request.openapi.schema.requestBody ? request.body : null;
  assertStorableText({ body, query: request.query }, '');
  next();
}

/** Parses a JSON body and validates the request against openapi.yaml. */
export function validateRequest({ maxBodySize = '64kb' } = {}) {
  return [
    express.json({ limit: maxBodySize, inflate: false }),
    rejectNestedQuery,
    openApiMiddleware,
    rejectUnstorableText,
  ];
}
