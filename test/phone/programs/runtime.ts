const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function describeRuntime() {
  const order = [];
  const startedAt = Date.now();
  setInterval(() => order.push('interval'), 25_000);
  setTimeout(() => order.push('timer'), 0);
  clearTimeout(setTimeout(() => order.push('cancelled'), 0));
  Promise.resolve()
    .then(() => undefined)
    .then(() => order.push('promise'));
  await sleep(60_000);

  return {
    engine: HermesInternal.getRuntimeProperties()['OSS Release Version'],
    absent: [typeof crypto, typeof Buffer, typeof [].toSorted, typeof AbortSignal.prototype.throwIfAborted],
    text: new TextDecoder().decode(new TextEncoder().encode('観葉植物 🌱')),
    form: new URLSearchParams({ scope: 'a b&c' }).toString(),
    order,
    waitedAMinute: Date.now() - startedAt >= 60_000,
  };
}

const scenes = {
  describeRuntime,
  reject: () => Promise.reject(new Error('Rejected on purpose')),
  hang: () => new Promise(() => undefined),
};

export const run = (scene) => scenes[scene]();
