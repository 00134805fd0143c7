import { fireEvent, render, screen } from '@testing-library/react-native';

import { idleMetrics } from '@/features/ads/domain/metrics.rules';

import { BudgetBar } from './BudgetBar';
import { ReportRow } from './ReportRow';

const euros = (amount) => ({ amount, currency: 'EUR' });

test('each metric is named with its figure, and a tap on one opens the row', () => {
  const open = jest.fn();
  render(
    <ReportRow title="Spring" onPress={open} metrics={{ ...idleMetrics('EUR'), spend: euros('12.4') }} />,
  );
  expect(screen.getByLabelText('Avg CPT, —')).toBeVisible();
  fireEvent.press(screen.getByLabelText('Spend, 12.40 EUR'));
  expect(open).toHaveBeenCalledTimes(1);
});

test('a row without metrics never shows zeros', () => {
  render(<ReportRow title="Spring" loading />);
  expect(screen.getAllByLabelText(/, loading$/)).toHaveLength(6);
  screen.rerender(<ReportRow title="Spring" />);
  expect(screen.getByText('No figures')).toBeVisible();
  expect(screen.queryByText(/\d/)).toBeNull();
});

test("the budget line leaves out today's spend until it is known", () => {
  render(<BudgetBar budget={euros('60')} />);
  expect(screen.getByText('Budget 60.00 EUR a day')).toBeVisible();
  screen.rerender(<BudgetBar budget={euros('60')} spent={euros('72.1')} />);
  expect(screen.getByText('Today 72.10 of 60.00 EUR a day')).toBeVisible();
});
