// The VM's own setTimeout ignores its delay, and shares one queue with promises. These timers fire in order,
// once promises have settled, and move Date.now forward instead of waiting.
const { setTimeout: enqueue } = globalThis;
const { now } = Date;

const timers = new Map();
let lastId = 0;
let pendingJobs = 0;
let skipped = 0;
let holds = 0;

function fireEarliest() {
  if (pendingJobs > 0) return enqueue(fireEarliest);
  const [timer] = [...timers.values()].sort((a, b) => a.due - b.due || a.id - b.id);
  if (!timer || holds > 0) return;
  timers.delete(timer.id);
  skipped += Math.max(0, timer.due - Date.now());
  timer.task();
}

function schedule(id, delay, task) {
  timers.set(id, { id, task, due: Date.now() + delay });
  enqueue(fireEarliest);
  return id;
}

function repeat(id, delay, task) {
  return schedule(id, delay, () => {
    repeat(id, delay, task);
    task();
  });
}

function queueJob(job) {
  pendingJobs += 1;
  enqueue(() => {
    pendingJobs -= 1;
    job();
  });
}

/** Stops time from jumping ahead while a reply is awaited. Returns the way to let it go on. */
export function holdTimers() {
  holds += 1;
  return () => {
    holds -= 1;
    timers.forEach(() => enqueue(fireEarliest));
  };
}

Date.now = () => now() + skipped;

Object.assign(globalThis, {
  setTimeout: (task, delay = 0, ...args) => schedule(++lastId, delay, () => task(...args)),
  setInterval: (task, delay = 0, ...args) => repeat(++lastId, delay, () => task(...args)),
  clearTimeout: (id) => timers.delete(id),
  clearInterval: (id) => timers.delete(id),
  // The VM's promises call this one.
  setImmediate: queueJob,
  queueMicrotask: queueJob,
});
