import { cleanEnv, EnvError, EnvMissingError, makeValidator } from 'envalid';

export function defineInteger({ min, max = 2 ** 31 - 1, ...options }) {
  return makeValidator(text => {
    const value = Number(text);
    if (!Number.isInteger(value) || value < min || value > max) {
      throw new EnvError(`must be an integer from ${min} to ${max}`);
    }
    return value;
  })(options);
}

// envalid's url validator quotes the invalid value, which can hold a password.
export function defineUrl(schemes) {
  return makeValidator(text => {
    const scheme = URL.parse(text)?.protocol.slice(0, -1);
    if (!schemes.includes(scheme)) {
      throw new EnvError(`must be a URL with scheme ${schemes.join(' or ')}`);
    }
    return text.replace(/\/+$/, '');
  })();
}

export function defineHttpUrl() {
  return defineUrl(['http', 'https']);
}

function throwOnErrors({ errors }) {
  const lines = Object.entries(errors).map(
    ([name, error]) =>
      `  ${name}: ${error instanceof EnvMissingError ? 'is required' : error.message}`,
  );
  if (lines.length > 0) {
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }
}

/** A blank line of .env.example means that the variable is unset. */
export function omitBlankVariables(environment) {
  return Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
}

export function readEnvironment(environment, validators) {
  return cleanEnv(omitBlankVariables(environment), validators, {
    reporter: throwOnErrors,
  });
}
