/** Runs a background job once, without waiting for its interval. */
export function runJob(server, job) {
  return job.run(server.context, new AbortController().signal);
}
