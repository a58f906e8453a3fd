const MAX_FRAME_COUNT = 30;
const ERROR_NAME_PATTERN = /^[A-Za-z]{0,55}Error$/;
const FRAME_PATTERN = /^\s*at (?:([\w$.<>]{1,100}) \()?.*:(\d+):(\d+)\)?$/;

/** Omits the message and file paths, which can hold a question or a name. */
export function scrubError(error) {
  if (!(error instanceof Error)) {
    return { errorName: 'UnknownError', stackFrames: [] };
  }
  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .map(stackLine => FRAME_PATTERN.exec(stackLine))
    .filter(match => match !== null)
    .slice(0, MAX_FRAME_COUNT)
    .map(
      ([, functionName = 'anonymous', line, column]) =>
        `${functionName}:${line}:${column}`,
    );
  const errorName = ERROR_NAME_PATTERN.test(error.name) ? error.name : 'Error';
  return { errorName, stackFrames };
}
