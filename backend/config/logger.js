import winston from 'winston';

/** PostgreSQL, JSON.parse and others quote the value that they refuse, so quotations are cut out. */
function stackWithoutValues({ stack = '', message = '' }) {
  return stack.replace(message, () => message.replace(/["'].*["']/s, '"…"'));
}

/** JSON lines on standard output. Callers pass ids and counts, never what a user wrote. */
export function createLogger({ level = 'info', stream = process.stdout } = {}) {
  const logger = winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  });
  const failureListeners = [];

  const logWith = (shared) => ({
    info: (message, details) => logger.info(message, { ...shared, ...details }),
    warn: (message, details) => logger.warn(message, { ...shared, ...details }),
    // An error's other properties can hold a request body or a row, so they are left out.
    failure(message, error, details) {
      let root = error;
      while (root.cause instanceof Error) root = root.cause;
      const { code, constraint } = root;
      const stack = stackWithoutValues(root);
      logger.error(message, { ...shared, ...details, code, constraint, stack });
      failureListeners.forEach((listener) => listener(message));
    },
    onFailure: (listener) => failureListeners.push(listener),
    /** A log that adds `details` to every line. */
    child: (details) => logWith({ ...shared, ...details }),
  });
  return logWith({});
}
