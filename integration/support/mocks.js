/** The next call of mockFunction waits until `callback` has finished. */
export function runBeforeNextCall(mockFunction, callback) {
  const implementation = mockFunction.getMockImplementation();
  mockFunction.mockImplementationOnce(async (...parameters) => {
    await callback();
    return implementation(...parameters);
  });
}
