import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomer } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/screenSteps';

const DELETE_LABEL = 'احذف بياناتي نهائيًا';

const renderScreen = () =>
  renderApp({ records: { customers: [buildCustomer()] }, route: { name: 'DeleteData' } });
const typeName = (name) => fireEvent.changeText(screen.getByLabelText('اسم المتجر'), name);

test.each(['', 'متجر'])('the button is disabled with "%s" typed', async (name) => {
  await renderScreen();
  typeName(name);
  expect(screen.getByRole('button', { name: DELETE_LABEL })).toBeDisabled();
});

test('the business name confirms the deletion, which returns to Sign-in', async () => {
  const { adapters, readStoredLedger } = await renderScreen();
  adapters.fileSharer.removeSharedFiles.mockClear();
  typeName(' متجرى ');
  await pressButton(DELETE_LABEL);
  expect(await screen.findByText('حُذفت بياناتك')).toBeOnTheScreen();
  expect((await readStoredLedger()).customers.stored).toEqual([]);
  expect(adapters.fileSharer.removeSharedFiles).toHaveBeenCalled();
});

test('a failed wipe is reported', async () => {
  const { adapters } = await renderScreen();
  adapters.storage.writeLimit = 0;
  typeName('متجري');
  await pressButton(DELETE_LABEL);
  expect(await screen.findByText(/لم يكتمل الحذف/)).toBeOnTheScreen();
});
