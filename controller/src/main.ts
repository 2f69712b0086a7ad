import { isMainThread, Worker } from 'node:worker_threads';

/** By default V8 sizes its heap for the machine, and lets garbage double the process's memory. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 192 };

function startWorkerThread(): void {
  const worker = new Worker(new URL(import.meta.url), { resourceLimits: RESOURCE_LIMITS });
  const stopWorker = () => worker.postMessage('stop');
  process.once('SIGTERM', stopWorker).once('SIGINT', stopWorker);
  worker.on('error', (error) => {
    console.error(`The Watthall controller cannot run.\n${error.message}`);
    process.exitCode = 1;
  });
}

if (isMainThread) {
  startWorkerThread();
} else {
  // Imported here, so that the main thread loads none of the controller's libraries.
  const { runWorker } = await import('./worker');
  await runWorker();
}
