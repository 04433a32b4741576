// The converter's working thread. It loads only the libraries that its one job needs.
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from './refusal.js';

const WRITERS = {
  pdf: () => import('../writing/pdf.js'),
  docx: () => import('../writing/docx.js'),
};

const TASKS = {
  async read(upload) {
    const { readUpload } = await import('../reading/readUpload.js');
    return readUpload(upload);
  },
  async write({ format, ...draft }) {
    const { write } = await WRITERS[format]();
    return write(draft);
  },
};

try {
  parentPort.postMessage({ result: await TASKS[workerData.task](workerData.input) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  parentPort.postMessage({ refusal: error.message });
}
