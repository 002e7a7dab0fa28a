import { renderComponent } from '@test/renderComponent';
import { screen } from '@testing-library/react-native';

import { ScreenHeader } from './ScreenHeader';
import { StatusBadge } from './StatusBadge';

beforeEach(() =>
  renderComponent(<ScreenHeader title="Campaigns" actions={<StatusBadge label="Live" />} />),
);

test('a large title beside actions shrinks instead of wrapping', () => {
  expect(screen.getByText('Campaigns').props).toMatchObject({
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  });
});

test('a badge is enlarged no more than the title', () => {
  const { maxFontSizeMultiplier } = screen.getByText('Campaigns').props;

  expect(screen.getByText('Live')).toHaveProp('maxFontSizeMultiplier', maxFontSizeMultiplier);
});
