import winston from 'winston';

/** JSON lines on standard output. Callers pass ids and counts, never what a user wrote. */
export function createLogger({ level = 'info', stream = process.stdout } = {}) {
  const logger = winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  });

  return {
    info: (message, details) => logger.info(message, details),
    warn: (message, details) => logger.warn(message, details),
    // An error's other properties can hold a request body or a row, so they are left out.
    failure(message, error, details) {
      let root = error;
      while (root.cause instanceof Error) root = root.cause;
      logger.error(message, { ...details, code: root.code, stack: root.stack });
    },
  };
}
