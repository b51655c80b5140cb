/** Keeps each job that it is given, with its signal. */
export function createTestPrinter() {
  const printed = [];
  return {
    printed,
    async print(job, signal) {
      printed.push({ ...job, signal });
    },
  };
}
