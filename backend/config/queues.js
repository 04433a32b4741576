/** How many costly requests one process works on at once, for `each` account and for `all`. */
export const QUEUES = {
  uploads: { each: 2, all: 12 },
  conversions: { each: 4, all: 8 },
  downloads: { each: 3, all: 12 },
  citeChecks: { each: 2, all: 4 },
  searches: { each: 4, all: 6 },
};

/** How many can be in one queue. A request that waits holds little more than its connection. */
export const MAX_QUEUED = { each: 1000, all: 4000 };
