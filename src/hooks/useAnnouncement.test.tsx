import { renderComponent } from '@test/renderComponent';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Input } from '@/components/Input';

test.each([
  { name: 'the error of a field', element: <Input label="Title" error="Message" /> },
  { name: 'an error banner', element: <Banner tone="error" message="Message" /> },
  {
    name: 'the title of a sheet',
    element: <BottomSheet isOpen title="Message" onClose={jest.fn()} />,
  },
])('screen readers announce $name', async ({ element }) => {
  await renderComponent(element);

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Message']]);
});
