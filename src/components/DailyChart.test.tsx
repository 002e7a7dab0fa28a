import { renderComponent } from '@test/renderComponent';
import { act, screen } from '@testing-library/react-native';

import { ChartTooltip } from './ChartTooltip';
import { DailyChart } from './DailyChart';

const POINTS = [
  { date: '2027-03-21', value: 2, formattedValue: '2 clicks' },
  { date: '2027-03-22', value: 9, formattedValue: '9 clicks' },
  { date: '2027-03-23', value: 4, formattedValue: '4 clicks' },
];

function getTooltipText() {
  return screen.UNSAFE_getByType(ChartTooltip).props.text;
}

test('the tooltip starts on the highest day', async () => {
  await renderComponent(<DailyChart label="Clicks" points={POINTS} />);

  expect(getTooltipText()).toBe('Mar 22 · 9 clicks');
});

test('a touch moves the tooltip to the nearest day', async () => {
  await renderComponent(<DailyChart label="Clicks" points={POINTS} />);
  const [plot] = screen.root.findAll(({ props }) => props.onResponderGrant);

  await act(async () =>
    plot.props.onResponderGrant({
      nativeEvent: { locationX: 80, locationY: 100 },
      preventDefault: jest.fn(),
    }),
  );

  expect(getTooltipText()).toBe('Mar 21 · 2 clicks');
});
