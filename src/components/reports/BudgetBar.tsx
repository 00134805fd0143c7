import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { isZeroMoney } from '@/features/ads/domain/money.rules';
import type { Money } from '@/features/ads/domain/money.types';
import { moneyFigure, moneyText } from '@/features/ads/domain/moneyDisplay.rules';
import { useLook, type Look } from '@/theme/look';
import { font } from '@/theme/typography';

interface BudgetBarProps {
  /** Today's spend. While it is not known, only the budget shows. */
  spent?: Money | null;
  budget: Money;
}

/** An old campaign that runs on a lifetime budget has a daily budget of zero. */
export function budgetText(budget: Money): string {
  return isZeroMoney(budget) ? 'No daily budget' : `${moneyText(budget, 'setting')} a day`;
}

/** "Today 12.10 of 60.00 USD a day", with a bar. Spending over the budget is normal, and only fills it. */
export function BudgetBar({ spent, budget }: BudgetBarProps): ReactElement {
  const styles = useLook(budgetLook);
  const allowance = budgetText(budget);
  if (isZeroMoney(budget)) return <Text style={styles.words}>{allowance}</Text>;
  if (spent?.currency !== budget.currency) return <Text style={styles.words}>{`Budget ${allowance}`}</Text>;

  const share = Math.min(1, Number(spent.amount) / Number(budget.amount) || 0);
  return (
    <View style={styles.line}>
      <Text style={styles.words}>
        Today <Text style={styles.spent}>{moneyFigure(spent, 'metric').value}</Text>
        {` of ${allowance}`}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${share * 100}%` }]} />
      </View>
    </View>
  );
}

const budgetLook = ({ palette, space, type }: Look) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
      rowGap: space.xs,
    },
    words: { ...type.label, flexShrink: 1, color: palette.inkMuted },
    spent: { fontFamily: font.bold, color: palette.ink },
    track: { flexGrow: 1, flexBasis: 48, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.well },
    fill: { height: 6, borderRadius: 3, backgroundColor: palette.accent },
  });
