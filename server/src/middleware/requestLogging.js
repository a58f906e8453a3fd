export function logRequests(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      logger.http('Request ended', {
        method: request.method,
        // The URL itself holds install, card and media ids.
        route: request.route?.path,
        status: response.writableEnded ? response.statusCode : 'aborted',
        errorCode: response.locals.errorCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
