import { createStoreBilling } from './storeBilling';

const fail = () => Promise.reject(new Error('The service has gone.'));

test.each([
  ['no native module', null],
  ['a native module that throws', { price: fail, ownership: fail, purchase: fail, sync: fail }],
])('%s means an unavailable store, and never premium', async (_case, native) => {
  const billing = createStoreBilling(native);
  const answers = await Promise.all([
    billing.isPremium(),
    billing.price(),
    billing.purchase(),
    billing.restore(),
  ]);
  expect(answers).toEqual(['unknown', null, 'unavailable', 'unknown']);
});
