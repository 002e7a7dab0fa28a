import { renderComponent } from '@test/renderComponent';
import { screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';

import { SelectField } from './SelectField';

const options = [
  ...Array.from({ length: 20 }, (_, index) => ({ value: `${index}`, label: `Country ${index}` })),
  { value: 'CI', label: 'Côte d’Ivoire' },
];

async function searchOptions(query: string) {
  await renderComponent(
    <Formik initialValues={{ country: '' }} onSubmit={jest.fn()}>
      <SelectField name="country" label="Country" options={options} />
    </Formik>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Country' }));
  await userEvent.paste(screen.getByLabelText('Search'), query);
}

test.each([' COTE ', 'ｃｏｔｅ', 'côte'])(
  'the search %j finds an accented option',
  async (query) => {
    await searchOptions(query);

    expect(screen.getByRole('radio')).toHaveTextContent('Côte d’Ivoire');
  },
);

test('the chosen option becomes the value of the field', async () => {
  await searchOptions('ivoire');

  await userEvent.press(screen.getByRole('radio'));

  expect(screen.getByRole('button', { name: 'Country' })).toHaveAccessibilityValue({
    text: 'Côte d’Ivoire',
  });
});

test('a search without matches says so', async () => {
  await searchOptions('Atlantis');

  expect(screen.getByText('Nothing matches your search')).toBeOnTheScreen();
});
