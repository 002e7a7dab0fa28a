import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { MetricsCard } from './MetricsCard';
import { MetricsSurface } from './MetricsSurface';

test.each([
  { width: 390, fontScale: 1, value: '$184.50', isStacked: false },
  { width: 390, fontScale: 2, value: '$1,840.50', isStacked: true },
  { width: 320, fontScale: 1, value: '$1,234,567.89', isStacked: true },
])(
  'two metrics of $value at width $width and text scale $fontScale are stacked: $isStacked',
  ({ value, isStacked, ...dimensions }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), ...dimensions } });

    render(<MetricsCard metrics={['Pending', 'Paid'].map((label) => ({ label, value }))} />);

    const { flexDirection = 'column' } = StyleSheet.flatten(
      screen.UNSAFE_getByType(MetricsSurface).props.style,
    );
    expect(flexDirection).toBe(isStacked ? 'column' : 'row');
  },
);
