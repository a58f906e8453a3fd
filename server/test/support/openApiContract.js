import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { load } from 'js-yaml';

const specification = load(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);
const ajv = addFormats(new Ajv({ strict: false }));
const validators = new Map();

function findResponseSchema(method, path, status) {
  const pathItem =
    specification.paths[path] ??
    specification.paths[path.replace(/[^/]+$/, '{id}')];
  const response =
    status >= 400
      ? specification.components.responses.Error
      : pathItem[method].responses[status];
  if (!response) {
    throw new Error(
      `openapi.yaml has no status ${status} for ${method} ${path}`,
    );
  }
  const { content } = response.$ref
    ? specification.components.responses[response.$ref.split('/').at(-1)]
    : response;
  return content?.['application/json']?.schema;
}

export function assertResponseMatchesContract(method, url, { status, body }) {
  const [path] = url.split('?');
  const schema = findResponseSchema(method, path, status);
  if (!schema) {
    return;
  }
  if (!validators.has(schema)) {
    validators.set(
      schema,
      ajv.compile({ ...schema, components: specification.components }),
    );
  }
  const validateBody = validators.get(schema);
  if (!validateBody(body)) {
    throw new Error(
      `${method} ${path} status ${status} violates openapi.yaml: ${ajv.errorsText(validateBody.errors)}`,
    );
  }
}
