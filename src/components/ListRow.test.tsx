import { renderComponent } from '@test/renderComponent';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';

test.each([
  { width: 320, fontScale: 1, expectedCount: 1 },
  { width: 390, fontScale: 2, expectedCount: 1 },
  { width: 320, fontScale: 2, expectedCount: 0 },
])(
  'a row at width $width and text scale $fontScale has $expectedCount icons',
  async ({ expectedCount, ...dimensions }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), ...dimensions } });

    await renderComponent(<ListRow icon="bell-outline" title="Notifications" />);

    expect(screen.UNSAFE_queryAllByType(IconCircle)).toHaveLength(expectedCount);
  },
);
