import type { ReactElement } from 'react';

import { BidSlider } from '@/components/inputs/BidSlider';
import { PresetRow } from '@/components/inputs/PresetRow';
import { sameMoney } from '@/features/ads/domain/money.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { moneyInputText, parseMoney } from '@/features/ads/domain/moneyInput.rules';
import { bidAtPosition, bidPresets, sliderPosition, sliderRange } from '@/features/tuning/domain/bid.rules';

interface BidControlsProps {
  current: Money;
  /** The bid field's text. It is the only state, which keeps the field, the slider and the presets in step. */
  text: string;
  onChange: (text: string) => void;
}

export function BidControls({ current, text, onChange }: BidControlsProps): ReactElement {
  const { currency } = current;
  const chosen = parseMoney(text, currency).value ?? current;
  const { min, max } = sliderRange(current);
  return (
    <>
      <BidSlider
        min={min}
        max={max}
        step={1}
        value={sliderPosition(chosen)}
        current={sliderPosition(current)}
        minLabel={moneyText(bidAtPosition(min, currency), 'setting')}
        maxLabel={moneyText(bidAtPosition(max, currency), 'setting')}
        valueLabel={moneyText(chosen, 'setting')}
        onChange={(position) => onChange(moneyInputText(bidAtPosition(position, currency)))}
      />
      <PresetRow
        presets={bidPresets(current).map(({ label, bid }) => ({
          label,
          selected: sameMoney(bid, chosen) && !sameMoney(bid, current),
          onPress: () => onChange(moneyInputText(bid)),
        }))}
      />
    </>
  );
}
