import * as arithmetic from '@/features/ads/domain/money.rules';
import { shownAmount } from '@/features/ads/domain/moneyDisplay.rules';
import { parseMoney } from '@/features/ads/domain/moneyInput.rules';

const rules = { ...arithmetic, shownAmount, parseMoney };

export const run = (calls) => calls.map(({ rule, args }) => rules[rule](...args));
