import { AiResponseError } from './aiErrors.js';

/** Returns undefined for malformed JSON, whose SyntaxError would quote it. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function describeIssue({ path, code, message }) {
  // Zod's own messages can quote the input; custom messages are constants.
  return `${path.join('.') || 'root'}: ${code === 'custom' ? message : code}`;
}

export function validateResponse(stage, schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new AiResponseError(
      `${stage} response is invalid at ${describeIssue(result.error.issues[0])}`,
    );
  }
  return result.data;
}

export function parseResponse(stage, schema, text) {
  const value = parseJson(text);
  if (value === undefined) {
    throw new AiResponseError(`${stage} response is malformed JSON`);
  }
  return validateResponse(stage, schema, value);
}
