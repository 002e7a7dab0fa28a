import { pressButton } from '@test/app';
import { renderComponent } from '@test/renderComponent';
import { Formik, type FormikConfig } from 'formik';
import { TextInput } from 'react-native';
import { object, string } from 'yup';

import { Button } from './Button';
import { TextField } from './TextField';

const schema = object({ title: string().required(), website: string().required() });

type FormOptions = Partial<FormikConfig<{ title: string; website: string }>>;

/** Submits a form of two fields, and returns the labels of those that took the focus. */
async function submitForm({
  initialValues = { title: '', website: '' },
  onSubmit = jest.fn(),
}: FormOptions) {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await renderComponent(
    <Formik initialValues={initialValues} validationSchema={schema} onSubmit={onSubmit}>
      {(form) => (
        <>
          <TextField name="title" label="Title" />
          <TextField name="website" label="Website" />
          <Button label="Save" onPress={form.submitForm} />
        </>
      )}
    </Formik>,
  );
  await pressButton('Save');
  return (focus.mock.contexts as TextInput[]).map((input) => input.props.accessibilityLabel);
}

test('of several invalid fields, the first takes the focus', async () => {
  expect(await submitForm({})).toEqual(['Title']);
});

test('a valid field does not take the focus', async () => {
  const initialValues = { title: 'Beans', website: '' };

  expect(await submitForm({ initialValues })).toEqual(['Website']);
});

test('a field that the server refuses takes the focus', async () => {
  const focusedLabels = await submitForm({
    initialValues: { title: 'Beans', website: 'ember.example' },
    onSubmit: async (_, { setFieldError }) => setFieldError('website', 'Refused'),
  });

  expect(focusedLabels).toEqual(['Website']);
});
